import { selectEvaluation } from '@/data/repositories/evaluation-repository';
import { loadComposition } from '@/data/workspace/load-composition';
import type { WorkspaceState } from '@/data/workspace/workspace';
import { formatTrialLabel } from '@/shared/format/format-formula-names';
import type { Composition } from '@/shared/formulation/composition';
import type { Evaluation } from '@/shared/formulation/records/evaluation';
import type { Side, TrialPair } from './trial-pair';

interface ComparedTrial {
  /** "Trial 3" */
  label: string;
  composition: Composition;
  evaluation: Evaluation | undefined;
}

export type Comparison = Record<Side, ComparedTrial>;

/** Returns `undefined` when either trial has been deleted. */
export function loadComparison(state: WorkspaceState, pair: TrialPair): Comparison | undefined {
  const A = loadTrial(state, pair.A);
  const B = loadTrial(state, pair.B);
  return A && B && { A, B };
}

function loadTrial(state: WorkspaceState, formulaId: string): ComparedTrial | undefined {
  const composition = loadComposition(state, formulaId);
  if (!composition) return undefined;
  const evaluation = selectEvaluation(state.database, formulaId);
  return { label: formatTrialLabel(composition.formula), composition, evaluation };
}
