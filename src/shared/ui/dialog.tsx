import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Button, type ButtonVariant } from './button';
import { Column } from './layout';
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

/** Open while it is rendered. */
export function Dialog({
  title,
  message,
  actions = [],
  closeLabel = 'Cancel',
  onClose,
  children,
}: DialogProps): ReactElement {
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View
          style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.border }]}
        >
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
    </Modal>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.lg, padding: PADDING },
  actions: { paddingHorizontal: PADDING, paddingBottom: PADDING },
});
