import { roundHalfUp } from '../formulation/arithmetic';
import { getCarrierDecimals, GRAM_DECIMALS } from '../formulation/gram-decimals';
import type { Locale } from './locale';

export interface NumberFormatter {
  /** Exactly `decimals` decimals. */
  formatFixed(value: number, decimals: number): string;
  /** At most `maxDecimals` decimals (6 by default), without trailing zeros. */
  formatNumber(value: number, maxDecimals?: number): string;
  /** Parts and shares: 2 decimals, and up to 3 significant digits below 1. */
  formatAmount(value: number): string;
  /** The full value without grouping, for a focused field. */
  formatEditable(value: number): string;
  /** 3 decimals, without the unit; `<0.001` for a smaller positive mass. */
  formatGrams(grams: number): string;
  /** As `formatGrams`, with 2 decimals from 10 g up. */
  formatCarrierGrams(grams: number): string;
  /** A whole number, without the unit; `<1` for a smaller positive count. */
  formatDrops(drops: number): string;
  /** "1 day", "2 days". */
  formatCount(count: number, singular: string, plural?: string): string;
}

const MAX_DECIMALS = 6;

// Digits are laid out here, not by Intl.NumberFormat, which is a native call per value on Hermes.
export function createNumberFormatter(locale: Locale): NumberFormatter {
  function formatDigits(value: number, minDecimals: number, maxDecimals: number): string {
    const rounded = roundHalfUp(value, maxDecimals);
    const [integer = '', fraction = ''] = Math.abs(rounded).toFixed(maxDecimals).split('.');
    const grouped = integer.replace(/\B(?=(\d{3})+$)/g, locale.groupingSeparator);
    const decimals = fraction.replace(/0+$/, '').padEnd(minDecimals, '0');
    return `${rounded < 0 ? '−' : ''}${grouped}${decimals && locale.decimalSeparator}${decimals}`;
  }

  /** A positive value that would round to zero is shown as less than the smallest step. */
  function formatPositive(value: number, minDecimals: number, maxDecimals = minDecimals): string {
    if (value > 0 && roundHalfUp(value, maxDecimals) === 0) {
      return `<${formatDigits(10 ** -maxDecimals, maxDecimals, maxDecimals)}`;
    }
    return formatDigits(value, minDecimals, maxDecimals);
  }

  return {
    formatFixed: (value, decimals) => formatDigits(value, decimals, decimals),
    formatNumber: (value, maxDecimals = MAX_DECIMALS) => formatPositive(value, 0, maxDecimals),
    formatAmount: (value) => formatPositive(value, 2, getAmountDecimals(Math.abs(value))),
    formatEditable: (value) =>
      String(roundHalfUp(value, MAX_DECIMALS)).replace('.', locale.decimalSeparator),
    formatGrams: (grams) => formatPositive(grams, GRAM_DECIMALS),
    formatCarrierGrams: (grams) => formatPositive(grams, getCarrierDecimals(grams)),
    formatDrops: (drops) => formatPositive(drops, 0),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatDigits(count, 0, 0)} ${count === 1 ? singular : plural}`,
  };
}

function getAmountDecimals(magnitude: number): number {
  if (magnitude === 0 || magnitude >= 1) return 2;
  return Math.min(MAX_DECIMALS, 2 - Math.floor(Math.log10(magnitude)));
}
