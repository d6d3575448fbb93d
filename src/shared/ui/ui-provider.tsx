import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';
import { useAppFonts } from '../theme/use-app-fonts';
import { ColorsContext } from '../theme/use-colors';
import { ToastProvider } from './toast-context';

/** Renders nothing until the fonts are ready; the splash screen is still up. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  if (!useAppFonts()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ColorsContext value={colors}>
          <ToastProvider>{children}</ToastProvider>
        </ColorsContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
