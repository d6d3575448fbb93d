import { applyDeductions } from '@/shared/formulation/weighing/stock-deductions';
import { deleteBatchRecord } from '../repositories/batch-record-repository';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { requireBatchRecord } from '../workspace/write-batch-record';
import { writeInventoryEntries } from '../workspace/write-inventory-entries';

/** Deletes a finished record, or discards a weighing in progress. */
export function removeBatchRecord(
  workspace: Workspace,
  batchId: string,
  { restoresStock }: { restoresStock: boolean },
): void {
  commitChange(workspace, (state) => {
    const { deductions } = requireBatchRecord(state, batchId);
    deleteBatchRecord(state.database, batchId);
    if (!restoresStock) return {};
    const entries = applyDeductions(deductions, state.inventoryByMaterialId, 'restore');
    return { inventoryByMaterialId: writeInventoryEntries(state, entries) };
  });
}
