import { useFocusedQuery } from '@/data/workspace/use-query';
import type { WorkspaceState } from '@/data/workspace/workspace';
import type { Material } from '@/shared/formulation/records/material';
import {
  createSearchIndex,
  searchMaterials,
  type MaterialFilter,
  type SearchIndex,
} from './search-materials';

// Shared by the tab and every visit to the picker; an index lives as long as its map of materials.
const indexCache = new WeakMap<WorkspaceState['materialsById'], SearchIndex>();

function getSearchIndex({ materialsById }: WorkspaceState): SearchIndex {
  const index = indexCache.get(materialsById) ?? createSearchIndex(materialsById.values());
  indexCache.set(materialsById, index);
  return index;
}

export function useMaterialSearch(filter: MaterialFilter): Material[] {
  return useFocusedQuery((state) =>
    searchMaterials(getSearchIndex(state), filter, state.inventoryByMaterialId),
  );
}
