import { useLayoutState } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SafetyLine } from '@/shared/formulation/safety/assess-safety';
import {
  describeSources,
  formatLevel,
  hasMinorSources,
  summarizeSources,
} from '@/shared/formulation/safety/describe-levels';
import { SPACING } from '@/shared/theme/tokens';
import { useHasLargeText } from '@/shared/theme/use-has-large-text';
import { Icon } from '@/shared/ui/icon';
import { Column, Row } from '@/shared/ui/layout';
import { Meter } from '@/shared/ui/meter';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useFormatter } from '@/shared/use-formatter';

const PROHIBITION_BY_AUTHORITY: Record<SafetyLine['authority'], string> = {
  IFRA: 'Prohibited by IFRA',
  EU: 'Banned in EU cosmetics',
  'IFRA and EU': 'Prohibited by IFRA and the EU',
};

/** Names the main sources. A row that has others expands to all of them. */
export function LimitRow({ line }: { line: SafetyLine }): ReactElement {
  const format = useFormatter();
  const [isExpanded, setIsExpanded] = useLayoutState(false);
  const hasLargeText = useHasLargeText();
  const isExpandable = hasMinorSources(line);
  const { isExceeded, limitPercent, authority } = line;
  const isProhibited = limitPercent === 0;
  const limitStatus = `${isExceeded ? 'Over the ' : ''}${authority} limit`;
  const content = (
    <Column gap="sm" style={styles.row}>
      <Column>
        <Row align="flex-start" justify="flex-end" isWrapping>
          <Text variant="bodyMedium" isFlexible style={hasLargeText && styles.fullWidth}>
            {line.name}
          </Text>
          <Text variant="bodyStrong" color={isExceeded ? 'danger' : 'text'} isTabular>
            {formatLevel(line, format)}
          </Text>
        </Row>
        <Row align="flex-start">
          <Text
            variant={isExceeded ? 'secondaryStrong' : 'secondary'}
            color={isExceeded ? 'danger' : 'textMuted'}
            isFlexible
          >
            {isProhibited ? PROHIBITION_BY_AUTHORITY[authority] : limitStatus}
          </Text>
          {!isProhibited && (
            <Text variant="secondary" color="textMuted" isTabular>
              of {format.formatNumber(limitPercent)}%
            </Text>
          )}
        </Row>
      </Column>
      <Meter fraction={line.limitFraction} color={isExceeded ? 'danger' : 'successFill'} />
      <Row align="flex-start">
        <Text variant="secondary" color="textMuted" isFlexible>
          {isExpanded
            ? describeSources(line.sources, format).join(' · ')
            : summarizeSources(line, format)}
        </Text>
        {isExpandable && (
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={16} />
        )}
      </Row>
      {line.conditions !== undefined && <Text variant="secondary">{line.conditions}</Text>}
    </Column>
  );
  if (!isExpandable) return <Column accessible>{content}</Column>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  fullWidth: { minWidth: '100%' },
});
