import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatMoney } from '@/data/workspace/use-format-money';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { describeDilution } from '@/shared/format/describe-batch';
import { canMeasureInDrops, type Batch, type BatchLine } from '@/shared/formulation/batch';
import { calculateCost } from '@/shared/formulation/batch-cost';
import type { FormulaHeader } from '@/shared/formulation/records/formula';
import { isTooSmallToWeigh } from '@/shared/formulation/weaker-stock';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';
import { TierDot } from '@/shared/ui/color-dot';
import { Column, Row } from '@/shared/ui/layout';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';
import { TableRow } from './table-row';
import type { TableColumn, TableLayout } from './use-table-layout';
import { WeakerStockOffer } from './weaker-stock-offer';

/** A longer name takes the row's full width. */
const MAX_INLINE_NAME_LENGTH = 32;

interface BatchLineRowProps {
  line: BatchLine;
  batch: Batch;
  formula: FormulaHeader;
  layout: TableLayout;
  isShort: boolean;
}

export function BatchLineRow({ layout, isShort, ...props }: BatchLineRowProps): ReactElement {
  const { line } = props;
  const { name, item } = line.row;
  const details = useLineDetails(line);
  const describeCell = (column: TableColumn): string =>
    `${column.title} ${column.formatCell(line)}`;
  const overflowCells = layout.overflowColumns.map(describeCell);
  const cells = [...overflowCells, ...layout.columns.map(describeCell)];
  const caption = [...details, ...overflowCells].join(' · ');
  return (
    <Column justify="center" style={styles.row}>
      <TableRow
        layout={name.length > MAX_INLINE_NAME_LENGTH ? { ...layout, isStacked: true } : layout}
        accessibilityLabel={[name, ...cells, ...details].join(', ')}
        renderCell={({ isEmphasized, formatCell }) => (
          <Text
            variant={isEmphasized ? 'bodyStrong' : 'secondary'}
            color={isEmphasized ? 'text' : 'textMuted'}
            isTabular
          >
            {formatCell(line)}
          </Text>
        )}
      >
        <TierDot tier={'tier' in item ? item.tier : undefined} />
        <Text variant="bodyMedium" isFlexible style={styles.name}>
          {name}
        </Text>
      </TableRow>
      {(caption !== '' || isShort) && (
        <Row isWrapping style={styles.indent}>
          {caption !== '' && (
            <Text variant="caption" color="textMuted" style={styles.details}>
              {caption}
            </Text>
          )}
          {isShort && <Tag label="Not enough in stock" tone="warning" />}
        </Row>
      )}
      {isTooSmallToWeigh(line.grams) && (
        <Row isWrapping justify="space-between" style={styles.indent}>
          <Tag label="Too small to weigh" tone="warning" />
          <WeakerStockOffer {...props} />
        </Row>
      )}
    </Column>
  );
}

function useLineDetails(line: BatchLine): string[] {
  const format = useFormatter();
  const formatMoney = useFormatMoney();
  const { row } = line;
  const { amount, unpricedMaterials } = calculateCost(
    [line],
    useWorkspaceField('inventoryByMaterialId'),
  );
  const costPrefix = unpricedMaterials.length > 0 ? 'At least ' : '';
  const stateName = row.material?.physicalState === 'paste' ? 'Paste' : 'Solid';
  return [
    row.accord && 'Accord',
    describeDilution(row.item, format),
    canMeasureInDrops(row) ? undefined : `${stateName}, no drops`,
    amount === null ? undefined : `${costPrefix}${formatMoney(amount)}`,
  ].filter((detail) => detail !== undefined);
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, paddingVertical: 10, gap: 2 },
  indent: { paddingLeft: SPACING.lg, rowGap: 0 },
  name: { minWidth: 0 },
  details: { flexShrink: 1 },
});
