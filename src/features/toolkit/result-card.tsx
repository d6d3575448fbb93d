import type { ReactElement } from 'react';
import { Card } from '@/shared/ui/card';
import { Column, Row } from '@/shared/ui/layout';
import { Meter } from '@/shared/ui/meter';
import { Stat } from '@/shared/ui/stat';
import { Text } from '@/shared/ui/text';

export interface CalculatorResult {
  headline: string;
  /** The filled part of the bar under the headline. */
  fraction?: number;
  details: { label: string; value: string }[];
}

interface ResultCardProps {
  title: string;
  /** `undefined` while a field is invalid. */
  result: CalculatorResult | undefined;
}

export function ResultCard({ title, result }: ResultCardProps): ReactElement {
  return (
    <Card aria-live="polite">
      <Column gap="xs">
        <Text variant="sectionLabel" color="textMuted">
          {title}
        </Text>
        {result ? (
          <Text variant="keyFigure">{result.headline}</Text>
        ) : (
          <Text color="textMuted">Correct the marked field to see the result.</Text>
        )}
      </Column>
      {result?.fraction !== undefined && (
        <Meter fraction={result.fraction} color="accent" height={12} />
      )}
      {result && (
        <Row justify="space-between" isWrapping>
          {result.details.map((detail, index) => (
            <Stat
              key={detail.label}
              {...detail}
              variant="bodyStrong"
              align={index === 0 ? 'left' : 'right'}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
