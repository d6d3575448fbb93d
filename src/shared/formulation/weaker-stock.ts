import { roundHalfUp, sumBy } from './arithmetic';
import type { Batch, BatchLine } from './batch';
import type { Dilution } from './dilute-row';
import { GRAM_DECIMALS } from './gram-decimals';
import type { FormulaHeader } from './records/formula';
import { SOLVENT_PROPERTIES } from './vocabulary';

export const MIN_WEIGHABLE_GRAMS = 0.01;
const STOCK_PERCENTS = [10, 1, 0.1];

/** Judged at the milligram that is shown, so the mark agrees with the figure. */
export function isTooSmallToWeigh(grams: number): boolean {
  return grams > 0 && roundHalfUp(grams, GRAM_DECIMALS) < MIN_WEIGHABLE_GRAMS;
}

/**
 * Returns the strongest stock at which the line becomes weighable with the same neat amount, or
 * `undefined` when only a larger batch helps. A neat row is diluted in the formula's carrier.
 */
export function findWeighableStock(
  { row, grams }: BatchLine,
  batch: Batch,
  { batchMode, carrier }: FormulaHeader,
): Dilution | undefined {
  if (row.components.length === 0) return undefined;
  const diluent = row.item.dilutionPercent < 100 ? row.item.diluent : carrier;
  // The batch fixes the concentrate's volume or its mass, so added diluent shrinks every row.
  const measure = (mass: number, specificGravity: number): number =>
    batchMode === 'bottle' ? mass / specificGravity : mass;
  const concentrate = sumBy(batch.lines, (line) => measure(line.grams, line.row.specificGravity));
  const dilutionPercent = STOCK_PERCENTS.find((percent) => {
    if (percent >= row.item.dilutionPercent) return false;
    const stockGrams = (grams * row.item.dilutionPercent) / percent;
    const addedDiluent = measure(stockGrams - grams, SOLVENT_PROPERTIES[diluent].specificGravity);
    return !isTooSmallToWeigh((stockGrams * concentrate) / (concentrate + addedDiluent));
  });
  return dilutionPercent === undefined ? undefined : { dilutionPercent, diluent };
}
