import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { TextButton } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { useCurrentToast, useShowToast } from './toast-context';

/** Draws the toast just above its own position. Each route has one, as a native modal covers the root. */
export function ToastHost(): ReactElement | null {
  const colors = useColors();
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { message, tone, action } = toast;
  return (
    <View>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.primary }]}
      >
        {tone === 'danger' && <Icon icon={CircleAlert} color="onPrimary" />}
        <Text role="alert" variant="bodyMedium" color="onPrimary" isFlexible style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="onPrimary"
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  message: { paddingVertical: 14 },
});
