import { NUMBER_SOURCE, parseNumber, type DecimalSeparator } from '../parse-number';
import type { RawQuantity } from '../raw-import';
import { findUnit, UNIT_SOURCE, UNITS } from '../units';

const PER_QUANTITY_PATTERN = new RegExp(
  String.raw`(?:\/|\b(?:per|for|par|pro))[ _]?(${NUMBER_SOURCE})? ?(${UNIT_SOURCE})(?![a-z])`,
  'i',
);
const CURRENCY_PATTERN = /[€$£¥₹]|\b(?:eur|usd|gbp|chf|cad|aud|us)\b/gi;

/** Finds what a price is for, in a header ("Cost per gram") or a cell ("12.50 / 10 g"). */
export function findPricedQuantity(text: string): RawQuantity | undefined {
  const [, numberText = '1', unitText] = PER_QUANTITY_PATTERN.exec(text.replace(/_/g, ' ')) ?? [];
  return unitText === undefined ? undefined : { text: numberText, unit: findUnit(unitText) };
}

export function splitPrice(cell: string): { amountText: string; quantity?: RawQuantity } {
  const amountText = cell.replace(PER_QUANTITY_PATTERN, '').replace(CURRENCY_PATTERN, '').trim();
  return { amountText, quantity: findPricedQuantity(cell) };
}

/** A bare number is in grams. Returns NaN for text that is no mass or volume. */
export function convertToGrams(
  { text, unit = 'g' }: RawQuantity,
  specificGravity: number,
  separator: DecimalSeparator,
): number {
  const { base, factor } = UNITS[unit];
  const value = (parseNumber(text, separator) ?? NaN) * factor;
  if (base === 'mL') return value * specificGravity;
  return base === 'g' ? value : NaN;
}
