import { replaceParts } from '@/shared/formulation/records/formula';
import type { Workspace } from '../workspace/workspace';
import { editFormula } from './edit-formula';

/** Stores the previewed `parts`, one per row, as one undo step. */
export function applyBalance(workspace: Workspace, formulaId: string, parts: number[]): void {
  editFormula(workspace, formulaId, ({ formula }) => replaceParts(formula, parts));
}
