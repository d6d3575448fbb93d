import { roundHalfUp } from '../formulation/arithmetic';
import type { Locale } from './locale';

/** "€1.20". A positive amount below the currency's smallest unit is "<€0.01", never free. */
export type FormatMoney = (amount: number) => string;

export function createMoneyFormatter({ languageTag }: Locale, currencyCode: string): FormatMoney {
  const format = new Intl.NumberFormat(languageTag, { style: 'currency', currency: currencyCode });
  const decimals = format.resolvedOptions().maximumFractionDigits ?? 2;
  return (amount) => {
    const roundedAmount = roundHalfUp(amount, decimals);
    if (amount > 0 && roundedAmount === 0) return `<${format.format(10 ** -decimals)}`;
    return format.format(roundedAmount);
  };
}
