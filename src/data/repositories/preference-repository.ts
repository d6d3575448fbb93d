import type { Database } from '@/shared/database-driver';
import type { PartsBasis } from '@/shared/formulation/vocabulary';
import { selectRecords } from '../database/json-records';

interface Preferences {
  lastPartsBasis: PartsBasis;
}

export function selectPreference<Key extends keyof Preferences>(
  database: Database,
  key: Key,
): Preferences[Key] | undefined {
  const sql = 'SELECT record FROM preferences WHERE key = ?';
  return selectRecords<Preferences[Key]>(database, sql, [key])[0];
}

export function upsertPreference<Key extends keyof Preferences>(
  database: Database,
  key: Key,
  value: Preferences[Key],
): void {
  database.run('REPLACE INTO preferences VALUES (?, ?)', [key, JSON.stringify(value)]);
}
