import type { ReactElement } from 'react';
import { Column } from './layout';
import { Meter } from './meter';
import { Text } from './text';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      gap="sm"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Meter fraction={fraction} color="accent" />
      <Text variant="secondary" color="textMuted" align="right" isTabular>
        {percent}%
      </Text>
    </Column>
  );
}
