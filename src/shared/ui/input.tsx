import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, useColorScheme, type TextInputProps } from 'react-native';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/use-colors';

/** iOS makes the highlight behind selected text translucent; Android paints the colour as given. */
const SELECTION_ALPHA_HEX = Platform.OS === 'android' ? '55' : '';

export type InputHandle = TextInput;

export interface InputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<InputHandle>;
}

/** A themed text input without a frame. */
export function Input({ label, variant = 'body', style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent + SELECTION_ALPHA_HEX}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={useColorScheme() === 'dark' ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        // iOS draws a single line off-centre when it has a line height.
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { minWidth: 0, padding: 0 } });
