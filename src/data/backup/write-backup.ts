import type { Database } from '@/shared/database-driver';
import { sumBy } from '@/shared/formulation/arithmetic';
import { selectFormulaHeaders } from '../repositories/formula-repository';
import { selectSettings } from '../repositories/settings-repository';
import { BACKUP_ITEMS_QUERY } from '../repositories/stored-items';
import { BACKUP_SCHEMA_VERSION } from './backup';

/** Each query selects `json`: one or more records, already in their backup form. */
const SECTION_QUERIES = {
  materials: 'SELECT record AS json FROM materials ORDER BY id',
  items: BACKUP_ITEMS_QUERY,
  evaluations: 'SELECT record AS json FROM evaluations ORDER BY formula_id',
  macerations: 'SELECT record AS json FROM macerations ORDER BY formula_id',
  inventory: 'SELECT record AS json FROM inventory ORDER BY material_id',
  batchRecords: 'SELECT record AS json FROM batch_records ORDER BY id',
};

/** Returns the backup file in UTF-8. SQLite joins the stored records, so none is decoded or parsed. */
export function writeBackup(database: Database, exportedAt: Date): Uint8Array {
  const encoder = new TextEncoder();
  const openingMembers = JSON.stringify({
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    settings: selectSettings(database),
    formulas: selectFormulaHeaders(database),
  }).slice(0, -1);
  const sections = Object.entries(SECTION_QUERIES).flatMap(([key, sql]) => [
    encoder.encode(`,\n"${key}":[`),
    selectJoinedRecords(database, sql),
    encoder.encode(']'),
  ]);
  return concatenateBytes([encoder.encode(openingMembers), ...sections, encoder.encode('}\n')]);
}

function selectJoinedRecords(database: Database, sql: string): Uint8Array {
  const row = database.getFirst<{ bytes: Uint8Array | null }>(
    `SELECT CAST(group_concat(json, ',' || char(10)) AS BLOB) AS bytes FROM (${sql})`,
  );
  return row?.bytes ?? new Uint8Array();
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
