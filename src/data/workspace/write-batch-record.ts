import { batchRecordSchema, type BatchRecord } from '@/shared/formulation/records/batch-record';
import { parseRecord } from '@/shared/formulation/records/parse-record';
import { RefusalError } from '@/shared/refusal-error';
import {
  selectBatchRecord,
  selectWeighingInProgress,
  upsertBatchRecord,
} from '../repositories/batch-record-repository';
import type { WorkspaceState } from './workspace';

/** Validates and writes one record, inside `commitChange`. */
export function writeBatchRecord({ database }: WorkspaceState, record: BatchRecord): void {
  upsertBatchRecord(database, parseRecord(batchRecordSchema, record));
}

export function requireWeighing({ database }: WorkspaceState, formulaId: string): BatchRecord {
  const record = selectWeighingInProgress(database, formulaId);
  if (!record) throw new RefusalError('This weighing is no longer in progress');
  return record;
}

export function requireBatchRecord({ database }: WorkspaceState, batchId: string): BatchRecord {
  const record = selectBatchRecord(database, batchId);
  if (!record) throw new RefusalError('This batch has been deleted');
  return record;
}
