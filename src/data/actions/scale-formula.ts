import { allocateParts } from '@/shared/formulation/allocate-parts';
import { getParts } from '@/shared/formulation/normalize';
import { replaceParts, type Formula } from '@/shared/formulation/records/formula';
import type { Workspace } from '../workspace/workspace';
import { editFormula } from './edit-formula';

/** Rescales every row, locked or not, and makes `targetTotal` the formula's total. */
export function scaleFormula(
  workspace: Workspace,
  formulaId: string,
  targetTotal: Formula['targetTotal'],
): void {
  editFormula(workspace, formulaId, ({ formula }) =>
    replaceParts({ ...formula, targetTotal }, allocateParts(getParts(formula), targetTotal)),
  );
}
