import type { Database } from '@/shared/database-driver';
import type { Material } from '@/shared/formulation/records/material';
import { selectRecords } from '../database/json-records';

export function selectCustomMaterials(database: Database): Material[] {
  return selectRecords(database, 'SELECT record FROM materials ORDER BY id');
}

export function upsertMaterial(database: Database, material: Material): void {
  database.run('REPLACE INTO materials VALUES (?, ?)', [material.id, JSON.stringify(material)]);
}
