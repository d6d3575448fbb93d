export { ExportMaterialsSheet as default } from '@/features/export/export-materials-sheet';
