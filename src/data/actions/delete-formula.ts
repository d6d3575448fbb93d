import type { Database } from '@/shared/database-driver';
import { formatFormulaNames } from '@/shared/format/format-formula-names';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import type { Evaluation } from '@/shared/formulation/records/evaluation';
import type { Formula } from '@/shared/formulation/records/formula';
import type { Maceration } from '@/shared/formulation/records/maceration';
import { RefusalError } from '@/shared/refusal-error';
import { selectBatchRecords } from '../repositories/batch-record-repository';
import { selectEvaluation } from '../repositories/evaluation-repository';
import { deleteTrial, selectChildTrialIds } from '../repositories/family-repository';
import { selectMaceration } from '../repositories/maceration-repository';
import { selectAccordUsages } from '../repositories/usage-repository';
import { commitChange } from '../workspace/commit-change';
import { requireFormula } from '../workspace/load-composition';
import type { Workspace } from '../workspace/workspace';

/** Everything that a deletion removes, for `undeleteFormula`. */
export interface DeletedFormula {
  formula: Formula;
  evaluation: Evaluation | undefined;
  maceration: Maceration | undefined;
  batchRecords: BatchRecord[];
  childTrialIds: string[];
}

/** Returns why the formula cannot be deleted, or `undefined` when it can. */
export function findDeletionObstacle(database: Database, formulaId: string): string | undefined {
  const usages = selectAccordUsages(database, formulaId);
  if (usages.length === 0) return undefined;
  return `It is an accord in ${formatFormulaNames(usages)}. Remove or expand it there first.`;
}

export function deleteFormula(workspace: Workspace, formulaId: string): DeletedFormula {
  const state = workspace.store.getState();
  const { database } = state;
  const obstacle = findDeletionObstacle(database, formulaId);
  if (obstacle) throw new RefusalError(obstacle);

  const deleted: DeletedFormula = {
    formula: requireFormula(state, formulaId),
    evaluation: selectEvaluation(database, formulaId),
    maceration: selectMaceration(database, formulaId),
    batchRecords: selectBatchRecords(database, formulaId),
    childTrialIds: selectChildTrialIds(database, formulaId),
  };
  commitChange(workspace, () => deleteTrial(database, formulaId));
  return deleted;
}
