import { useLiveQuery } from '@/data/workspace/use-query';
import {
  inventoryEntrySchema,
  type InventoryEntry,
} from '@/shared/formulation/records/inventory-entry';
import type { Material } from '@/shared/formulation/records/material';

/** Returns `undefined` for an unknown or deleted id. */
export function useMaterial(materialId: string): Material | undefined {
  return useLiveQuery(({ materialsById }) => materialsById.get(materialId));
}

/** Skips unknown ids. */
export function useMaterials(materialIds: readonly string[]): Material[] {
  return useLiveQuery(({ materialsById }) =>
    materialIds.flatMap((id) => materialsById.get(id) ?? []),
  );
}

/** Returns an empty entry for a material that has none. */
export function useInventoryEntry(materialId: string): InventoryEntry {
  const entry = useLiveQuery(({ inventoryByMaterialId }) => inventoryByMaterialId.get(materialId));
  return entry ?? inventoryEntrySchema.parse({ materialId });
}
