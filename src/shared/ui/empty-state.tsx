import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Flacon } from './flacon';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  /** Without an icon, the flacon is drawn. */
  icon?: LucideIcon;
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** An empty, blocked or failed state, centred in the free space. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.root}>
      {icon ? <IconTile emblem={{ icon, color: 'accent' }} size={64} /> : <Flacon />}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children ? (
        <Column gap="md" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 1, paddingVertical: SPACING.xxl },
  text: { width: '100%', maxWidth: 290 },
  actions: { width: '100%', maxWidth: 240 },
});
