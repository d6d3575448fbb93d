import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLOR_NAMES = {
  primary: { text: 'onPrimary', surface: 'primary' },
  secondary: { text: 'text', surface: 'surfaceVariant' },
  danger: { text: 'danger', surface: 'surfaceVariant' },
  /** On a tinted banner. */
  raised: { text: 'text', surface: 'surface' },
} satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type ButtonVariant = keyof typeof VARIANT_COLOR_NAMES;

interface ButtonProps {
  label: string;
  /** When `label` alone does not say what the button acts on. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress(): void;
}

interface FilledButtonProps extends ButtonProps {
  variant?: ButtonVariant;
  isFlexible?: boolean;
  ignoresDoubleTap?: boolean;
}

export function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'primary',
  isDisabled,
  isFlexible,
  ignoresDoubleTap,
  onPress,
}: FilledButtonProps): ReactElement {
  const colors = useColors();
  const { text, surface } = VARIANT_COLOR_NAMES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      ignoresDoubleTap={ignoresDoubleTap}
      onPress={onPress}
      style={[styles.button, isFlexible && styles.flexible, { backgroundColor: colors[surface] }]}
    >
      {icon && <Icon icon={icon} color={text} size={18} />}
      <Text variant="bodyStrong" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A small action inside a card or banner, without a fill. */
export function TextButton({
  label,
  accessibilityLabel,
  icon,
  color = 'text',
  isDisabled,
  onPress,
}: ButtonProps & { color?: ColorName }): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.textButton}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
