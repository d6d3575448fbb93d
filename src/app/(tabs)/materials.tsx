export { MaterialsScreen as default } from '@/features/materials/list/materials-screen';
