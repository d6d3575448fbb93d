import { roundHalfUp } from './arithmetic';
import { calculateConcentrateMl, calculateDrops } from './batch';
import type { Material } from './records/material';
import type { Grade } from './vocabulary';

export function calculateStockDilution(
  neatGrams: number,
  strengthPercent: number,
): { stockGrams: number; solventGrams: number } {
  const stockGrams = neatGrams / (strengthPercent / 100);
  return { stockGrams, solventGrams: stockGrams - neatGrams };
}

export function convertMassToDrops(
  grams: number,
  { specificGravity, dropMassMg }: Pick<Material, 'specificGravity' | 'dropMassMg'>,
): { drops: number; volumeMl: number } {
  return { drops: calculateDrops(grams, dropMassMg), volumeMl: grams / specificGravity };
}

interface FlaconYieldInput {
  stockGrams: number;
  bottleMl: number;
  grade: Grade;
  specificGravity: number;
}

interface FlaconYield {
  bottleCount: number;
  gramsPerBottle: number;
  leftoverGrams: number;
}

/** Enough decimals to tell a real shortfall from binary error, so that an exact fit counts. */
const EXACT_FIT_DECIMALS = 9;

export function calculateFlaconYield({
  stockGrams,
  bottleMl,
  grade,
  specificGravity,
}: FlaconYieldInput): FlaconYield {
  const gramsPerBottle = calculateConcentrateMl(bottleMl, grade) * specificGravity;
  const bottleCount = Math.floor(roundHalfUp(stockGrams / gramsPerBottle, EXACT_FIT_DECIMALS));
  const leftoverGrams = roundHalfUp(stockGrams - bottleCount * gramsPerBottle, EXACT_FIT_DECIMALS);
  return { bottleCount, gramsPerBottle, leftoverGrams: Math.max(0, leftoverGrams) };
}
