import type { Database } from '@/shared/database-driver';
import { upsertBatchRecord } from '../repositories/batch-record-repository';
import { upsertEvaluation } from '../repositories/evaluation-repository';
import { upsertFormulaWithoutUsages } from '../repositories/formula-repository';
import { upsertInventoryEntry } from '../repositories/inventory-repository';
import { upsertMaceration } from '../repositories/maceration-repository';
import { upsertMaterial } from '../repositories/material-repository';
import { insertUsagesInBulk } from '../repositories/usage-repository';
import { scaleSteps, type Steps } from '../workspace/steps';
import type { Backup } from './backup';

/** Children come before `formulas`, which leaves its cascades nothing to do. */
const RECORD_TABLES = [
  'batch_records',
  'macerations',
  'evaluations',
  'accord_usages',
  'material_usages',
  'formula_items',
  'formulas',
  'inventory',
  'materials',
];

/** Replaces every record with those of `backup`, inside the caller's transaction. */
export function* replaceRecords(database: Database, backup: Backup): Steps<void> {
  function* insertAll<Value>(
    records: Value[],
    upsert: (database: Database, record: Value) => void,
  ): Steps<void> {
    for (const [index, record] of records.entries()) {
      upsert(database, record);
      yield index / records.length;
    }
  }

  for (const table of RECORD_TABLES) {
    database.run(`DELETE FROM ${table}`);
    yield 0;
  }
  yield* scaleSteps(insertAll(backup.materials, upsertMaterial), 0, 0.1);
  yield* scaleSteps(insertAll(backup.inventory, upsertInventoryEntry), 0.1, 0.15);
  yield* scaleSteps(insertAll(backup.formulas, upsertFormulaWithoutUsages), 0.15, 0.7);
  yield* scaleSteps(insertUsagesInBulk(database, backup.formulas), 0.7, 0.9);
  yield* scaleSteps(insertAll(backup.evaluations, upsertEvaluation), 0.9, 0.93);
  yield* scaleSteps(insertAll(backup.macerations, upsertMaceration), 0.93, 0.95);
  yield* scaleSteps(insertAll(backup.batchRecords, upsertBatchRecord), 0.95, 1);
}
