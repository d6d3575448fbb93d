import type { Database } from '@/shared/database-driver';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import { selectRecords } from '../database/json-records';

export function selectBatchRecord(database: Database, batchId: string): BatchRecord | undefined {
  const sql = 'SELECT record FROM batch_records WHERE id = ?';
  return selectRecords<BatchRecord>(database, sql, [batchId])[0];
}

/** Returns the formula's records: the one in progress, if any, then the finished, newest first. */
export function selectBatchRecords(database: Database, formulaId: string): BatchRecord[] {
  const sql =
    'SELECT record FROM batch_records WHERE formula_id = ? ORDER BY finished_at DESC NULLS FIRST, id';
  return selectRecords<BatchRecord>(database, sql, [formulaId]);
}

export function selectWeighingInProgress(
  database: Database,
  formulaId: string,
): BatchRecord | undefined {
  const sql = 'SELECT record FROM batch_records WHERE formula_id = ? AND finished_at IS NULL';
  return selectRecords<BatchRecord>(database, sql, [formulaId])[0];
}

export function upsertBatchRecord(database: Database, record: BatchRecord): void {
  database.run('REPLACE INTO batch_records VALUES (?, ?, ?, ?)', [
    record.id,
    record.formulaId,
    record.finishedAt,
    JSON.stringify(record),
  ]);
}

export function deleteBatchRecord(database: Database, batchId: string): void {
  database.run('DELETE FROM batch_records WHERE id = ?', [batchId]);
}
