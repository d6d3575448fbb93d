import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { useColors } from '../theme/use-colors';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export function StackNavigator(): ReactElement {
  const colors = useColors();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // iOS 26 otherwise swipes back from anywhere, which takes the touch from sliders and charts.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
        ...(route.name.startsWith('sheets/') && SHEET_OPTIONS),
      })}
    />
  );
}
