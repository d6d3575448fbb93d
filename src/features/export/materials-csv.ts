import type { InventoryEntry } from '@/shared/formulation/records/inventory-entry';
import type { Material } from '@/shared/formulation/records/material';
import { SOLVENT_PROPERTIES } from '@/shared/formulation/vocabulary';
import { formatCsv, type CsvCell } from './format-csv';

type Column = [header: string, getCell: (material: Material, entry?: InventoryEntry) => CsvCell];

/** Estimates are left blank, so that the material is still marked as estimated after an import. */
function omitEstimate(material: Material, value: number): number | undefined {
  return material.isEstimated ? undefined : value;
}

const COLUMNS: Column[] = [
  ['Name', (material) => material.name],
  ['CAS', (material) => material.casNumber],
  ['Family', (material) => material.family],
  ['Tier', (material) => material.defaultTier],
  ['Density', (material) => material.specificGravity],
  ['Price', (_, entry) => entry?.price?.amount],
  ['Pack size (g)', (_, entry) => entry?.price?.grams],
  ['Stock (g)', (_, entry) => entry?.stockGrams ?? undefined],
  ['Supplier', (_, entry) => entry?.supplier],
  ['Location', (_, entry) => entry?.storageLocation],
  ['Usual dilution %', (_, entry) => entry?.usualDilutionPercent],
  ['Diluent', (_, entry) => entry && SOLVENT_PROPERTIES[entry.usualDiluent].name],
  ['Volatility index', (material) => omitEstimate(material, material.volatilityIndex)],
  ['Impact weight', (material) => omitEstimate(material, material.impactWeight)],
  ['Drop mass (mg)', (material) => omitEstimate(material, material.dropMassMg)],
  ['Ceiling %', (material) => material.ceilingPercent],
  ['Aliases', (material) => material.aliases.join(' | ')],
  ['Odour descriptors', (material) => material.odorDescriptors.join(' | ')],
  ['Notes', (material) => material.notes],
  ['Row type', () => 'Material'],
];

export function formatMaterialsCsv(
  materials: Iterable<Material>,
  inventoryByMaterialId: ReadonlyMap<string, InventoryEntry>,
): string {
  const rows = [...materials].map((material) =>
    COLUMNS.map(([, getCell]) => getCell(material, inventoryByMaterialId.get(material.id))),
  );
  return formatCsv([COLUMNS.map(([header]) => header), ...rows]);
}
