export { ToolkitScreen as default } from '@/features/toolkit/toolkit-screen';
