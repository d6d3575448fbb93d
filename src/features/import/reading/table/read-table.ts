import { isTotalLabel } from '../labels';
import type { RawImport } from '../raw-import';
import { assignColumns } from './assign-columns';
import type { ColumnRole } from './column-roles';
import type { Table } from './find-table';
import { hasExtraCells, readCells } from './read-cells';
import { readFormulaTable } from './read-formula-table';
import { isExportedMaterial } from './read-table-row';

/** A table with an amount column holds formulas; any other is a list of materials. */
export function readTable(table: Table, chosenRoles?: ColumnRole[]): RawImport {
  const assignment = assignColumns(table, chosenRoles);
  const { columns } = assignment;
  // Mouillette's own files have a "Row type" column and always use the point.
  const isOwnExport = columns.some(({ role }) => role === 'rowType');
  const hasOnlyPoints =
    isOwnExport && !table.rows.some((row) => row.some((cell) => /^\d+,\d+$/.test(cell)));
  const common = { ...assignment, decimalSeparator: hasOnlyPoints ? ('.' as const) : undefined };
  if (columns.some(({ role }) => role === 'amount')) {
    return { ...common, formulas: readFormulaTable(table, columns), materials: [] };
  }
  const headerText = table.headers.join();
  const materials = table.rows
    .filter((row) => row.join() !== headerText)
    .map((row, index) => ({
      key: String(index),
      cells: readCells(row, columns),
      hasExtraCells: hasExtraCells(row, columns),
    }))
    .filter(({ cells }) => isExportedMaterial(cells) || !isTotalLabel(cells.name ?? ''));
  return { ...common, formulas: [], materials };
}
