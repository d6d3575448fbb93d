import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { addBreakOpportunities } from '../format/add-break-opportunities';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { goBack } from './go-back';
import { Column, Row } from './layout';
import { Text } from './text';
import { ToastHost } from './toast-host';
import { Touchable } from './touchable';

const DISMISS_DISTANCE = 80;
/** Longer than the navigator takes to fade the route out. */
const DISMISS_TIMEOUT_MS = 500;
/** How far the panel rises while the navigator fades the route in. */
const ENTRY_DISTANCE = 64;
const SETTLE_TIMING = { duration: ANIMATION_DURATION_MS };

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The root of a route under `sheets/`. A tap outside or a drag down on its title closes it. */
export function Sheet({
  title,
  subtitle,
  leading,
  trailing,
  footer,
  children,
}: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_DISTANCE);
  useEffect(() => offsetY.set(withTiming(0, SETTLE_TIMING)), [offsetY]);
  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE;
      if (isDismissed) scheduleOnRN(goBack);
      // A discard guard can keep the sheet open, so it settles in either case.
      offsetY.set(withDelay(isDismissed ? DISMISS_TIMEOUT_MS : 0, withTiming(0, SETTLE_TIMING)));
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const panelStyle = {
    backgroundColor: colors.background,
    paddingBottom: insets.bottom + SPACING.sm,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.root, { backgroundColor: colors.backdrop }]}
    >
      <Touchable
        aria-label="Close"
        onPress={goBack}
        style={[styles.backdrop, { minHeight: insets.top + SPACING.xl }]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={goBack}
        style={[styles.panel, panelStyle, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Row gap="md">
              {leading}
              <Column isFlexible>
                <Text role="heading" variant="cardTitle">
                  {addBreakOpportunities(title)}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="secondary" color="textMuted">
                    {subtitle}
                  </Text>
                )}
              </Column>
              {trailing}
            </Row>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <ToastHost />
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: RADIUS.pill },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
