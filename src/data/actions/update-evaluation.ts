import { evaluationSchema, type Evaluation } from '@/shared/formulation/records/evaluation';
import { parseRecord } from '@/shared/formulation/records/parse-record';
import { selectEvaluation, upsertEvaluation } from '../repositories/evaluation-repository';
import { commitChange } from '../workspace/commit-change';
import { requireFormula } from '../workspace/load-composition';
import type { Workspace } from '../workspace/workspace';

/** Saves `fields` over the formula's evaluation, which is created on first use. */
export function updateEvaluation(
  workspace: Workspace,
  formulaId: string,
  fields: Partial<Omit<Evaluation, 'formulaId' | 'updatedAt'>>,
): void {
  commitChange(workspace, (state) => {
    requireFormula(state, formulaId);
    const evaluation = parseRecord(evaluationSchema, {
      ...selectEvaluation(state.database, formulaId),
      ...fields,
      formulaId,
      updatedAt: workspace.services.getCurrentTime().toISOString(),
    });
    upsertEvaluation(state.database, evaluation);
  });
}
