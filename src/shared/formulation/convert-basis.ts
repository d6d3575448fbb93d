import { allocateParts } from './allocate-parts';
import type { Composition } from './composition';
import type { PartsBasis } from './vocabulary';

/** Returns the parts that describe the same blend in `partsBasis`, at the same total. */
export function convertParts({ rows, totalParts }: Composition, partsBasis: PartsBasis): number[] {
  const amounts = rows.map((row) => {
    const mass = row.item.parts * row.massPerPart;
    return partsBasis === 'volume' ? mass / row.specificGravity : mass;
  });
  return allocateParts(amounts, totalParts);
}
