import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/shared/services';
import { RADIUS } from '@/shared/theme/tokens';
import { TYPOGRAPHY } from '@/shared/theme/typography';
import { useColors } from '@/shared/theme/use-colors';

export function BrowserDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={lightFormat(value, 'yyyy-MM-dd')}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{
        font: `15px ${TYPOGRAPHY.bodyMedium.fontFamily}`,
        color: colors.text,
        colorScheme: 'light dark',
        background: colors.surfaceVariant,
        border: 0,
        borderRadius: RADIUS.field,
        padding: 12,
      }}
    />
  );
}
