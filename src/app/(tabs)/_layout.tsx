export { TabNavigator as default } from '@/shared/ui/tab-navigator';
