import { RefusalError } from '../../refusal-error';
import { hasAromatics, type Composition } from '../composition';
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
  if (parts && !removesAllMaterials(composition, parts)) return parts;
  throw new RefusalError(describeObstacle(composition, constraints, options));
}

/** Giving every part to an accord without materials meets any constraint, and leaves no perfume. */
function removesAllMaterials(composition: Composition, parts: number[]): boolean {
  return (
    hasAromatics(composition) &&
    composition.rows.every((row, index) => row.neatShare === 0 || parts[index] === 0)
  );
}
