import { useWindowDimensions } from 'react-native';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { sumBy } from '@/shared/formulation/arithmetic';
import { canMeasureInDrops, type Batch, type BatchLine } from '@/shared/formulation/batch';
import { SPACING } from '@/shared/theme/tokens';
import { useFormatter } from '@/shared/use-formatter';

// In points, at the default text size.
const DIGIT_WIDTH = 9.4;
const MIN_COLUMN_WIDTH = 48;
const MIN_NAME_WIDTH = 110;

export interface TableColumn {
  title: string;
  width: number;
  /** The unit that Settings puts first. */
  isEmphasized: boolean;
  formatCell(line: BatchLine): string;
}

export interface TableLayout {
  columns: TableColumn[];
  /** The figures leave no room for the name, and go below it. */
  isStacked: boolean;
}

/** Sizes each column of figures to its longest cell. */
export function useTableLayout({ lines }: Batch): TableLayout {
  const { formatAmount, formatGrams, formatDrops } = useFormatter();
  const { unitsFirst } = useWorkspaceField('settings');
  const { width, fontScale } = useWindowDimensions();

  function createColumn(title: string, formatCell: TableColumn['formatCell']): TableColumn {
    const textWidth = Math.max(...lines.map((line) => formatCell(line).length)) * DIGIT_WIDTH;
    const isEmphasized = title.toLowerCase() === unitsFirst;
    return {
      title,
      width: Math.max(MIN_COLUMN_WIDTH, textWidth) * Math.min(fontScale, 2),
      isEmphasized,
      formatCell,
    };
  }

  const unitColumns = [
    createColumn('Grams', ({ grams }) => formatGrams(grams)),
    createColumn('Drops', ({ row, drops }) => (canMeasureInDrops(row) ? formatDrops(drops) : '–')),
  ];
  const columns = [
    createColumn('Share', ({ row }) => `${formatAmount(row.share)}%`),
    ...(unitsFirst === 'grams' ? unitColumns : unitColumns.reverse()),
  ];
  const nameWidth = width - 4 * SPACING.lg - sumBy(columns, (column) => column.width + SPACING.sm);
  return { columns, isStacked: nameWidth < MIN_NAME_WIDTH * fontScale };
}
