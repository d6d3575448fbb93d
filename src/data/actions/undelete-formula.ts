import type { Database } from '@/shared/database-driver';
import type { Formula } from '@/shared/formulation/records/formula';
import { RefusalError } from '@/shared/refusal-error';
import { upsertBatchRecord } from '../repositories/batch-record-repository';
import { upsertEvaluation } from '../repositories/evaluation-repository';
import { updateParentId } from '../repositories/family-repository';
import {
  selectFamilyTrials,
  selectFormula,
  selectNextTrialNumber,
} from '../repositories/formula-repository';
import { upsertMaceration } from '../repositories/maceration-repository';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { writeFormula } from '../workspace/write-formula';
import type { DeletedFormula } from './delete-formula';

export function undeleteFormula(workspace: Workspace, deleted: DeletedFormula): void {
  const { formula, evaluation, maceration, batchRecords, childTrialIds } = deleted;
  commitChange(workspace, (state) => {
    const { database } = state;
    if (selectFormula(database, formula.id)) throw new RefusalError('This formula is already back');
    writeFormula(state, fitIntoFamily(database, formula));
    if (evaluation) upsertEvaluation(database, evaluation);
    if (maceration) upsertMaceration(database, maceration);
    for (const batchRecord of batchRecords) upsertBatchRecord(database, batchRecord);
    for (const childTrialId of childTrialIds) updateParentId(database, childTrialId, formula.id);
  });
}

/** Since the deletion, a clone may have taken the trial number, or the parent may have gone. */
function fitIntoFamily(database: Database, formula: Formula): Formula {
  const { rootId, parentId, trialNumber } = formula;
  const isNumberTaken = selectFamilyTrials(database, rootId).some(
    (trial) => trial.trialNumber === trialNumber,
  );
  return {
    ...formula,
    parentId: parentId !== null && selectFormula(database, parentId) ? parentId : null,
    trialNumber: isNumberTaken ? selectNextTrialNumber(database, rootId) : trialNumber,
  };
}
