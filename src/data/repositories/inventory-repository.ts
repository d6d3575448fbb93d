import type { Database } from '@/shared/database-driver';
import type { InventoryEntry } from '@/shared/formulation/records/inventory-entry';
import { selectRecords } from '../database/json-records';

export function selectInventory(database: Database): InventoryEntry[] {
  return selectRecords(database, 'SELECT record FROM inventory ORDER BY material_id');
}

export function upsertInventoryEntry(database: Database, entry: InventoryEntry): void {
  database.run('REPLACE INTO inventory VALUES (?, ?)', [entry.materialId, JSON.stringify(entry)]);
}
