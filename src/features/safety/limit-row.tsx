import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SafetyLine } from '@/shared/formulation/safety/assess-safety';
import { describeSources } from '@/shared/formulation/safety/describe-safety';
import { SPACING } from '@/shared/theme/tokens';
import { Column, Row } from '@/shared/ui/layout';
import { Meter } from '@/shared/ui/meter';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

const PROHIBITION_BY_AUTHORITY: Record<SafetyLine['authority'], string> = {
  IFRA: 'Prohibited by IFRA',
  EU: 'Banned in EU cosmetics',
  'IFRA and EU': 'Prohibited by IFRA and the EU',
};

export function LimitRow({ line }: { line: SafetyLine }): ReactElement {
  const format = useFormatter();
  const { isExceeded, limitPercent, authority } = line;
  const isProhibited = limitPercent === 0;
  const limitStatus = `${isExceeded ? 'Over the ' : ''}${authority} limit`;
  return (
    <Column accessible gap="sm" style={styles.row}>
      <Row align="flex-start" gap="md">
        <Column isFlexible>
          <Text variant="bodyMedium">{line.name}</Text>
          <Text
            variant={isExceeded ? 'captionStrong' : 'caption'}
            color={isExceeded ? 'danger' : 'textMuted'}
          >
            {isProhibited ? PROHIBITION_BY_AUTHORITY[authority] : limitStatus}
          </Text>
        </Column>
        <Text color="textMuted" align="right" isTabular style={styles.figures}>
          <Text variant="bodyStrong" color={isExceeded ? 'danger' : 'text'}>
            {format.formatAmount(line.levelPercent)}%
          </Text>
          {!isProhibited && ` of ${format.formatNumber(limitPercent)}%`}
        </Text>
      </Row>
      <Meter fraction={line.limitFraction} color={isExceeded ? 'danger' : 'successFill'} />
      <Text variant="secondary" color="textMuted">
        {describeSources(line.sources, format)}
      </Text>
      {line.conditions !== undefined && <Text variant="secondary">{line.conditions}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  figures: { maxWidth: '60%' },
});
