import { DefaultTheme, Stack, ThemeProvider, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { useColors } from '../theme/use-colors';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export function StackNavigator(): ReactElement {
  const colors = useColors();
  // The native stack paints the theme's background behind the screens during a transition.
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // iOS 26 otherwise swipes back from anywhere, which takes the touch from sliders and charts.
          fullScreenGestureEnabled: false,
          ...(route.name.startsWith('sheets/') && SHEET_OPTIONS),
        })}
      />
    </ThemeProvider>
  );
}
