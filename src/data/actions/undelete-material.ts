import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { writeInventoryEntries } from '../workspace/write-inventory-entries';
import { writeMaterials } from '../workspace/write-materials';
import type { DeletedMaterial } from './delete-material';

/** Reverts `deleteMaterial`. Edits made to other materials since the deletion are kept. */
export function undeleteMaterial(
  workspace: Workspace,
  { material, inventoryEntry, pairings }: DeletedMaterial,
): void {
  commitChange(workspace, (state) => {
    const pairedMaterials = pairings.flatMap(({ materialId, index }) => {
      const pairedMaterial = state.materialsById.get(materialId);
      if (!pairedMaterial) return [];
      const pairingIds = [...pairedMaterial.pairingIds];
      pairingIds.splice(index, 0, material.id);
      return { ...pairedMaterial, pairingIds };
    });
    return {
      materialsById: writeMaterials(state, [material, ...pairedMaterials]),
      inventoryByMaterialId: writeInventoryEntries(state, inventoryEntry ? [inventoryEntry] : []),
    };
  });
}
