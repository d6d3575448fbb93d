import { roundHalfUp, sumBy } from '@/shared/formulation/arithmetic';
import { parseNumber, type DecimalSeparator } from '../parse-number';
import type { RawFormula, RawQuantity } from '../raw-import';
import { UNITS, type Unit } from '../units';

export interface Amount {
  value: number;
  unit?: Unit;
}

/** Covers the rounding of published figures (33.33 × 3), but not one missing part in 1,000. */
const TOTAL_TOLERANCE = 0.0005;
const CONVERSION_DECIMALS = 9;

export function matchesTotal(sum: number, total: number): boolean {
  return Math.abs(sum - total) <= total * TOTAL_TOLERANCE;
}

export function sumAmounts(amounts: (Amount | undefined)[]): number {
  return sumBy(amounts, (amount) => amount?.value ?? 0);
}

/**
 * Returns each row's amount and the stated total. A bare number takes the other rows' unit, and
 * units of one kind (mg beside g) are converted to their base unit.
 */
export function resolveAmounts(
  { rows, total }: RawFormula,
  separator: DecimalSeparator,
): { amounts: (Amount | undefined)[]; statedTotal?: number } {
  const units = [...new Set(rows.flatMap(({ amount }) => amount?.unit ?? []))];
  const [firstUnit] = units;
  const commonUnit = units.length > 1 && firstUnit ? UNITS[firstUnit].base : firstUnit;

  function convertQuantity(quantity: RawQuantity | undefined, isTotal = false): Amount | undefined {
    const value = quantity && parseNumber(quantity.text, separator);
    if (!quantity || value === undefined) return undefined;
    if (!quantity.unit || !commonUnit || quantity.unit === commonUnit)
      return { value, unit: quantity.unit ?? commonUnit };
    const { base, factor } = UNITS[quantity.unit];
    const unit = base === UNITS[commonUnit].base ? commonUnit : base;
    if (isTotal && unit !== commonUnit) return undefined;
    return { value: roundHalfUp((value * factor) / UNITS[unit].factor, CONVERSION_DECIMALS), unit };
  }

  return {
    amounts: rows.map(({ amount }) => convertQuantity(amount)),
    statedTotal: convertQuantity(total, true)?.value,
  };
}
