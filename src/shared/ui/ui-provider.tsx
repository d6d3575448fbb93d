import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppFonts } from '../theme/use-app-fonts';
import { useColors } from '../theme/use-colors';
import { ToastProvider } from './toast-context';

/** Renders nothing until the fonts are ready; the splash screen is still up. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const colors = useColors();
  if (!useAppFonts()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ToastProvider>{children}</ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
