import { selectEvaluation } from '@/data/repositories/evaluation-repository';
import { selectFormula } from '@/data/repositories/formula-repository';
import { selectMaceration } from '@/data/repositories/maceration-repository';
import { useLiveQuery } from '@/data/workspace/use-query';
import type { Evaluation } from '@/shared/formulation/records/evaluation';
import type { Formula } from '@/shared/formulation/records/formula';
import type { Maceration } from '@/shared/formulation/records/maceration';

interface TrialRecords {
  formula: Formula;
  evaluation: Evaluation | undefined;
  maceration: Maceration | undefined;
}

/** Returns `undefined` for an unknown or deleted id. */
export function useTrialRecords(formulaId: string): TrialRecords | undefined {
  return useLiveQuery(({ database }) => {
    const formula = selectFormula(database, formulaId);
    if (!formula) return undefined;
    return {
      formula,
      evaluation: selectEvaluation(database, formulaId),
      maceration: selectMaceration(database, formulaId),
    };
  });
}
