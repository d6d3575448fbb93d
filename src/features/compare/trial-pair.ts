import type { FormulaSummary } from '@/data/repositories/formula-repository';
import type { Formula } from '@/shared/formulation/records/formula';
import type { SeriesStyle } from '@/shared/ui/charts/series';

export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];

/** The id of the formula on each side. */
export type TrialPair = Record<Side, string>;

export const SIDE_STYLES: Record<Side, SeriesStyle> = {
  A: { color: 'textMuted', isDashed: true },
  B: { color: 'accent', isFilled: true },
};

/**
 * Pairs `formula` with its parent, else with the previous trial, else with the next one.
 * `trials` is its family, in order of trial number. Returns `undefined` for a family of one.
 */
export function getDefaultPair(
  formula: Pick<Formula, 'id' | 'parentId'>,
  trials: FormulaSummary[],
): TrialPair | undefined {
  const index = trials.findIndex(({ id }) => id === formula.id);
  const earlierTrial = trials.find(({ id }) => id === formula.parentId) ?? trials[index - 1];
  if (earlierTrial) return { A: earlierTrial.id, B: formula.id };
  const nextTrial = trials[index + 1];
  return nextTrial && { A: formula.id, B: nextTrial.id };
}

export function swapSides({ A, B }: TrialPair): TrialPair {
  return { A: B, B: A };
}

/** Choosing the other side's trial swaps the sides, so a trial is never compared with itself. */
export function selectTrial(pair: TrialPair, side: Side, formulaId: string): TrialPair {
  const selected = { ...pair, [side]: formulaId };
  return selected.A === selected.B ? swapSides(pair) : selected;
}
