import { composeFormula } from '@/shared/formulation/compose-formula';
import type { Catalog, Composition } from '@/shared/formulation/composition';
import type { Formula } from '@/shared/formulation/records/formula';
import { RefusalError } from '@/shared/refusal-error';
import { selectFormula } from '../repositories/formula-repository';
import type { WorkspaceState } from './workspace';

export function createCatalog({ database, materialsById }: WorkspaceState): Catalog {
  return {
    findMaterial: (materialId) => materialsById.get(materialId),
    findFormula: (formulaId) => selectFormula(database, formulaId),
  };
}

export function loadComposition(state: WorkspaceState, formulaId: string): Composition | undefined {
  const formula = selectFormula(state.database, formulaId);
  return formula && composeFormula(formula, createCatalog(state));
}

/** For actions: refuses when the formula has been deleted. */
export function requireFormula({ database }: WorkspaceState, formulaId: string): Formula {
  const formula = selectFormula(database, formulaId);
  if (!formula) throw new RefusalError('This formula has been deleted');
  return formula;
}
