import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { Column } from '@/shared/ui/layout';

/** The search field, tabs and chips that stay in place above a list. */
export function ListControls({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.controls}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
