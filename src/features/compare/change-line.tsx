import type { ReactElement } from 'react';
import { Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';

interface ChangeLineProps {
  label: string;
  valueA: string;
  valueB: string;
}

/** A label with "A → B" on its right. */
export function ChangeLine({ label, valueA, valueB }: ChangeLineProps): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: A ${valueA}, B ${valueB}`}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="secondary" color="textMuted" align="right" isTabular isFlexible>
        {valueA} → <Text variant="secondaryStrong">{valueB}</Text>
      </Text>
    </Row>
  );
}
