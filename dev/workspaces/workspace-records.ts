import { runTransaction } from '@/data/database/transaction';
import { upsertBatchRecord } from '@/data/repositories/batch-record-repository';
import { upsertEvaluation } from '@/data/repositories/evaluation-repository';
import { upsertFormula } from '@/data/repositories/formula-repository';
import { upsertInventoryEntry } from '@/data/repositories/inventory-repository';
import { upsertMaceration } from '@/data/repositories/maceration-repository';
import { upsertMaterial } from '@/data/repositories/material-repository';
import type { Database } from '@/shared/database-driver';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import type { Evaluation } from '@/shared/formulation/records/evaluation';
import type { Formula } from '@/shared/formulation/records/formula';
import type { InventoryEntry } from '@/shared/formulation/records/inventory-entry';
import type { Maceration } from '@/shared/formulation/records/maceration';
import type { Material } from '@/shared/formulation/records/material';

export interface WorkspaceRecords {
  materials?: Material[];
  formulas?: Formula[];
  inventory?: InventoryEntry[];
  evaluations?: Evaluation[];
  macerations?: Maceration[];
  batchRecords?: BatchRecord[];
}

export function insertRecords(database: Database, records: WorkspaceRecords): void {
  runTransaction(database, () => {
    records.materials?.forEach((material) => upsertMaterial(database, material));
    records.formulas?.forEach((formula) => upsertFormula(database, formula));
    records.inventory?.forEach((entry) => upsertInventoryEntry(database, entry));
    records.evaluations?.forEach((evaluation) => upsertEvaluation(database, evaluation));
    records.macerations?.forEach((maceration) => upsertMaceration(database, maceration));
    records.batchRecords?.forEach((record) => upsertBatchRecord(database, record));
  });
}
