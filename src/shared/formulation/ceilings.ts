import { exceedsLimit } from './arithmetic';
import type { Composition } from './composition';
import type { Material } from './records/material';

/** Returns the materials whose neat share, summed over all rows, exceeds their ceiling. */
export function findOverCeilingMaterials(composition: Composition): Material[] {
  return composition.neatMaterials
    .filter(({ material, neatShare }) => exceedsLimit(neatShare, material.ceilingPercent))
    .map(({ material }) => material);
}
