import { createContext, useContext, useState, type ReactElement, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, SPACING } from '@/shared/theme/tokens';
import type { ListChange } from './use-list-change';

export const ListChangeContext = createContext<ListChange | undefined>(undefined);

const SLIDE_IN = {
  animationName: { from: { opacity: 0, transform: [{ translateX: SPACING.xxl }] } },
  animationDuration: ANIMATION_DURATION_MS,
};

interface SlidingCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** A FlashList cell. During a list change, a new entry slides in and the others slide to their offsets. */
export function SlidingCell({ index, style, ...props }: SlidingCellProps): ReactElement {
  const change = useContext(ListChangeContext);
  const [indexBeforeChange, setIndexBeforeChange] = useState(index);
  if (!change && index !== indexBeforeChange) setIndexBeforeChange(index);

  const key = change?.keys[index];
  const isNew = key !== undefined && !change?.previousKeys.includes(key);
  // A cell that was recycled for another entry must not travel from its old offset.
  const hasSameEntry = key !== undefined && key === change?.previousKeys[indexBeforeChange];
  return (
    <Animated.View
      style={[
        style,
        // Always set: on a phone, Reanimated knows the previous `top` only while a transition is.
        { transitionProperty: 'top', transitionDuration: hasSameEntry ? ANIMATION_DURATION_MS : 0 },
        isNew && SLIDE_IN,
      ]}
      {...props}
    />
  );
}
