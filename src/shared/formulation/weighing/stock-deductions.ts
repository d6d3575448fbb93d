import { roundHalfUp } from '../arithmetic';
import type { BatchRecord } from '../records/batch-record';
import type { Inventory, InventoryEntry } from '../records/inventory-entry';
import type { WeighingProgress } from './weighing-progress';

type StockChange = BatchRecord['deductions'][number];

const STOCK_DECIMALS = 6;

/** Returns the neat grams poured of each material whose stock is known, at most that stock. */
export function calculateDeductions(
  { lines }: WeighingProgress,
  inventory: Inventory,
): StockChange[] {
  const gramsByMaterialId = new Map<string, number>();
  for (const { line, pouredGrams } of lines) {
    for (const { materialId, massFraction } of line.components) {
      const earlierGrams = gramsByMaterialId.get(materialId) ?? 0;
      gramsByMaterialId.set(materialId, earlierGrams + pouredGrams * massFraction);
    }
  }
  return [...gramsByMaterialId].flatMap(([materialId, neatGrams]) => {
    const stockGrams = inventory.get(materialId)?.stockGrams ?? 0;
    const grams = Math.min(stockGrams, roundHalfUp(neatGrams, STOCK_DECIMALS));
    return grams > 0 ? [{ materialId, grams }] : [];
  });
}

/** Returns the entries with the deductions taken or put back. An unknown stock stays unknown. */
export function applyDeductions(
  deductions: readonly StockChange[],
  inventory: Inventory,
  direction: 'deduct' | 'restore',
): InventoryEntry[] {
  return deductions.flatMap(({ materialId, grams }) => {
    const entry = inventory.get(materialId);
    if (!entry || entry.stockGrams === null) return [];
    const stockGrams = entry.stockGrams + (direction === 'deduct' ? -grams : grams);
    return { ...entry, stockGrams: roundHalfUp(stockGrams, STOCK_DECIMALS) };
  });
}
