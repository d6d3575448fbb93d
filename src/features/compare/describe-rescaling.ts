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
  const medianFactor = deltas.map(getFactor).sort((a, b) => a - b)[Math.floor(deltas.length / 2)];
  const isRescaled = (delta: MaterialDelta): boolean =>
    delta.isChanged &&
    delta.a.tiers.join() === delta.b.tiers.join() &&
    Math.abs(getFactor(delta) / (medianFactor ?? 1) - 1) < RELATIVE_TOLERANCE;
  const editedNames = deltas
    .filter((delta) => !isRescaled(delta))
    .map(({ material }) => material.name);
  const rescaledCount = deltas.length - editedNames.length;
  if (rescaledCount < MIN_RESCALED_COUNT || editedNames.length > MAX_NAMED_COUNT) return undefined;
  if (editedNames.length === 0) return 'The blend is the same. Only its solvent content differs.';
  return `The real change is in ${joinNames(editedNames)}. The other ${rescaledCount} keep their ratios to one another.`;
}

function getFactor({ a, b }: MaterialDelta): number {
  return b.neatShare / a.neatShare;
}
