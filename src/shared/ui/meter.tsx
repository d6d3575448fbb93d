import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ColorName } from '../theme/colors';
import { ANIMATION_DURATION_MS, RADIUS } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface MeterProps {
  /** From 0 to 1; larger values fill the track. */
  fraction: number;
  color: ColorName;
  height?: number;
  hasTrack?: boolean;
}

/** A decorative bar that eases to its value. The figure beside it carries the meaning. */
export function Meter({ fraction, color, height = 6, hasTrack = true }: MeterProps): ReactElement {
  const colors = useColors();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  const width = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View
      aria-hidden
      style={[styles.rounded, hasTrack && { backgroundColor: colors.surfaceVariant }]}
    >
      <Animated.View style={[styles.rounded, { height, backgroundColor: colors[color] }, width]} />
    </View>
  );
}

const styles = StyleSheet.create({ rounded: { borderRadius: RADIUS.pill } });
