import type { Formula } from './records/formula';

/** Users count a family of trials as one formula, as the Formulas list shows it. */
export function countFamilies(trials: readonly Pick<Formula, 'rootId'>[]): number {
  return new Set(trials.map(({ rootId }) => rootId)).size;
}
