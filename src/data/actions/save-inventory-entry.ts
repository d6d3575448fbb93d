import type { InventoryEntry } from '@/shared/formulation/records/inventory-entry';
import { RefusalError } from '@/shared/refusal-error';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { writeInventoryEntries } from '../workspace/write-inventory-entries';

export function saveInventoryEntry(workspace: Workspace, entry: InventoryEntry): void {
  commitChange(workspace, (state) => {
    if (!state.materialsById.has(entry.materialId)) {
      throw new RefusalError('This material has been deleted');
    }
    return { inventoryByMaterialId: writeInventoryEntries(state, [entry]) };
  });
}
