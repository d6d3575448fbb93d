import { calculateEquivalentParts, type Dilution } from '@/shared/formulation/dilute-row';
import type { Workspace } from '../workspace/workspace';
import { editRow } from './edit-row';

/** Without `keepsNeatAmount`, the row keeps its parts. */
export function changeRowDilution(
  workspace: Workspace,
  formulaId: string,
  itemId: string,
  { keepsNeatAmount, ...dilution }: Dilution & { keepsNeatAmount: boolean },
): void {
  editRow(workspace, formulaId, itemId, (row, { partsBasis }) => {
    const parts = keepsNeatAmount
      ? calculateEquivalentParts(row, dilution, partsBasis)
      : row.item.parts;
    return [{ ...row.item, ...dilution, parts }];
  });
}
