import type { Database } from '@/shared/database-driver';

const TABLE_BY_RECORD_KIND = {
  formulas: 'formulas',
  materials: 'materials',
  inventory: 'inventory',
  evaluations: 'evaluations',
  macerations: 'macerations',
  batchRecords: 'batch_records',
} as const;

export type RecordKind = keyof typeof TABLE_BY_RECORD_KIND;

export function selectRecordCount(database: Database, kind: RecordKind): number {
  const sql = `SELECT count(*) AS count FROM ${TABLE_BY_RECORD_KIND[kind]}`;
  return database.getFirst<{ count: number }>(sql)?.count ?? 0;
}
