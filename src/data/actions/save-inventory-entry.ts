import {
  inventoryEntrySchema,
  type InventoryEntry,
} from '@/shared/formulation/records/inventory-entry';
import { parseRecord } from '@/shared/formulation/records/parse-record';
import { RefusalError } from '@/shared/refusal-error';
import { upsertInventoryEntry } from '../repositories/inventory-repository';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';

export function saveInventoryEntry(workspace: Workspace, entry: InventoryEntry): void {
  commitChange(workspace, ({ database, materialsById, inventoryByMaterialId }) => {
    if (!materialsById.has(entry.materialId)) {
      throw new RefusalError('This material has been deleted');
    }
    const validEntry = parseRecord(inventoryEntrySchema, entry);
    upsertInventoryEntry(database, validEntry);
    return {
      inventoryByMaterialId: new Map(inventoryByMaterialId).set(entry.materialId, validEntry),
    };
  });
}
