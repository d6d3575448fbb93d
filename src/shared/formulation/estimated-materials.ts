import type { Composition } from './composition';
import type { Material } from './records/material';

/** Returns the materials with a positive neat share whose properties are tier defaults. */
export function getEstimatedMaterials({ neatMaterials }: Composition): Material[] {
  return neatMaterials
    .filter(({ material, neatShare }) => material.isEstimated && neatShare > 0)
    .map(({ material }) => material);
}
