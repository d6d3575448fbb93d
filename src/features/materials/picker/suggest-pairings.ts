import type { Material } from '@/shared/formulation/records/material';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the ids that `materials` pair with and do not include, the most often named first. */
export function suggestPairings(materials: readonly Material[]): string[] {
  const countById = new Map<string, number>();
  for (const id of materials.flatMap(({ pairingIds }) => pairingIds)) {
    countById.set(id, (countById.get(id) ?? 0) + 1);
  }
  for (const { id } of materials) countById.delete(id);
  return [...countById]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([id]) => id);
}
