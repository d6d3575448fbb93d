import { getLocales } from 'expo-localization';
import type { Locale } from '@/shared/format/locale';

/** For a device that has no region set. */
const FALLBACK_CURRENCY_CODE = 'EUR';

export function getDeviceLocale(): Locale {
  const [deviceLocale] = getLocales();
  // Number fields read a point or a comma only, so any other separator, such as Arabic's, is a point.
  const usesDecimalComma = deviceLocale.decimalSeparator === ',';
  return {
    languageTag: deviceLocale.languageTag,
    decimalSeparator: usesDecimalComma ? ',' : '.',
    groupingSeparator: deviceLocale.digitGroupingSeparator ?? '',
    currencyCode: deviceLocale.currencyCode ?? FALLBACK_CURRENCY_CODE,
  };
}
