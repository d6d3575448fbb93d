import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { CardSegment } from '@/shared/ui/card';
import { TierDot } from '@/shared/ui/color-dot';
import { EmptyState } from '@/shared/ui/empty-state';
import { SectionHeader } from '@/shared/ui/section';
import { VirtualList } from '@/shared/ui/virtual-list';
import { useOpenComposition } from '../composition-context';
import { ComponentRow } from './component-row';
import { FormulaRow } from './formula-row';
import type { ListEntry } from './list-entries';
import { RowSummary } from './row-summary';
import { ListChangeContext, SlidingCell } from './sliding-cell';
import { useListChange } from './use-list-change';
import { useListEntries } from './use-list-entries';
import { useRowFocus } from './use-row-focus';

interface RowListProps {
  header: ReactElement;
  footer: ReactElement;
}

export function RowList({ header, footer }: RowListProps): ReactElement {
  const composition = useOpenComposition();
  const formulaId = composition.formula.id;
  const isEmpty = composition.rows.length === 0;
  const [listRef, rowFocus] = useRowFocus();
  const [openItemIds, setOpenItemIds] = useState<string[]>([]);
  const entries = useListEntries(composition, openItemIds);
  const listChange = useListChange(
    formulaId,
    entries.map(({ key }) => key),
  );

  function toggleAccord(itemId: string): void {
    setOpenItemIds((ids) =>
      ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId],
    );
  }

  function renderEntry({ item: entry, index }: { item: ListEntry; index: number }): ReactElement {
    switch (entry.type) {
      case 'overview':
        return (
          <>
            {header}
            <RowSummary
              formulaId={formulaId}
              entries={entries}
              onShowEntry={(index) => listRef.current?.scrollToIndex({ index, viewPosition: 0.5 })}
            />
          </>
        );
      case 'section':
        return (
          <View style={[styles.section, index === 1 && styles.firstSection]}>
            <SectionHeader title={entry.title} leading={<TierDot tier={entry.tier} />} />
          </View>
        );
      case 'row':
        return <FormulaRow entry={entry} rowFocus={rowFocus} onToggleAccord={toggleAccord} />;
      case 'component':
        return (
          <CardSegment isFirst={false} isLast={entry.isLast}>
            <ComponentRow component={entry.component} />
          </CardSegment>
        );
    }
  }

  return (
    <ListChangeContext value={listChange}>
      <VirtualList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        CellRendererComponent={SlidingCell}
        keyboardDismissMode="interactive"
        ListFooterComponent={
          <>
            {isEmpty && (
              <EmptyState
                title="No materials yet"
                message="Add several at once, then type their parts one after another."
              />
            )}
            {footer}
          </>
        }
      />
    </ListChangeContext>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.sm },
  firstSection: { paddingTop: 0 },
});
