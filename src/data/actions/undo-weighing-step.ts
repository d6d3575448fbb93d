import { deleteBatchRecord } from '../repositories/batch-record-repository';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { requireWeighing, writeBatchRecord } from '../workspace/write-batch-record';

/** Undoing the first step leaves no weighing in progress. */
export function undoWeighingStep(workspace: Workspace, formulaId: string): void {
  commitChange(workspace, (state) => {
    const record = requireWeighing(state, formulaId);
    const steps = record.steps.slice(0, -1);
    if (steps.length > 0) writeBatchRecord(state, { ...record, steps });
    else deleteBatchRecord(state.database, record.id);
  });
}
