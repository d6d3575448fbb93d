import { roundHalfUp } from '../formulation/arithmetic';
import type { Locale } from './locale';

/** "€1.20". Below the currency's smallest unit it is "€0.0042", so that nothing reads as free. */
export type FormatMoney = (amount: number) => string;

export function createMoneyFormatter({ languageTag }: Locale, currency: string): FormatMoney {
  const options = { style: 'currency', currency } as const;
  const format = new Intl.NumberFormat(languageTag, options);
  const smallFormat = new Intl.NumberFormat(languageTag, {
    ...options,
    maximumSignificantDigits: 2,
  });
  const decimals = format.resolvedOptions().maximumFractionDigits ?? 2;
  return (amount) =>
    amount > 0 && amount < 10 ** -decimals
      ? smallFormat.format(amount)
      : format.format(roundHalfUp(amount, decimals));
}
