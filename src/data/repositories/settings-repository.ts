import type { Database } from '@/shared/database-driver';
import type { Settings } from '@/shared/formulation/records/settings';
import { selectRecords } from '../database/json-records';

export function selectSettings(database: Database): Settings | undefined {
  return selectRecords<Settings>(database, 'SELECT record FROM settings')[0];
}

export function upsertSettings(database: Database, settings: Settings): void {
  database.run('REPLACE INTO settings VALUES (1, ?)', [JSON.stringify(settings)]);
}
