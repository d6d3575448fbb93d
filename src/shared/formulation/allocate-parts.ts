import { RefusalError } from '../refusal-error';
import { sumBy } from './arithmetic';

/** Parts are stored to 6 decimals, so whole millionths add up without binary error. */
export const MILLIONTHS_PER_PART = 1_000_000;

export function toMillionths(parts: number): number {
  return Math.round(parts * MILLIONTHS_PER_PART);
}

export function sumParts(parts: readonly number[]): number {
  return sumBy(parts, toMillionths) / MILLIONTHS_PER_PART;
}

/**
 * Splits exactly `totalParts` in proportion to `weights`, by largest remainder.
 * Every positive weight receives at least one millionth, so no trace row is erased.
 */
export function allocateParts(weights: readonly number[], totalParts: number): number[] {
  const totalMillionths = toMillionths(totalParts);
  const totalWeight = sumBy(weights, (weight) => weight);
  if (totalMillionths === 0 || totalWeight === 0) return weights.map(() => 0);

  const allocations = weights.map((weight) => {
    const quota = (weight / totalWeight) * totalMillionths;
    return { quota, millionths: weight > 0 ? Math.max(1, Math.floor(quota)) : 0 };
  });
  const recipients = allocations.filter(({ millionths }) => millionths > 0);
  if (recipients.length > totalMillionths) {
    throw new RefusalError('That would leave too little to share between the rows');
  }

  const shortfall = totalMillionths - sumBy(recipients, ({ millionths }) => millionths);
  recipients.sort((a, b) => b.quota - b.millionths - (a.quota - a.millionths));
  for (const recipient of recipients.slice(0, Math.max(0, shortfall))) recipient.millionths += 1;

  // The minimum of one millionth can overshoot the total; the largest rows give that back.
  for (let excess = -shortfall; excess > 0; excess -= 1) {
    const largest = recipients.reduce((a, b) => (b.millionths > a.millionths ? b : a));
    largest.millionths -= 1;
  }
  return allocations.map(({ millionths }) => millionths / MILLIONTHS_PER_PART);
}

/** The parts of the rows that a rescaling must not change, by row index. */
export type FixedParts = ReadonlyMap<number, number>;

interface Remainder {
  /** What the fixed rows leave of the total; negative when they exceed it. */
  remainingParts: number;
  /** What the other rows hold now. */
  freeParts: number;
}

export function calculateRemainder(
  parts: readonly number[],
  fixedParts: FixedParts,
  totalParts: number,
): Remainder {
  return {
    remainingParts: sumParts([totalParts, -sumParts([...fixedParts.values()])]),
    freeParts: sumParts(parts.filter((_, index) => !fixedParts.has(index))),
  };
}

/** False when the other rows would be erased, or when there is none to take up the remainder. */
export function canFillRemainder({ remainingParts, freeParts }: Remainder): boolean {
  return freeParts > 0 ? remainingParts > 0 : remainingParts === 0;
}

/** Sets the fixed rows, and rescales the others by one factor so that all add up to `totalParts`. */
export function fillRemainder(
  parts: readonly number[],
  fixedParts: FixedParts,
  totalParts: number,
): number[] {
  const { remainingParts } = calculateRemainder(parts, fixedParts, totalParts);
  const weights = parts.map((rowParts, index) => (fixedParts.has(index) ? 0 : rowParts));
  return allocateParts(weights, remainingParts).map(
    (rowParts, index) => fixedParts.get(index) ?? rowParts,
  );
}
