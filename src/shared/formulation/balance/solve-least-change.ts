import { solveQP } from 'quadprog';
import type { LinearConstraint } from './linear-constraint';

/**
 * quadprog cycles, or reports a feasible problem as infeasible, when several constraints meet at one
 * point. Relaxing the k-th inequality by k times this step keeps any two from coinciding.
 */
const RELAXATION_STEP = 1e-10;

/**
 * Minimizes Σ (x − start)² / start subject to `constraints`, x ≥ 0 and Σx = `total`.
 * Every `start` must be positive. Returns `undefined` when there is no solution.
 */
export function solveLeastChange(
  start: readonly number[],
  total: number,
  constraints: readonly LinearConstraint[],
): number[] | undefined {
  // With x ≥ 0 and Σx = total, a sum lies between total × its smallest and largest coefficient.
  const bindingConstraints = constraints.filter(
    ({ coefficients, bound }) => Math.max(...coefficients) * total > bound + RELAXATION_STEP,
  );
  const isOutOfReach = ({ coefficients, bound }: LinearConstraint): boolean =>
    Math.min(...coefficients) * total > bound + RELAXATION_STEP;
  if (start.length === 0 || bindingConstraints.some(isOutOfReach)) return undefined;

  // quadprog takes constraints as Σ a × x ≥ b, one column each: the total, these, then x ≥ 0.
  const inequalities = [
    ...bindingConstraints.map(scaleConstraint),
    ...start.map((_, index) => ({ coefficients: createAxis(start.length, index, 1), bound: 0 })),
  ];
  const constraintMatrix = start.map((_, index) => [
    0,
    1,
    ...inequalities.map(({ coefficients }) => coefficients[index] ?? 0),
  ]);
  const bounds = inequalities.map(({ bound }, index) => bound - (index + 1) * RELAXATION_STEP);
  // D = diag(1 / start), so its inverse Cholesky factor is diag(√start), and d = D × start = 1.
  const inverseFactor = start.map((value, index) =>
    createAxis(start.length + 1, index + 1, Math.sqrt(value)),
  );
  const { solution, message } = solveQP(
    [[], ...inverseFactor],
    [0, ...start.map(() => 1)],
    [[], ...constraintMatrix],
    [0, total, ...bounds],
    1,
    [0, 1],
  );
  return message === '' ? solution.slice(1).map((value) => Math.max(0, value)) : undefined;
}

/** Divides by the largest coefficient, and negates to turn ≤ into ≥. */
function scaleConstraint({ coefficients, bound }: LinearConstraint): LinearConstraint {
  const divisor = -Math.max(...coefficients.map(Math.abs));
  return {
    coefficients: coefficients.map((coefficient) => coefficient / divisor),
    bound: bound / divisor,
  };
}

function createAxis(length: number, index: number, value: number): number[] {
  return new Array<number>(length).fill(0).fill(value, index, index + 1);
}
