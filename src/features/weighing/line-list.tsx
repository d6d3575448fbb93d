import type { FlashListRef } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { describeDilution } from '@/shared/format/describe-batch';
import {
  getTopUps,
  type LineProgress,
  type WeighingProgress,
} from '@/shared/formulation/weighing/weighing-progress';
import { SPACING } from '@/shared/theme/tokens';
import { CardSegment } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { Column } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { SectionHeader } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { VirtualList } from '@/shared/ui/virtual-list';
import { useFormatter } from '@/shared/use-formatter';
import { formatLineGrams } from './describe-line';

export type LineListEntry = string | { progress: LineProgress; isFirst: boolean; isLast: boolean };

export function listOtherLines(
  { queue, lines }: WeighingProgress,
  currentLine: LineProgress | undefined,
): LineListEntry[] {
  const isOther = (line: LineProgress): boolean => line !== currentLine;
  const doneLines = lines.filter((line) => line.isDone);
  return [
    ...createSection('Up next', queue.filter(isOther)),
    ...createSection('Weighed', doneLines.filter(isOther)),
  ];
}

export function listTopUps(scaledProgress: WeighingProgress): LineListEntry[] {
  return createSection('Top-ups if you scale up', getTopUps(scaledProgress));
}

function createSection(title: string, lines: LineProgress[]): LineListEntry[] {
  const entries = lines.map((progress, index) => ({
    progress,
    isFirst: index === 0,
    isLast: index === lines.length - 1,
  }));
  return entries.length > 0 ? [title, ...entries] : [];
}

interface LineListProps {
  ref: Ref<FlashListRef<LineListEntry>>;
  entries: LineListEntry[];
  onSelect?(lineIndex: number): void;
  /** What scrolls with the list, above it. */
  children: ReactNode;
}

export function LineList({ ref, entries, onSelect, children }: LineListProps): ReactElement {
  return (
    <VirtualList
      ref={ref}
      data={entries}
      keyExtractor={(entry) => String(typeof entry === 'string' ? entry : entry.progress.lineIndex)}
      getItemType={(entry) => typeof entry}
      ListHeaderComponent={<Column gap="md">{children}</Column>}
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <Column style={styles.sectionHeader}>
            <SectionHeader title={entry} />
          </Column>
        ) : (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            <LineRow progress={entry.progress} onSelect={onSelect} />
          </CardSegment>
        )
      }
    />
  );
}

function LineRow({
  progress,
  onSelect,
}: Pick<LineListProps, 'onSelect'> & { progress: LineProgress }): ReactElement {
  const format = useFormatter();
  const { line, lineIndex, pouredGrams, remainingGrams, isDone, isSkipped } = progress;
  const sign = pouredGrams > 0 && remainingGrams > 0 ? '+' : '';
  const mass = `${sign}${formatLineGrams(line, remainingGrams || pouredGrams, format)} g`;
  const details = [isSkipped && 'Skipped', describeDilution(line, format)];
  return (
    <ListRow
      title={line.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <Column style={styles.marker}>
          {isDone && pouredGrams > 0 ? (
            <Icon icon={Check} color="success" size={16} />
          ) : (
            <Text variant="caption" color="textMuted" isTabular>
              {lineIndex + 1}
            </Text>
          )}
        </Column>
      }
      trailing={
        <Text color="textMuted" isTabular>
          {isDone && pouredGrams === 0 ? 'Left out' : mass}
        </Text>
      }
      onPress={onSelect && (() => onSelect(lineIndex))}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: SPACING.sm },
  marker: { minWidth: SPACING.lg },
});
