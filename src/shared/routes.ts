import type { Href } from 'expo-router';

export type FormulaTool = 'bench' | 'batch' | 'safety' | 'evaluations' | 'compare' | 'weighing';
type FormulaSheet = 'balance' | 'export' | 'formula-menu' | 'maceration';
type MaterialPage = 'edit' | 'inventory' | 'formulas' | 'add-to-formula';

// An imported id can hold any character, so ids travel as `params`, which the router encodes.

/** The editor, or one of the formula's tools. */
export function getFormulaHref(formulaId: string, tool?: FormulaTool): Href {
  return { pathname: `/formulas/[formulaId]${tool ? `/${tool}` : ''}`, params: { formulaId } };
}

export function getSheetHref(formulaId: string, sheet: FormulaSheet): Href {
  return { pathname: `/sheets/${sheet}`, params: { formulaId } };
}

export function getBatchRecordHref(batchId: string): Href {
  return { pathname: '/batches/[batchId]', params: { batchId } };
}

/** The material's detail, or one of its pages. */
export function getMaterialHref(materialId: string, page?: MaterialPage): Href {
  return { pathname: `/materials/[materialId]${page ? `/${page}` : ''}`, params: { materialId } };
}
