import { materialSchema, type Material } from '@/shared/formulation/records/material';
import { parseRecord } from '@/shared/formulation/records/parse-record';
import { RefusalError } from '@/shared/refusal-error';
import { upsertMaterial } from '../repositories/material-repository';
import { assertMaterialCapacity } from './assert-material-capacity';
import type { WorkspaceState } from './workspace';

/**
 * Validates and writes custom materials, inside `commitChange`, and returns the next `materialsById`.
 * A pairing with a missing material is dropped, as the backup reader drops it.
 */
export function writeMaterials(
  state: WorkspaceState,
  materials: readonly Material[],
): Map<string, Material> {
  assertMaterialCapacity(state, materials.filter(({ id }) => !state.materialsById.has(id)).length);
  const materialsById = new Map(state.materialsById);
  for (const material of materials) {
    if (materialsById.get(material.id)?.isCustom === false) {
      throw new RefusalError("Built-in materials can't be changed");
    }
    const pairingIds = [...new Set(material.pairingIds)].filter(
      (id) => id !== material.id && materialsById.has(id),
    );
    const validMaterial = parseRecord(materialSchema, { ...material, pairingIds, isCustom: true });
    upsertMaterial(state.database, validMaterial);
    materialsById.set(validMaterial.id, validMaterial);
  }
  return materialsById;
}
