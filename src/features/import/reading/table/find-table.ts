import Papa from 'papaparse';
import { unescapeCell } from '@/shared/format/spreadsheet-text';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import { RefusalError } from '@/shared/refusal-error';
import { isTotalLabel } from '../labels';
import { parseNumber } from '../parse-number';
import { splitQuantity, UNIT_SOURCE } from '../units';
import { findColumnRole } from './column-roles';

export interface Table {
  /** The rows above the header. */
  titleRows: string[][];
  /** Empty when the table has no header row. */
  headers: string[];
  rows: string[][];
}

/** Columns that are aligned with spaces. */
const SPACES = '  ';
const DELIMITERS = ['\t', ';', ',', '|', SPACES];
const HEADER_SEARCH_LENGTH = 8000;
const MAX_NUMBER_CELL_LENGTH = 30;
/** A unit or a currency, optionally bracketed or per something: "(g)", "%", "€/kg". */
const UNIT_CELL_PATTERN = new RegExp(
  `^[([]?(?:(?:[€$£]|[a-z]{1,3})/)?(?:${UNIT_SOURCE}|[€$£])[)\\]]?$`,
  'i',
);

function cleanCell(cell: string, delimiter: string): string {
  const text = delimiter === '|' ? cell.replace(/\*\*|`/g, '') : cell;
  return unescapeCell(text.replace(/\u00a0/g, ' ').trim());
}

/** Papa Parse takes a cell for quoted only when the quotation mark directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(?<=^|${delimiter}) *((?:"[^"]*")+)`, 'gm'), '$1');
}

function splitRows(text: string, delimiter: string): { rows: string[][]; hasOpenQuote: boolean } {
  // Only spreadsheets quote their cells; in typed text a quotation mark is just a character.
  const isTyped = delimiter === '|' || delimiter === SPACES;
  const { data, errors } = isTyped
    ? { data: splitTypedRows(text, delimiter), errors: [] }
    : Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
        delimiter,
        newline: '\n',
      });
  const rows = data
    .map((cells) => cells.map((cell) => cleanCell(cell, delimiter)))
    .filter((cells) => cells.some((cell) => !/^[-=:+_ ]*$/.test(cell)));
  return { rows, hasOpenQuote: errors.some(({ type }) => type === 'Quotes') };
}

function splitTypedRows(text: string, delimiter: string): string[][] {
  return text.split('\n').map((line) =>
    delimiter === SPACES
      ? line.trim().split(/ {2,}/)
      : line
          .trim()
          .replace(/^\||\|$/g, '')
          .split(/(?<!\\)\|/)
          .map((cell) => cell.replace(/\\\|/g, '|')),
  );
}

export function isNumberCell(cell: string): boolean {
  if (cell.length > MAX_NUMBER_CELL_LENGTH) return false;
  return parseNumber(splitQuantity(cell).text, '.') !== undefined;
}

/** Returns how many headers are recognized, or 0 when `cells` is not a header row. */
function scoreHeaderRow(cells: string[]): number {
  const roles = cells.map(findColumnRole).filter((role) => role !== 'ignored');
  if (roles.length === 0 || cells.some((cell) => isNumberCell(cell) && !/^\d$/.test(cell)))
    return 0;
  const isHeader = new Set(roles).size >= 2 || (roles[0] === 'name' && cells.length > 1);
  return isHeader ? roles.length : 0;
}

function findHeader(text: string, delimiter: string): { index: number; score: number } {
  const { rows } = splitRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
  const scores = rows.map(scoreHeaderRow);
  const score = Math.max(0, ...scores);
  // A title row such as "Name, Green cologne" scores 1, so the first fuller header outranks it.
  const index = scores.findIndex((rowScore) => rowScore >= Math.min(score, 2));
  const isSingleCell = score === 1 && (rows[index] ?? []).filter(Boolean).length < 2;
  return { index, score: isSingleCell ? 0 : score };
}

/** Typed lines under a header, and space-aligned rows with a blank cell, are read line by line. */
function areTypedLines(rows: string[][], headers: string[], delimiter: string): boolean {
  const dataRows = rows
    .slice(0, SIZE_LIMITS.rowsPerFormula)
    .filter((cells) => /\d/.test(cells.join()) && !isTotalLabel(cells[0] ?? ''));
  if (delimiter === SPACES) return dataRows.some((cells) => cells.length !== headers.length);
  const typedRows = dataRows.filter(
    // The comma of "Hedione 0,5" is no delimiter.
    (cells) =>
      cells.length === 1 || (delimiter === ',' && /^[^,]+ \d{1,3},\d+$/.test(cells.join())),
  );
  return typedRows.length > Math.max(1, dataRows.length / 2);
}

/** Finds the delimiter and header row at which the most headers are recognized. */
export function findHeadedTable(text: string): Table | undefined {
  const [best] = DELIMITERS.map((delimiter) => ({
    delimiter,
    ...findHeader(text, delimiter),
  })).sort((first, second) => second.score - first.score);
  if (!best || best.score === 0) return undefined;
  const { rows, hasOpenQuote } = splitRows(text, best.delimiter);
  const headers = rows[best.index] ?? [];
  const bodyRows = rows.slice(best.index + 1);
  if (areTypedLines(bodyRows, headers, best.delimiter)) return undefined;
  if (hasOpenQuote) {
    throw new RefusalError(
      'A cell has a quotation mark (") that is never closed, so the rows after it run together. Remove it, or save the sheet as CSV again.',
    );
  }
  return mergeUnitsRow({ titleRows: rows.slice(0, best.index), headers, rows: bodyRows });
}

/** A row of units under the header, such as "%" and "(g)", is part of the header. */
function mergeUnitsRow(table: Table): Table {
  const [firstRow = [], ...rows] = table.rows;
  const unitCells = firstRow.filter(Boolean);
  if (unitCells.length === 0 || !unitCells.every((cell) => UNIT_CELL_PATTERN.test(cell)))
    return table;
  const headers = table.headers.map((header, index) => `${header} ${firstRow[index] ?? ''}`.trim());
  return { ...table, headers, rows };
}

/** Returns the rows of a spreadsheet without a header: most have several cells, one a number. */
export function findHeaderlessRows(text: string): string[][] | undefined {
  // In "Hedione 0,5" the comma is no delimiter; in "Hedione,0.5" it is.
  const delimiters = DELIMITERS.filter(
    (delimiter) => delimiter !== ',' || /[^\d\s],["\d,]/.test(text),
  );
  return delimiters
    .map((delimiter) => splitRows(text, delimiter))
    .find(({ rows, hasOpenQuote }) => {
      const dataRows = rows.filter((cells) => cells.length > 1 && cells.some(isNumberCell));
      return !hasOpenQuote && dataRows.length > rows.length / 2;
    })?.rows;
}
