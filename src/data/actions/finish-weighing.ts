import {
  applyDeductions,
  calculateDeductions,
} from '@/shared/formulation/weighing/stock-deductions';
import { calculateProgress } from '@/shared/formulation/weighing/weighing-progress';
import { RefusalError } from '@/shared/refusal-error';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { requireWeighing, writeBatchRecord } from '../workspace/write-batch-record';
import { writeInventoryEntries } from '../workspace/write-inventory-entries';

/** Closes the record and deducts its neat amounts from stock, in one transaction. Returns its id. */
export function finishWeighing(workspace: Workspace, formulaId: string): string {
  const state = workspace.store.getState();
  const record = requireWeighing(state, formulaId);
  const progress = calculateProgress(record);
  if (progress.queue.length > 0) throw new RefusalError('Some rows are still to be weighed');

  const finishedAt = workspace.services.getCurrentTime().toISOString();
  const deductions = calculateDeductions(progress, state.inventoryByMaterialId);
  const entries = applyDeductions(deductions, state.inventoryByMaterialId, 'deduct');
  commitChange(workspace, () => {
    writeBatchRecord(state, { ...record, finishedAt, deductions });
    return { inventoryByMaterialId: writeInventoryEntries(state, entries) };
  });
  return record.id;
}
