import { MILLIONTHS_PER_PART, sumParts, toMillionths } from '../allocate-parts';
import { sumBy } from '../arithmetic';
import { normalizeParts } from '../normalize';
import type { Formula } from '../records/formula';
import { evaluateConstraint, isExclusion, type LinearConstraint } from './linear-constraint';
import { solveLeastChange } from './solve-least-change';

/** Keeps a solver result of 3.9999999999 from being rounded down to 3.999999. */
const BINARY_ERROR_MILLIONTHS = 1e-3;
/** An upper bound on how far the solver's relaxation moves one row. */
const RELAXATION_ERROR_PARTS = 2e-7;
/** The solver skips rotations by angles below about 1e-8, which limits its precision. */
const SOLVER_RELATIVE_ERROR = 1e-7;

interface FreeRow {
  index: number;
  parts: number;
}

/**
 * Returns the parts nearest to the normalized formula that meet `constraints`, or `undefined`.
 * Refuses whatever `normalizeParts` refuses.
 */
export function solveParts(
  formula: Formula,
  constraints: readonly LinearConstraint[],
): number[] | undefined {
  const normalizedParts = normalizeParts(formula);
  const adjustableRows = formula.items.flatMap((item, index) => {
    const parts = normalizedParts[index] ?? 0;
    return item.locked || 'solvent' in item || parts === 0 ? [] : [{ index, parts }];
  });
  const largestIndex = findLargestRow(adjustableRows)?.index;
  if (constraints.every((constraint) => isMet(constraint, normalizedParts, largestIndex))) {
    return normalizedParts;
  }

  const result = [...normalizedParts];
  for (const { index } of adjustableRows) result[index] = 0;
  const exclusions = constraints.filter(isExclusion);
  if (exclusions.some((exclusion) => evaluateConstraint(exclusion, result) > 0)) return undefined;

  const freeRows = adjustableRows.filter(({ index }) =>
    exclusions.every(({ coefficients }) => coefficients[index] === 0),
  );
  const freeTotal = sumParts(adjustableRows.map(({ parts }) => parts));
  const solution = solveLeastChange(
    freeRows.map(({ parts }) => parts),
    freeTotal,
    constraints.map((constraint) => ({
      coefficients: freeRows.map(({ index }) => constraint.coefficients[index] ?? 0),
      bound: constraint.bound - evaluateConstraint(constraint, result),
    })),
  );
  if (!solution) return undefined;

  const solvedRows = freeRows.map(({ index }, position) => ({
    index,
    parts: solution[position] ?? 0,
  }));
  for (const { index, parts } of roundRows(solvedRows, freeTotal)) result[index] = parts;
  return result;
}

/** Rounds down to millionths, and gives the remainder of `total` to the largest row. */
function roundRows(rows: FreeRow[], total: number): FreeRow[] {
  const floorMillionths = ({ parts }: FreeRow): number =>
    Math.floor(parts * MILLIONTHS_PER_PART + BINARY_ERROR_MILLIONTHS);
  const remainder = toMillionths(total) - sumBy(rows, floorMillionths);
  const largestRow = findLargestRow(rows);
  return rows.map((row) => ({
    index: row.index,
    parts: (floorMillionths(row) + (row === largestRow ? remainder : 0)) / MILLIONTHS_PER_PART,
  }));
}

/**
 * Allows for what `roundRows` can do to an exact solution, which is to move one millionth from each
 * row to the largest. A balanced formula is therefore left as it is by a second Balance.
 */
function isMet(
  constraint: LinearConstraint,
  parts: number[],
  largestIndex: number | undefined,
): boolean {
  const { coefficients, bound } = constraint;
  const value = evaluateConstraint(constraint, parts);
  if (value <= bound) return true;
  if (isExclusion(constraint)) return false;

  const largestCoefficient = largestIndex === undefined ? 0 : (coefficients[largestIndex] ?? 0);
  const tolerance = sumBy([...coefficients.entries()], ([index, coefficient]) => {
    const magnitude = Math.abs(coefficient);
    const roundingError = Math.max(0, largestCoefficient - coefficient) / MILLIONTHS_PER_PART;
    const relaxationError = (magnitude + Math.abs(largestCoefficient)) * RELAXATION_ERROR_PARTS;
    const solverError = magnitude * (parts[index] ?? 0) * SOLVER_RELATIVE_ERROR;
    return roundingError + relaxationError + solverError;
  });
  return value <= bound + tolerance;
}

function findLargestRow(rows: FreeRow[]): FreeRow | undefined {
  const largestParts = Math.max(...rows.map(({ parts }) => parts));
  return rows.find(({ parts }) => parts === largestParts);
}
