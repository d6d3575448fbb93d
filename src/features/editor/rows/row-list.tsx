import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Composition } from '@/shared/formulation/composition';
import { SPACING } from '@/shared/theme/tokens';
import { CardSegment } from '@/shared/ui/card';
import { TierDot } from '@/shared/ui/color-dot';
import { EmptyState } from '@/shared/ui/empty-state';
import { SectionHeader } from '@/shared/ui/section';
import { VirtualList } from '@/shared/ui/virtual-list';
import { ComponentRow } from './component-row';
import { FormulaRow } from './formula-row';
import { createListEntries, type ListEntry } from './list-entries';
import { RowSummary } from './row-summary';
import { ListChangeContext, SlidingCell } from './sliding-cell';
import { useListChange } from './use-list-change';
import { useRowFocus } from './use-row-focus';

interface RowListProps {
  composition: Composition;
  header: ReactElement;
  footer: ReactElement;
}

export function RowList({ composition, header, footer }: RowListProps): ReactElement {
  const [listRef, rowFocus] = useRowFocus();
  const [openItemIds, setOpenItemIds] = useState<string[]>([]);
  const entries = createListEntries(composition, openItemIds);
  const listChange = useListChange(
    composition.formula.id,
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
              formulaId={composition.formula.id}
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
            {composition.rows.length === 0 && (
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
