import type { Database } from '@/shared/database-driver';
import { selectFormulaHeaders } from '../repositories/formula-repository';
import { selectSettings } from '../repositories/settings-repository';
import { BACKUP_SCHEMA_VERSION } from './backup';

/** Each query selects `json`: one or more records, already in their backup form. */
const SECTION_QUERIES = {
  materials: 'SELECT record AS json FROM materials ORDER BY id',
  items: `SELECT substr(items, 2, length(items) - 2) AS json FROM formula_items
    WHERE items <> '[]' ORDER BY formula_id`,
  evaluations: 'SELECT record AS json FROM evaluations ORDER BY formula_id',
  macerations: 'SELECT record AS json FROM macerations ORDER BY formula_id',
  inventory: 'SELECT record AS json FROM inventory ORDER BY material_id',
  batchRecords: 'SELECT record AS json FROM batch_records ORDER BY id',
};

/** Returns the backup file's text. Stored records are joined without being parsed. */
export function writeBackup(database: Database, exportedAt: Date): string {
  const valuesByKey: Record<string, string> = {
    schemaVersion: String(BACKUP_SCHEMA_VERSION),
    exportedAt: JSON.stringify(exportedAt),
    settings: JSON.stringify(selectSettings(database)),
    formulas: JSON.stringify(selectFormulaHeaders(database)),
  };
  for (const [key, sql] of Object.entries(SECTION_QUERIES)) {
    const records = database.getAll<{ json: string }>(sql).map(({ json }) => json);
    valuesByKey[key] = `[${records.join(',\n')}]`;
  }
  const members = Object.entries(valuesByKey).map(([key, value]) => `"${key}":${value}`);
  return `{${members.join(',\n')}}\n`;
}
