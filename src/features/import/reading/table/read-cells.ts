import type { RawMaterial, TableColumn } from '../raw-import';

const MAX_CELL_LENGTH = 300;
const FREE_TEXT_ROLES = ['notes', 'aliases', 'descriptors'];

/** No name or number is this long, so the cell stays invalid, and no pattern runs on megabytes. */
export function truncateCell(cell = ''): string {
  return cell.slice(0, MAX_CELL_LENGTH);
}

/** Returns the row's non-empty cells by role. Several notes columns are joined. */
export function readCells(row: string[], columns: TableColumn[]): RawMaterial['cells'] {
  const cells: RawMaterial['cells'] = {};
  for (const [index, { role }] of columns.entries()) {
    const cell = FREE_TEXT_ROLES.includes(role) ? row[index] : truncateCell(row[index]);
    if (!cell) continue;
    cells[role] = role === 'notes' && cells.notes ? `${cells.notes}\n${cell}` : cell;
  }
  return cells;
}

/** An unquoted delimiter inside a cell shifts the cells after it beyond the last column. */
export function hasExtraCells(row: string[], columns: TableColumn[]): boolean {
  return row.slice(columns.length).some(Boolean);
}
