import { useMemo } from 'react';
import { createMoneyFormatter, type FormatMoney } from '@/shared/format/money-formatter';
import { useServices } from '@/shared/services';
import { useWorkspaceField } from './use-query';

/** Returns the formatter for amounts in the currency that Settings holds. */
export function useFormatMoney(): FormatMoney {
  const { locale } = useServices();
  const { currencyCode } = useWorkspaceField('settings');
  return useMemo(() => createMoneyFormatter(locale, currencyCode), [locale, currencyCode]);
}
