import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '@/shared/theme/colors';
import { useColors } from '@/shared/theme/use-colors';
import { Icon } from '@/shared/ui/icon';

const DIAMETER = 50;
const STROKE_WIDTH = 5;
const RING_RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  icon: LucideIcon;
}

/** Decorative: the text beside it carries the meaning. */
export function ProgressRing({ fraction, color, icon }: ProgressRingProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.root}>
      <View style={styles.ring}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceVariant} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Icon icon={icon} color={color} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
