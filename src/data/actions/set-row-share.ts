import { replaceParts } from '@/shared/formulation/records/formula';
import { calculatePartsForShare } from '@/shared/formulation/set-share';
import type { Workspace } from '../workspace/workspace';
import { editFormula } from './edit-formula';

export function setRowShare(
  workspace: Workspace,
  formulaId: string,
  itemId: string,
  share: number,
): void {
  editFormula(workspace, formulaId, ({ formula }) =>
    replaceParts(formula, calculatePartsForShare(formula, itemId, share)),
  );
}
