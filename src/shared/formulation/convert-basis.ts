import { allocateParts } from './allocate-parts';
import { getMassPerPart } from './compose-row';
import type { Composition } from './composition';
import type { PartsBasis } from './vocabulary';

/** Returns the parts that describe the same blend in `partsBasis`, at the same total. */
export function convertParts({ rows, totalParts }: Composition, partsBasis: PartsBasis): number[] {
  const amounts = rows.map(
    (row) => row.relativeMass / getMassPerPart(row.specificGravity, partsBasis),
  );
  return allocateParts(amounts, totalParts);
}
