import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/use-colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for figures that line up or change in place. */
  isTabular?: boolean;
  /** Takes the free width of its row, and wraps. */
  isFlexible?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isFlexible,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});
