import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MaterialDelta } from '@/shared/formulation/compare-compositions';
import { SPACING } from '@/shared/theme/tokens';
import { CardSegment } from '@/shared/ui/card';
import { TierDot } from '@/shared/ui/color-dot';
import { Icon } from '@/shared/ui/icon';
import { Column } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { SectionHeader } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { VirtualList } from '@/shared/ui/virtual-list';
import { useFormatter } from '@/shared/use-formatter';
import { DeltaRow } from './delta-row';
import { describeRescaling } from './describe-rescaling';

type ListItem = { kind: 'changed' | 'unchanged'; delta: MaterialDelta } | { kind: 'toggle' };

interface DeltaListProps {
  deltas: MaterialDelta[];
  header: ReactElement;
  footer: ReactElement;
}

/** The screen's scrolling body: the changed materials, with the unchanged ones folded away. */
export function DeltaList({ deltas, header, footer }: DeltaListProps): ReactElement {
  const { formatAmount } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const changed = deltas.filter((delta) => delta.isChanged);
  const unchanged = deltas.filter((delta) => !delta.isChanged);
  const rescaling = describeRescaling(deltas);
  const maxPoints = Math.abs(changed[0]?.points ?? 0);
  const items: ListItem[] = [
    ...changed.map((delta) => ({ kind: 'changed' as const, delta })),
    ...(unchanged.length > 0 ? [{ kind: 'toggle' as const }] : []),
    ...(isExpanded ? unchanged : []).map((delta) => ({ kind: 'unchanged' as const, delta })),
  ];

  function renderContent(item: ListItem): ReactElement {
    if (item.kind === 'toggle') {
      return (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          <ListRow
            title={`${unchanged.length} unchanged`}
            color="textMuted"
            trailing={
              <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={16} />
            }
          />
        </Touchable>
      );
    }
    if (item.kind === 'changed') return <DeltaRow delta={item.delta} maxPoints={maxPoints} />;
    const { material, b } = item.delta;
    return (
      <ListRow
        title={material.name}
        leading={<TierDot tier={b.tiers[0]} />}
        value={`${formatAmount(b.neatShare)}%`}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={(item) =>
        item.kind === 'toggle' ? item.kind : `material:${item.delta.material.id}`
      }
      getItemType={(item) => item.kind}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          {changed.length > 0 && (
            <SectionHeader title={`${changed.length} changed`} detail="B − A, points" />
          )}
          {rescaling !== undefined && (
            <Text variant="secondary" color="textMuted" style={styles.rescaling}>
              {rescaling}
            </Text>
          )}
          {changed.length === 0 && unchanged.length > 0 && (
            <SectionHeader title="Same materials, same shares" />
          )}
        </Column>
      }
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderContent(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  rescaling: { paddingHorizontal: SPACING.xs },
});
