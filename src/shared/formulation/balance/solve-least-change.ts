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

  const inequalities = [
    ...bindingConstraints,
    ...start.map((_, index) => ({ coefficients: createAxis(start.length, index, -1), bound: 0 })),
  ].map(relaxConstraint);
  const totalConstraint = { coefficients: start.map(() => 1), bound: total };

  // In y = x / √start the objective is the distance to √start, which keeps rows of a millionth of
  // a part and of hundreds of parts equally well conditioned.
  const scales = start.map(Math.sqrt);
  const solution = findNearestPoint(
    scales,
    [totalConstraint, ...inequalities].map(({ coefficients, bound }) => ({
      coefficients: scales.map((scale, index) => scale * (coefficients[index] ?? 0)),
      bound,
    })),
  );
  return solution && scales.map((scale, index) => Math.max(0, scale * (solution[index] ?? 0)));
}

function relaxConstraint(
  { coefficients, bound }: LinearConstraint,
  index: number,
): LinearConstraint {
  const largestMagnitude = Math.max(...coefficients.map(Math.abs));
  return { coefficients, bound: bound + (index + 1) * RELAXATION_STEP * largestMagnitude };
}

/** The first constraint is an equality. */
function findNearestPoint(point: number[], constraints: LinearConstraint[]): number[] | undefined {
  // quadprog indexes from 1, and takes one column of unit length per constraint, as a · y ≥ b.
  const columns = constraints.map((constraint) => ({
    ...constraint,
    divisor: -Math.hypot(...constraint.coefficients),
  }));
  const identityMatrix = point.map((_, index) => createAxis(point.length + 1, index + 1, 1));
  const constraintMatrix = point.map((_, index) => [
    0,
    ...columns.map(({ coefficients, divisor }) => (coefficients[index] ?? 0) / divisor),
  ]);
  const { solution, message } = solveQP(
    [[], ...identityMatrix],
    [0, ...point],
    [[], ...constraintMatrix],
    [0, ...columns.map(({ bound, divisor }) => bound / divisor)],
    1,
    [0, 1],
  );
  return message === '' ? solution.slice(1) : undefined;
}

function createAxis(length: number, index: number, value: number): number[] {
  return new Array<number>(length).fill(0).fill(value, index, index + 1);
}
