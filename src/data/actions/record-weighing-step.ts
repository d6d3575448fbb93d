import { composeFormula } from '@/shared/formulation/compose-formula';
import type { WeighingStep } from '@/shared/formulation/records/batch-record';
import { createBatchRecord } from '@/shared/formulation/weighing/create-batch-record';
import { selectWeighingInProgress } from '../repositories/batch-record-repository';
import { commitChange } from '../workspace/commit-change';
import { createCatalog, requireFormula } from '../workspace/load-composition';
import type { Workspace } from '../workspace/workspace';
import { writeBatchRecord } from '../workspace/write-batch-record';

/** The first step starts the weighing, and fixes its amounts at the formula's current batch. */
export function recordWeighingStep(
  workspace: Workspace,
  formulaId: string,
  step: WeighingStep,
): void {
  const { services } = workspace;
  commitChange(workspace, (state) => {
    const record =
      selectWeighingInProgress(state.database, formulaId) ??
      createBatchRecord(composeFormula(requireFormula(state, formulaId), createCatalog(state)), {
        id: services.createId(),
        startedAt: services.getCurrentTime().toISOString(),
      });
    writeBatchRecord(state, { ...record, steps: [...record.steps, step] });
  });
}
