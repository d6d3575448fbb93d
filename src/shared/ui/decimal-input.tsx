import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { FieldFrame } from './field-frame';
import { Input, type InputHandle, type InputProps } from './input';
import { Text } from './text';

export interface DecimalInputProps extends InputProps {
  value: string;
  unit?: string;
  /** In points, at the default text size. */
  width?: number;
  isInvalid?: boolean;
}

const MAX_WIDTH_SCALE = 1.6;

/** A framed decimal keypad field whose text the caller owns. A tap selects all of it. */
export function DecimalInput({
  ref,
  unit,
  width = 116,
  isInvalid,
  onFocus,
  onBlur,
  onChangeText,
  ...props
}: DecimalInputProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<InputHandle>(null);
  useImperativeHandle(ref, () => inputRef.current as InputHandle, []);
  const [isFocused, setIsFocused] = useState(false);
  // Not `selectTextOnFocus`: it loses the selection when the caller swaps the text at focus, and
  // on Android it selects again at the next layout, so that a digit replaces those typed before it.
  const [isAllSelected, setIsAllSelected] = useState(false);
  return (
    <FieldFrame
      isFocused={isFocused}
      isInvalid={isInvalid}
      style={{ width: width * Math.min(fontScale, MAX_WIDTH_SCALE) }}
    >
      <Input
        ref={inputRef}
        variant="bodyStrong"
        keyboardType="decimal-pad"
        returnKeyType="done"
        selection={isAllSelected ? { start: 0, end: props.value.length } : undefined}
        onPressIn={() => setIsAllSelected(false)}
        onFocus={(event) => {
          setIsFocused(true);
          setIsAllSelected(true);
          onFocus?.(event);
        }}
        onChangeText={(text) => {
          setIsAllSelected(false);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setIsAllSelected(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...props}
      />
      {unit !== undefined && <Text color="textMuted">{unit}</Text>}
      {Platform.OS === 'android' && !isFocused && (
        // Android's right-aligned input keeps every drag that starts on it from the scroll view.
        <Pressable
          testID="decimal-input-cover"
          accessible={false}
          focusable={false}
          onPress={() => inputRef.current?.focus()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 3,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});
