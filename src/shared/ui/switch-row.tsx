import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, RADIUS } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 18;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbOffset = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  const trackColors = {
    backgroundColor: isOn ? colors.primary : colors.surfaceVariant,
    borderColor: isOn ? colors.primary : colors.border,
  };
  const thumbColor = { backgroundColor: isOn ? colors.onPrimary : colors.textMuted };
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={[styles.track, trackColors]}>
            <Animated.View style={[styles.thumb, thumbColor, thumbOffset]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 2, borderWidth: 1, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
