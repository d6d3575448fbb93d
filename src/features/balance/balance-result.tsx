import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Composition } from '@/shared/formulation/composition';
import { useHasLargeText } from '@/shared/theme/use-has-large-text';
import { Banner } from '@/shared/ui/banner';
import { ListCard } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { Column, Row } from '@/shared/ui/layout';
import { ListRow, listRowStyles } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';
import type { BalancePreview, PartsChange } from './preview-balance';

/** A longer name takes the row's full width. */
const MAX_INLINE_NAME_LENGTH = 32;
const LISTED_CHANGE_COUNT = 12;

interface BalanceResultProps {
  composition: Composition;
  preview: BalancePreview;
}

export function BalanceResult({ composition, preview }: BalanceResultProps): ReactElement {
  const format = useFormatter();
  const total = format.formatNumber(composition.formula.targetTotal);
  if (preview.status === 'refused') {
    return (
      <Banner tone="warning" icon={TriangleAlert} title="Can't balance" message={preview.message} />
    );
  }
  if (preview.status !== 'balanced') {
    const message =
      preview.status === 'normalized'
        ? `Applying only normalizes it to ${total} parts.`
        : 'There is nothing to change.';
    return <Banner icon={CircleCheck} title="The formula already fits" message={message} />;
  }
  return (
    <Section title="What changes" detail={`Parts of ${total}`}>
      <ChangeList changes={preview.changes} />
    </Section>
  );
}

/** Lists every row that falls to zero and the largest changes, and the others on request. */
function ChangeList({ changes }: { changes: PartsChange[] }): ReactElement {
  const { formatCount } = useFormatter();
  const [areAllListed, setAreAllListed] = useState(false);
  const listedChanges = changes.filter(
    ({ balancedParts }, index) =>
      areAllListed || index < LISTED_CHANGE_COUNT || balancedParts === 0,
  );
  const hiddenCount = changes.length - listedChanges.length;
  return (
    <ListCard>
      {listedChanges.map((change) => (
        <ChangeRow key={change.row.item.id} change={change} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${formatCount(hiddenCount, 'smaller change')}`}
          color="textMuted"
          trailing={<Icon icon={ChevronDown} color="textMuted" size={16} />}
          onPress={() => setAreAllListed(true)}
        />
      )}
    </ListCard>
  );
}

function ChangeRow({ change }: { change: PartsChange }): ReactElement {
  const format = useFormatter();
  const { name, item } = change.row;
  const before = format.formatAmount(change.normalizedParts);
  const after = format.formatAmount(change.balancedParts);
  const isStacked = useHasLargeText() || name.length > MAX_INLINE_NAME_LENGTH;
  const fallsToZero = change.balancedParts === 0;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${name}, from ${before} to ${after}`}
      justify="flex-end"
      isWrapping={isStacked}
      style={listRowStyles.row}
    >
      <Column gap="xs" isFlexible={!isStacked} style={isStacked && styles.fullWidth}>
        <Text variant="bodyMedium">
          {name}
          {item.dilutionPercent < 100 && (
            <Text color="textMuted"> {format.formatNumber(item.dilutionPercent)}%</Text>
          )}
        </Text>
        {fallsToZero && (
          <Row>
            <Tag tone="warning" icon={TriangleAlert} label="Falls to zero" />
          </Row>
        )}
      </Column>
      <Row gap="xs">
        <Text variant="secondary" color="textMuted" isTabular>
          {before} →
        </Text>
        <Text variant="bodyStrong" align="right" isTabular style={styles.balancedParts}>
          {after}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  balancedParts: { minWidth: 58 },
});
