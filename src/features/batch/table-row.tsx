import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/shared/ui/layout';
import type { TableColumn, TableLayout } from './use-table-layout';

interface TableRowProps {
  layout: TableLayout;
  /** The first column. */
  children: ReactNode;
  accessibilityLabel?: string;
  renderCell(column: TableColumn): ReactNode;
}

/** Aligns one line of the table, its titles included, to the layout's columns. */
export function TableRow({
  layout: { columns, isStacked },
  children,
  accessibilityLabel,
  renderCell,
}: TableRowProps): ReactElement {
  return (
    <Row
      accessible
      role="group"
      aria-label={accessibilityLabel}
      gap="sm"
      isWrapping={isStacked}
      style={styles.row}
    >
      <Row style={isStacked ? styles.fullWidth : styles.flexible}>{children}</Row>
      <Row gap="sm" isWrapping={isStacked} isFlexible={isStacked} justify="flex-end">
        {columns.map((column) => (
          <Column key={column.title} align="flex-end" style={{ minWidth: column.width }}>
            {renderCell(column)}
          </Column>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 2 },
  fullWidth: { width: '100%' },
  flexible: { flex: 1 },
});
