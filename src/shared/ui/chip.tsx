import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Set on a chip that is a choice; leave it out on one that is an action. */
  isSelected?: boolean;
  isDashed?: boolean;
  isFlexible?: boolean;
  ignoresDoubleTap?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel,
  icon,
  iconColor,
  isSelected,
  isDashed,
  isFlexible,
  ignoresDoubleTap,
  onPress,
}: ChipProps): ReactElement {
  const colors = useColors();
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      ignoresDoubleTap={ignoresDoubleTap}
      onPress={onPress}
      style={[styles.touchArea, isFlexible && styles.flexible]}
    >
      <View
        style={[
          styles.chip,
          isDashed ? { borderStyle: 'dashed', borderColor: colors.textMuted } : fill,
          isFlexible && styles.narrowPadding,
        ]}
      >
        {icon && <Icon icon={icon} color={isSelected ? 'onPrimary' : iconColor} size={15} />}
        <Text
          variant="secondaryMedium"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, out to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
  },
  flexible: { flexGrow: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  narrowPadding: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
