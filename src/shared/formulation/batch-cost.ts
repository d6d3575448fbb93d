import { exceedsLimit, sumBy } from './arithmetic';
import type { Batch, BatchLine } from './batch';
import type { Inventory } from './records/inventory-entry';
import type { Material } from './records/material';

/** Solvents have no price, and count neither in `amount` nor as unpriced. */
interface Cost {
  /** Of the priced materials only; `null` when there is none. */
  amount: number | null;
  unpricedMaterials: Material[];
}

interface Shortage {
  material: Material;
  neededGrams: number;
  stockGrams: number;
}

interface NeatAmount {
  material: Material;
  grams: number;
}

/** Prices the neat materials that `lines` pour: one line for a row's cost, all for the batch's. */
export function calculateCost(lines: readonly BatchLine[], inventory: Inventory): Cost {
  const pricedAmounts: number[] = [];
  const unpricedMaterials: Material[] = [];
  for (const { material, grams } of sumNeatAmounts(lines)) {
    const price = inventory.get(material.id)?.price;
    if (price) pricedAmounts.push((grams * price.amount) / price.grams);
    else unpricedMaterials.push(material);
  }
  const amount = pricedAmounts.length > 0 ? sumBy(pricedAmounts, (value) => value) : null;
  return { amount, unpricedMaterials };
}

/** A material whose stock is unknown is never short. */
export function findShortages({ lines }: Batch, inventory: Inventory): Shortage[] {
  return sumNeatAmounts(lines).flatMap(({ material, grams }) => {
    const stockGrams = inventory.get(material.id)?.stockGrams ?? null;
    const isShort = stockGrams !== null && exceedsLimit(grams, stockGrams);
    return isShort ? [{ material, neededGrams: grams, stockGrams }] : [];
  });
}

function sumNeatAmounts(lines: readonly BatchLine[]): NeatAmount[] {
  const amountByMaterialId = new Map<string, NeatAmount>();
  for (const line of lines) {
    for (const { material, massFraction } of line.row.components) {
      const grams = (amountByMaterialId.get(material.id)?.grams ?? 0) + line.grams * massFraction;
      if (grams > 0) amountByMaterialId.set(material.id, { material, grams });
    }
  }
  return [...amountByMaterialId.values()];
}
