import { router } from 'expo-router';

export type FormulaTool = 'bench' | 'batch' | 'safety' | 'evaluations' | 'compare' | 'weighing';

export function openTool(formulaId: string, tool: FormulaTool): void {
  router.push({ pathname: `/formulas/[formulaId]/${tool}`, params: { formulaId } });
}

export function openSheet(formulaId: string, sheet: 'balance' | 'export' | 'formula-menu'): void {
  router.push({ pathname: `/sheets/${sheet}`, params: { formulaId } });
}

export function openRowSheet(formulaId: string, itemId: string): void {
  router.push({ pathname: '/sheets/row', params: { formulaId, itemId } });
}
