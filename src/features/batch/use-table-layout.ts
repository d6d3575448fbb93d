import { useWindowDimensions } from 'react-native';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { sumBy } from '@/shared/formulation/arithmetic';
import { canMeasureInDrops, type Batch, type BatchLine } from '@/shared/formulation/batch';
import { SPACING } from '@/shared/theme/tokens';
import { useFormatter } from '@/shared/use-formatter';

// In points, at the default text size.
const DIGIT_WIDTH = 9.4;
const MUTED_DIGIT_WIDTH = 8.4;
const MIN_COLUMN_WIDTH = 46;
const MIN_NAME_WIDTH = 120;

export interface TableColumn {
  title: string;
  width: number;
  /** The unit that Settings puts first. */
  isEmphasized: boolean;
  formatCell(line: BatchLine): string;
}

export interface TableLayout {
  columns: TableColumn[];
  /** The columns that do not fit, which each row shows among its details. */
  overflowColumns: TableColumn[];
  /** The figures leave no room for the name, and go below it. */
  isStacked: boolean;
}

/** Sizes each column of figures to its longest cell. */
export function useTableLayout({ lines }: Batch): TableLayout {
  const { formatAmount, formatGrams, formatDrops } = useFormatter();
  const { unitsFirst } = useWorkspaceField('settings');
  const { width, fontScale } = useWindowDimensions();

  function createColumn(title: string, formatCell: TableColumn['formatCell']): TableColumn {
    const isEmphasized = title.toLowerCase() === unitsFirst;
    const digitCount = Math.max(...lines.map((line) => formatCell(line).length));
    const textWidth = digitCount * (isEmphasized ? DIGIT_WIDTH : MUTED_DIGIT_WIDTH);
    return {
      title,
      width: Math.max(MIN_COLUMN_WIDTH, textWidth) * Math.min(fontScale, 2),
      isEmphasized,
      formatCell,
    };
  }

  function leavesRoomForName(columns: TableColumn[]): boolean {
    const figuresWidth = sumBy(columns, (column) => column.width + SPACING.md);
    return width - 4 * SPACING.lg - figuresWidth >= MIN_NAME_WIDTH * fontScale;
  }

  const unitColumns = [
    createColumn('Grams', ({ grams }) => formatGrams(grams)),
    createColumn('Drops', ({ row, drops }) => (canMeasureInDrops(row) ? formatDrops(drops) : '–')),
  ];
  if (unitsFirst === 'drops') unitColumns.reverse();
  const shareColumn = createColumn('Share', ({ row }) => `${formatAmount(row.share)}%`);
  const allColumns = [shareColumn, ...unitColumns];
  if (leavesRoomForName(allColumns)) {
    return { columns: allColumns, overflowColumns: [], isStacked: false };
  }
  return {
    columns: unitColumns,
    overflowColumns: [shareColumn],
    isStacked: !leavesRoomForName(unitColumns),
  };
}
