import { RefusalError } from '../../refusal-error';
import type { Composition } from '../composition';
import { buildConstraints, type BalanceOptions } from './build-constraints';
import { describeObstacle } from './describe-obstacle';
import { solveParts } from './solve-parts';

/**
 * Returns each row's parts after the smallest change that meets the constraints of `options.kinds`.
 * When there is no solution, it refuses with the lock, switch or empty tier that stands in the way.
 */
export function balanceFormula(composition: Composition, options: BalanceOptions): number[] {
  const constraints = buildConstraints(composition, options);
  const parts = solveParts(composition.formula, constraints);
  if (!parts) throw new RefusalError(describeObstacle(composition, constraints, options));
  return parts;
}
