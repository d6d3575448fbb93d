import { exceedsLimit } from './arithmetic';
import type { Composition, NeatMaterial } from './composition';
import type { Material } from './records/material';

/** The neat share is summed over all rows, so 4 + 4 exceeds a ceiling of 5. */
export function isOverCeiling({ material, neatShare }: NeatMaterial): boolean {
  return exceedsLimit(neatShare, material.ceilingPercent);
}

export function findOverCeilingMaterials(composition: Composition): Material[] {
  return composition.neatMaterials.filter(isOverCeiling).map(({ material }) => material);
}
