import { joinNames } from '@/shared/format/join-names';
import type { MaterialDelta } from '@/shared/formulation/compare-compositions';

/** Allows for the rounding of parts by Normalize. */
const RELATIVE_TOLERANCE = 1e-4;
const MIN_RESCALED_COUNT = 3;
const MAX_NAMED_COUNT = 4;

/**
 * Editing one row moves every share. When most materials moved by one common factor, returns a
 * sentence that names the few that did not; otherwise `undefined`.
 */
export function describeRescaling(deltas: readonly MaterialDelta[]): string | undefined {
  const factors = deltas.map(getFactor).sort((left, right) => left - right);
  const medianFactor = factors[Math.floor(factors.length / 2)] ?? 1;
  const isRescaled = (delta: MaterialDelta): boolean =>
    delta.a.tiers.join() === delta.b.tiers.join() &&
    Math.abs(getFactor(delta) / medianFactor - 1) < RELATIVE_TOLERANCE;
  const changedDeltas = deltas.filter((delta) => delta.isChanged);
  const editedNames = changedDeltas
    .filter((delta) => !isRescaled(delta))
    .map(({ material }) => material.name);
  const rescaledCount = changedDeltas.length - editedNames.length;
  if (rescaledCount < MIN_RESCALED_COUNT) return undefined;
  if (deltas.every(isRescaled)) return 'The blend is the same. Only its solvent content differs.';
  if (editedNames.length === 0 || editedNames.length > MAX_NAMED_COUNT) return undefined;
  return `The real change is in ${joinNames(editedNames)}. The other ${rescaledCount} keep their ratios to one another.`;
}

function getFactor({ a, b }: MaterialDelta): number {
  return b.neatShare / a.neatShare;
}
