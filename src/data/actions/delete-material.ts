import type { Database } from '@/shared/database-driver';
import { formatFormulaNames } from '@/shared/format/format-formula-names';
import type { InventoryEntry } from '@/shared/formulation/records/inventory-entry';
import type { Material } from '@/shared/formulation/records/material';
import { RefusalError } from '@/shared/refusal-error';
import { deleteMaterialRecords } from '../repositories/material-repository';
import { selectMaterialUsages } from '../repositories/usage-repository';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { writeMaterials } from '../workspace/write-materials';

/** Everything that a deletion removes, for `undeleteMaterial`. */
export interface DeletedMaterial {
  material: Material;
  inventoryEntry: InventoryEntry | undefined;
  /** The materials that paired with it, and its index in their `pairingIds`. */
  pairings: { materialId: string; index: number }[];
}

/** Returns why the material cannot be deleted, or `undefined` when it can. */
export function findMaterialDeletionObstacle(
  database: Database,
  materialId: string,
): string | undefined {
  const usages = selectMaterialUsages(database, materialId);
  if (usages.length === 0) return undefined;
  return `It is used in ${formatFormulaNames(usages)}. Remove or swap it there first.`;
}

export function deleteMaterial(workspace: Workspace, materialId: string): DeletedMaterial {
  const state = workspace.store.getState();
  const material = state.materialsById.get(materialId);
  if (!material?.isCustom) throw new RefusalError('Only your own materials can be deleted');
  const obstacle = findMaterialDeletionObstacle(state.database, materialId);
  if (obstacle) throw new RefusalError(obstacle);

  const materialsById = new Map(state.materialsById);
  const inventoryByMaterialId = new Map(state.inventoryByMaterialId);
  materialsById.delete(materialId);
  inventoryByMaterialId.delete(materialId);
  const pairedMaterials = [...materialsById.values()].filter(({ pairingIds }) =>
    pairingIds.includes(materialId),
  );
  commitChange(workspace, () => {
    deleteMaterialRecords(state.database, materialId);
    return {
      // Rewriting these drops their pairings with the material, which is now missing.
      materialsById: writeMaterials({ ...state, materialsById }, pairedMaterials),
      inventoryByMaterialId,
    };
  });
  return {
    material,
    inventoryEntry: state.inventoryByMaterialId.get(materialId),
    pairings: pairedMaterials.map(({ id, pairingIds }) => ({
      materialId: id,
      index: pairingIds.indexOf(materialId),
    })),
  };
}
