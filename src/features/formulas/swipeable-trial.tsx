import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getFormulaHref } from '@/shared/routes';
import { SPACING } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SwipeableTrialProps {
  formulaId: string;
  style: StyleProp<ViewStyle>;
  onDelete(formulaId: string): void;
  children: ReactNode;
}

/** A tap opens the trial. A swipe asks to delete it and springs back, so a recycled cell keeps no state. */
export function SwipeableTrial({
  formulaId,
  style,
  onDelete,
  children,
}: SwipeableTrialProps): ReactElement {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onDelete(formulaId);
  }

  function handlePress(): void {
    if (!isSwipingRef.current) router.push(getFormulaHref(formulaId));
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <DeleteHint />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <Touchable
        onPress={handlePress}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(formulaId)}
        style={style}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

function DeleteHint(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.hint, { backgroundColor: colors.dangerSurface }]}>
      <Icon icon={Trash} color="danger" />
      <Text variant="secondaryStrong" color="danger">
        Delete
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
  },
});
