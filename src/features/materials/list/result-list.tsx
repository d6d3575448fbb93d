import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { CardSegment } from '@/shared/ui/card';
import { VirtualList } from '@/shared/ui/virtual-list';

interface ResultListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  items: readonly Item[];
  /** The list returns to its top when this changes. */
  searchKey?: string;
  renderRow(item: Item): ReactElement;
}

/**
 * A virtualized card of rows. Rows hold no state and are keyed by index, so a keystroke updates the
 * mounted rows in place.
 */
export function ResultList<Item>({
  items,
  searchKey,
  renderRow,
  ...props
}: ResultListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);
  return (
    <VirtualList
      ref={listRef}
      data={items}
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      {...props}
    />
  );
}
