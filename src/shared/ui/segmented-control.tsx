import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second, smaller line. */
  detail?: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.touchArea,
              options.length <= MAX_EQUAL_SEGMENT_COUNT && styles.equalWidth,
            ]}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors.selectedSurface }]}
            >
              <Text
                variant={isSelected ? 'secondaryStrong' : 'secondaryMedium'}
                color={color}
                align="center"
              >
                {option.label}
              </Text>
              {option.detail !== undefined && (
                <Text variant="caption" color={color} align="center">
                  {option.detail}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;
/** With more segments, each takes the width of its label and they wrap under large text. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

const styles = StyleSheet.create({
  equalWidth: { flexBasis: 0 },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: INSET,
    borderRadius: RADIUS.control,
  },
  touchArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control - INSET,
  },
});
