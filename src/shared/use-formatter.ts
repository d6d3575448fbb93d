import { useMemo } from 'react';
import { createDateFormatter, type DateFormatter } from './format/date-formatter';
import { createNumberFormatter, type NumberFormatter } from './format/number-formatter';
import { useServices } from './services';

/** Returns the number and date formatters of the device's locale. */
export function useFormatter(): NumberFormatter & DateFormatter {
  const { locale } = useServices();
  return useMemo(
    () => ({ ...createNumberFormatter(locale), ...createDateFormatter(locale) }),
    [locale],
  );
}
