export { NewFormulaSheet as default } from '@/features/formulas/new-formula-sheet';
