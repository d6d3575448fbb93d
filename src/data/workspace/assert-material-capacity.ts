import { BUILT_IN_MATERIALS } from '../reference/built-in-materials';
import { assertWithinLimit } from './assert-within-limit';
import type { WorkspaceState } from './workspace';

/** Refuses when `addedCount` more custom materials would pass `SIZE_LIMITS.materials`. */
export function assertMaterialCapacity(
  { materialsById }: WorkspaceState,
  addedCount: number,
): void {
  assertWithinLimit('materials', materialsById.size - BUILT_IN_MATERIALS.length + addedCount);
}
