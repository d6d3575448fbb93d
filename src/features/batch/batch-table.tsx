import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspaceField } from '@/data/workspace/use-query';
import type { Batch } from '@/shared/formulation/batch';
import { findShortages } from '@/shared/formulation/batch-cost';
import type { FormulaHeader } from '@/shared/formulation/records/formula';
import { SPACING } from '@/shared/theme/tokens';
import { CardSegment } from '@/shared/ui/card';
import { Column } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { VirtualList } from '@/shared/ui/virtual-list';
import { BatchLineRow } from './batch-line-row';
import { TableRow } from './table-row';
import { useTableLayout } from './use-table-layout';

interface BatchTableProps {
  formula: FormulaHeader;
  batch: Batch;
  /** What scrolls with the table, above and below it. */
  header: ReactNode;
  footer: ReactNode;
}

export function BatchTable({ formula, batch, header, footer }: BatchTableProps): ReactElement {
  const layout = useTableLayout(batch);
  const shortages = findShortages(batch, useWorkspaceField('inventoryByMaterialId'));
  const shortMaterialIds = new Set(shortages.map(({ material }) => material.id));
  return (
    <VirtualList
      data={batch.lines}
      keyExtractor={({ row }) => row.item.id}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <CardSegment isFirst isLast={false}>
            <View style={styles.titles}>
              <TableRow layout={layout} renderCell={({ title }) => <ColumnTitle title={title} />}>
                <ColumnTitle title="Material" />
              </TableRow>
            </View>
          </CardSegment>
        </Column>
      }
      renderItem={({ item: line, index }) => (
        <CardSegment isFirst={false} isLast={index === batch.lines.length - 1}>
          <BatchLineRow
            line={line}
            batch={batch}
            formula={formula}
            layout={layout}
            isShort={line.row.components.some(({ material }) => shortMaterialIds.has(material.id))}
          />
        </CardSegment>
      )}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

function ColumnTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="sectionLabel" color="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { letterSpacing: 0.2 },
  footer: { paddingTop: SPACING.md },
});
