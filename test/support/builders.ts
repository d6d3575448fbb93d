import { buildFormula } from '@dev/workspaces/record-builders';
import type { WorkspaceRecords } from '@dev/workspaces/workspace-records';
import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { composeFormula } from '@/shared/formulation/compose-formula';
import type { Formula } from '@/shared/formulation/records/formula';

export {
  buildEvaluation,
  buildFormula,
  buildInventoryEntry,
  buildMaterial,
} from '@dev/workspaces/record-builders';

function buildCatalog({ materials = [], formulas = [] }: WorkspaceRecords = {}) {
  return {
    findMaterial: (id: string) =>
      [...materials, ...BUILT_IN_MATERIALS].find((material) => material.id === id),
    findFormula: (id: string) => formulas.find((formula) => formula.id === id),
  };
}

export function buildComposition(formula: Formula, records?: WorkspaceRecords) {
  return composeFormula(formula, buildCatalog(records));
}

/** `level-0` uses `level-1`, and so on, `rowCount` times each. */
export function buildAccordChain(depth: number, rowCount = 1) {
  return Array.from({ length: depth + 1 }, (_, level) =>
    buildFormula(
      `level-${level}`,
      Array(rowCount).fill(
        level < depth ? { accordFormulaId: `level-${level + 1}` } : { materialId: 'hedione' },
      ),
    ),
  );
}
