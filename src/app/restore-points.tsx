export { RestorePointsScreen as default } from '@/features/recovery/restore-points-screen';
