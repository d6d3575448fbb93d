import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useRef, type ReactElement } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** A press otherwise ends typing, so that no field keeps a draft of a value that it changes. */
  keepsKeyboard?: boolean;
  /** For a control that stays in place, and whose second press would act on the next record. */
  ignoresDoubleTap?: boolean;
}

/** The base of every control: a role, and pressed and disabled states. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  keepsKeyboard,
  ignoresDoubleTap,
  ...props
}: TouchableProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const lastPressTimeRef = useRef(-Infinity);

  function isDoubleTap({ timeStamp }: GestureResponderEvent): boolean {
    if (timeStamp - lastPressTimeRef.current < DOUBLE_TAP_TIMEOUT_MS) return true;
    lastPressTimeRef.current = timeStamp;
    return false;
  }

  function handlePress(event: GestureResponderEvent): void {
    // A route takes touches until its transition ends, so a double tap would navigate twice.
    if (navigation?.isFocused() === false) return;
    if (ignoresDoubleTap && isDoubleTap(event)) return;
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
