import type { Material } from '@/shared/formulation/records/material';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { writeMaterials } from '../workspace/write-materials';

/** Creates the custom material, or replaces the one with its id. */
export function saveMaterial(workspace: Workspace, material: Material): void {
  commitChange(workspace, (state) => ({ materialsById: writeMaterials(state, [material]) }));
}
