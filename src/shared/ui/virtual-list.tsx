import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { ScreenScrollView } from './screen';

/** In points beyond the viewport. A keystroke renders every mounted row, so few are kept. */
const DRAW_DISTANCE = 120;
/** Until then only the visible items are mounted, so that a screen's first paint is early. */
const DRAW_DISTANCE_DELAY_MS = 200;
/** The default fills the first screen two items at a time, with a layout pass for each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 5 };
const KEEP_SCROLL_OFFSET = { disabled: true };

/** A recycled list with the screen's margins, for `<Screen isScrollable={false}>`. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timeout = setTimeout(() => setDrawDistance(DRAW_DISTANCE), DRAW_DISTANCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <FlashList
      drawDistance={drawDistance}
      overrideProps={FIRST_DRAW}
      renderScrollComponent={ScreenScrollView}
      contentContainerStyle={styles.content}
      // The default anchors the first visible item, which hides an item inserted above it.
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      // Ends typing before the focused field can be scrolled away and recycled.
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
