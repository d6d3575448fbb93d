import { RefusalError } from '@/shared/refusal-error';
import { parseNumber } from './parse-number';
import type { RawImport } from './raw-import';
import { readExportedText } from './read-exported-text';
import { readVaultJson } from './read-vault-json';
import { findColumnRole, type ColumnRole } from './table/column-roles';
import { findHeadedTable, findHeaderlessRows } from './table/find-table';
import { readTable } from './table/read-table';
import { cleanLines } from './text/clean-lines';
import { readText } from './text/read-text';

const MAX_LISTED_NAME_WORD_COUNT = 6;

/** Removes invisible marks and Markdown code fences, and unifies line ends and full-width digits. */
function normalizeText(text: string): string {
  return text
    .replace(/[\u200b\u200e\u200f\ufeff\x1a]/g, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/^```\w*$/gm, '')
    .replace(/[０-９．％：]/g, (character) => character.normalize('NFKC'));
}

/** Chooses the reader by the content, since file names and types are unreliable. */
export function readRawImport(sourceText: string, chosenRoles?: ColumnRole[]): RawImport {
  const text = normalizeText(sourceText);
  const exportedImport = readExportedText(text);
  if (exportedImport) return exportedImport;
  if (/^(?:\[\s*)?\{/.test(text.trimStart())) return readVaultJson(text);

  const table = findHeadedTable(text);
  if (table) return readTable(table, chosenRoles);

  const rows = findHeaderlessRows(text);
  if (rows && hasSeveralNumberColumns(rows)) {
    return readTable({ titleRows: [], headers: [], rows }, chosenRoles);
  }
  const formulas = readText(rows ? rows.map((cells) => cells.join('\t')).join('\n') : text);
  if (formulas.some((formula) => formula.rows.some((row) => row.amount))) {
    return { formulas, materials: [] };
  }
  return readNameList(text, chosenRoles);
}

/** Only the user knows which of several bare numbers is the amount. Row numbers do not count. */
function hasSeveralNumberColumns(rows: string[][]): boolean {
  const isBareNumber = (cell: string): boolean => parseNumber(cell, '.') !== undefined;
  const dataRows = rows.filter((cells) => cells.filter(isBareNumber).length > 1);
  const isNumbered = dataRows.every(([cell = ''], index) => parseFloat(cell) === index + 1);
  const ambiguousRows = dataRows.filter(
    (cells) => cells.slice(isNumbered ? 1 : 0).filter(isBareNumber).length > 1,
  );
  return ambiguousRows.length >= rows.length / 2;
}

function readNameList(text: string, chosenRoles?: ColumnRole[]): RawImport {
  const lines = cleanLines(text);
  const isProse = lines.some(
    ({ sourceText }) =>
      sourceText.split(' ').length > MAX_LISTED_NAME_WORD_COUNT || /[!?]$/.test(sourceText),
  );
  if (lines.length < 2 || isProse) {
    throw new RefusalError(
      'No amounts were found. Put one material on each line with its amount, such as “Hedione 40”.',
    );
  }
  const rows = lines.map((line) => [line.text]);
  const headers = findColumnRole(lines[0]?.text ?? '') === 'name' ? (rows.shift() ?? []) : [];
  return readTable({ titleRows: [], headers, rows }, chosenRoles);
}
