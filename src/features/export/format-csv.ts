import Papa from 'papaparse';
import { assertWithinLimit } from '@/data/workspace/assert-within-limit';
import { escapeCell } from '@/shared/format/spreadsheet-text';

export type CsvCell = string | number | undefined;

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Refuses a table that is too large to import again. */
export function formatCsv(rows: CsvCell[][]): string {
  const escapedRows = rows.map((cells) =>
    cells.map((cell) => (typeof cell === 'string' ? escapeCell(cell) : cell)),
  );
  const csv = `${BYTE_ORDER_MARK}${Papa.unparse(escapedRows)}\r\n`;
  assertWithinLimit('importFileBytes', new TextEncoder().encode(csv).length);
  return csv;
}
