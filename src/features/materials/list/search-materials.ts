import { foldText } from '@/shared/format/fold-text';
import type { InventoryEntry } from '@/shared/formulation/records/inventory-entry';
import type { Material } from '@/shared/formulation/records/material';
import type { Family } from '@/shared/formulation/vocabulary';

export interface MaterialFilter {
  query: string;
  family?: Family;
  isInStockOnly?: boolean;
}

interface SearchEntry {
  material: Material;
  foldedName: string;
  /** Name, aliases, CAS number and odor descriptors. */
  foldedText: string;
  sortKey: string;
}

export type SearchIndex = readonly SearchEntry[];

const SORTED_NUMBER_LENGTH = 8;

/** Folds and sorts the materials once, so that a keystroke only compares strings. */
export function createSearchIndex(materials: Iterable<Material>): SearchIndex {
  return Array.from(materials, createSearchEntry).sort(
    (left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey),
  );
}

function createSearchEntry(material: Material): SearchEntry {
  const { name, aliases, casNumber, odorDescriptors } = material;
  const foldedName = foldText(name);
  return {
    material,
    foldedName,
    foldedText: foldText([name, ...aliases, casNumber, ...odorDescriptors].join(' ')),
    // Padding puts "Aldehyde C-9" before "Aldehyde C-10".
    sortKey: foldedName.replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_LENGTH, '0')),
  };
}

/**
 * Returns the materials that contain every word of `query`: first those whose name starts with it,
 * then those that match by name, then the rest, each group in alphabetical order.
 */
export function searchMaterials(
  index: SearchIndex,
  { query, family, isInStockOnly }: MaterialFilter,
  inventoryByMaterialId: ReadonlyMap<string, InventoryEntry>,
): Material[] {
  const foldedQuery = foldText(query);
  const words = foldedQuery.split(/[\s,]+/);
  const containsWords = (text: string): boolean => words.every((word) => text.includes(word));
  const prefixMatches: Material[] = [];
  const nameMatches: Material[] = [];
  const otherMatches: Material[] = [];
  for (const { material, foldedName, foldedText } of index) {
    if (family && material.family !== family) continue;
    if (isInStockOnly && !inventoryByMaterialId.get(material.id)?.stockGrams) continue;
    if (!containsWords(foldedText)) continue;
    if (foldedName.startsWith(foldedQuery)) prefixMatches.push(material);
    else if (containsWords(foldedName)) nameMatches.push(material);
    else otherMatches.push(material);
  }
  return prefixMatches.concat(nameMatches, otherMatches);
}
