import type { ItemSource } from './records/formula-item';
import type { Material } from './records/material';

/** The source of a new row of `material`, in its default tier. */
export function getMaterialSource({ id, defaultTier }: Material): ItemSource {
  return { materialId: id, tier: defaultTier };
}
