import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { FieldError, FieldFrame } from './field-frame';
import { Input, type InputProps } from './input';
import { Column } from './layout';
import { Text } from './text';

interface TextFieldProps extends InputProps {
  error?: string;
  hint?: string;
}

/** A text input under its visible label, with its hint or error below. */
export function TextField({
  error,
  hint,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <Text variant="secondaryMedium" color="textMuted">
        {props.label}
      </Text>
      <FieldFrame isFocused={isFocused} isInvalid={error !== undefined}>
        <Input
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
      </FieldFrame>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingVertical: SPACING.md },
  multiline: { minHeight: 96 },
});
