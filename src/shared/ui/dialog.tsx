import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Button, type ButtonVariant } from './button';
import { Column } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  actions?: { label: string; variant?: ButtonVariant; onPress(): void }[];
  closeLabel?: string;
  /** Without it the dialog has no close button and ignores the back button. */
  onClose?(): void;
  children?: ReactNode;
}

/** Open while it is rendered and its route is focused. */
export function Dialog({
  title,
  message,
  actions = [],
  closeLabel = 'Cancel',
  onClose,
  children,
}: DialogProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  const panelStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    marginTop: insets.top + SPACING.lg,
    marginBottom: insets.bottom + SPACING.lg,
  };
  return (
    <Overlay label={title} onRequestClose={() => onClose?.()}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View style={[styles.panel, panelStyle]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap="sm">
              <Text role="heading" variant="cardTitle">
                {title}
              </Text>
              {message !== undefined && <Text color="textMuted">{message}</Text>}
            </Column>
            {children}
          </ScrollView>
          {(onClose || actions.length > 0) && (
            <Column gap="sm" style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              {onClose && <Button label={closeLabel} variant="secondary" onPress={onClose} />}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: {
    width: '88%',
    maxWidth: 380,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.lg, padding: PADDING },
  actions: { padding: PADDING, paddingTop: SPACING.sm },
});
