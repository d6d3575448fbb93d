import type { ReactElement } from 'react';
import type { TextVariant } from '../theme/typography';
import { Column } from './layout';
import { Text } from './text';

interface StatProps {
  label: string;
  value: string;
  variant?: TextVariant;
  align?: 'left' | 'right';
}

/** A figure under its caption, announced as "label: value". */
export function Stat({ label, value, variant = 'cardTitle', align }: StatProps): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
      <Text variant={variant} align={align}>
        {value}
      </Text>
    </Column>
  );
}
