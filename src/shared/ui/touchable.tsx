import type { ReactElement } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** A press otherwise ends typing, so that no field keeps a draft of a value that it changes. */
  keepsKeyboard?: boolean;
}

/** The base of every control: a role, and pressed and disabled states. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  keepsKeyboard,
  ...props
}: TouchableProps): ReactElement {
  function handlePress(): void {
    if (!keepsKeyboard) Keyboard.dismiss();
    onPress();
  }
  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
