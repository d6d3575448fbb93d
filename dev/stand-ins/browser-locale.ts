import type { Locale } from '@/shared/format/locale';

export function getBrowserLocale(): Locale {
  const { locale: languageTag } = new Intl.NumberFormat().resolvedOptions();
  const parts = new Intl.NumberFormat(languageTag).formatToParts(12345.6);
  return {
    languageTag,
    decimalSeparator: parts.find(({ type }) => type === 'decimal')?.value ?? '.',
    groupingSeparator: parts.find(({ type }) => type === 'group')?.value ?? ',',
    // Browsers do not expose the region's currency.
    currencyCode: 'EUR',
  };
}
