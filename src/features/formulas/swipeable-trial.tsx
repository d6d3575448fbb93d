import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getFormulaHref } from '@/shared/routes';
import { ANIMATION_DURATION_MS, SPACING } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 72;
const MAX_DISTANCE = 120;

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
  const [isSwiping, setIsSwiping] = useState(false);
  const distance = useSharedValue(0);
  const offset = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) =>
      distance.set(Math.min(MAX_DISTANCE, Math.max(0, -translationX))),
    )
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && -translationX >= DELETE_DISTANCE) scheduleOnRN(onDelete, formulaId);
      distance.set(
        withTiming(0, { duration: ANIMATION_DURATION_MS }, () => scheduleOnRN(setIsSwiping, false)),
      );
    });

  function openTrial(): void {
    if (!isSwiping) router.push(getFormulaHref(formulaId));
  }

  return (
    <View>
      {isSwiping && <DeleteHint />}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.surface }, offset]}>
          <Touchable
            onPress={openTrial}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onDelete(formulaId)}
            style={style}
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function DeleteHint(): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.hint, { backgroundColor: colors.dangerSurface }]}
    >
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
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingRight: SPACING.xl,
  },
});
