import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/shared/ui/layout';

/** Chips that wrap. Their touch areas already space the lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row isWrapping style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { rowGap: 0 } });
