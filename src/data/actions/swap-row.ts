import type { ItemSource } from '@/shared/formulation/records/formula-item';
import type { Workspace } from '../workspace/workspace';
import { createRow } from './add-rows';
import { editRow } from './edit-row';

/** The row keeps its parts and its lock. Its tier and dilution become those of a new row. */
export function swapRow(
  workspace: Workspace,
  formulaId: string,
  itemId: string,
  source: ItemSource,
): void {
  editRow(workspace, formulaId, itemId, ({ item: { parts, locked } }) => [
    { ...createRow(workspace, formulaId, source), parts, locked },
  ]);
}
