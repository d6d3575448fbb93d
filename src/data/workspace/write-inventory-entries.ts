import {
  inventoryEntrySchema,
  type InventoryEntry,
} from '@/shared/formulation/records/inventory-entry';
import { parseRecord } from '@/shared/formulation/records/parse-record';
import { upsertInventoryEntry } from '../repositories/inventory-repository';
import type { WorkspaceState } from './workspace';

/** Validates and writes entries, inside `commitChange`, and returns the next `inventoryByMaterialId`. */
export function writeInventoryEntries(
  state: WorkspaceState,
  entries: readonly InventoryEntry[],
): Map<string, InventoryEntry> {
  const inventoryByMaterialId = new Map(state.inventoryByMaterialId);
  for (const entry of entries) {
    const validEntry = parseRecord(inventoryEntrySchema, entry);
    upsertInventoryEntry(state.database, validEntry);
    inventoryByMaterialId.set(validEntry.materialId, validEntry);
  }
  return inventoryByMaterialId;
}
