import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Icon } from './icon';
import { Touchable } from './touchable';

const VARIANT_COLOR_NAMES: Record<
  'plain' | 'muted' | 'tonal' | 'primary',
  { icon: ColorName; surface?: ColorName }
> = {
  plain: { icon: 'text' },
  muted: { icon: 'textMuted' },
  tonal: { icon: 'text', surface: 'surfaceVariant' },
  primary: { icon: 'onPrimary', surface: 'primary' },
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANT_COLOR_NAMES;
  isDisabled?: boolean;
  keepsKeyboard?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  isDisabled,
  keepsKeyboard,
  onPress,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { icon: iconColor, surface } = VARIANT_COLOR_NAMES[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      keepsKeyboard={keepsKeyboard}
      onPress={onPress}
      style={[styles.button, surface && { backgroundColor: colors[surface] }]}
    >
      <Icon icon={icon} color={iconColor} size={variant === 'plain' ? 22 : 20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
