import type { Database } from '@/shared/database-driver';
import type { Material } from '@/shared/formulation/records/material';
import { selectRecords } from '../database/json-records';

export function selectCustomMaterials(database: Database): Material[] {
  return selectRecords(database, 'SELECT record FROM materials ORDER BY id');
}

export function upsertMaterial(database: Database, material: Material): void {
  database.run('REPLACE INTO materials VALUES (?, ?)', [material.id, JSON.stringify(material)]);
}

/** Deletes the material with its inventory entry, which has no foreign key to cascade from. */
export function deleteMaterialRecords(database: Database, materialId: string): void {
  database.run('DELETE FROM materials WHERE id = ?', [materialId]);
  database.run('DELETE FROM inventory WHERE material_id = ?', [materialId]);
}
