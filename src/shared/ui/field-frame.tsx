import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Text } from './text';

interface FieldFrameProps extends ViewProps {
  isFocused: boolean;
  isInvalid?: boolean;
}

export function FieldFrame({
  isFocused,
  isInvalid,
  style,
  ...props
}: FieldFrameProps): ReactElement {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.accent : colors.surfaceVariant;
  const borderColor = isInvalid ? colors.danger : validBorderColor;
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.surfaceVariant, borderColor }, style]}
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
});
