import type { PartsBasis, Tier } from '@/shared/formulation/vocabulary';
import { findTier, isPlaceholder, isSectionLabel, isSubtotalLabel, isTotalLabel } from '../labels';
import { parseSmallNumber } from '../parse-number';
import type { RawFormula, RawMaterial, RawRow, TableColumn } from '../raw-import';
import { findUnit, splitQuantity } from '../units';
import { findColumnRole } from './column-roles';
import { isNumberCell, type Table } from './find-table';
import { hasExtraCells, readCells, shortenCell } from './read-cells';
import { isExportedMaterial, readTableRow } from './read-table-row';

type Title = Pick<RawFormula, 'name' | 'notes'>;

/** The summary that Perfumers Vault writes above its header, and Excel's delimiter hint. */
const GENERATED_ROW_PATTERN = /^(?:ingredients: \d+|sep=.?)$/i;

function readTitle(titleRows: string[][]): Title {
  const rows = titleRows
    .map((cells) => cells.filter(Boolean))
    .filter(([firstCell = '']) => !GENERATED_ROW_PATTERN.test(firstCell));
  const labelledRow = rows.find(([label = '']) =>
    ['name', 'formula'].includes(findColumnRole(label)),
  );
  const titleRow = labelledRow?.[1] ? labelledRow : rows[0];
  const [name = '', ...otherCells] =
    titleRow?.slice(titleRow === labelledRow && titleRow[1] ? 1 : 0) ?? [];
  const otherRows = [otherCells, ...rows.filter((cells) => cells !== titleRow)];
  return {
    name: name.replace(/^#+ |^(?:formula|name|title): /i, ''),
    notes: otherRows.map((cells) => cells.join(' ')),
  };
}

/** Splits a sheet in which each formula repeats the header, under its own title. */
function splitBlocks({ titleRows, headers, rows }: Table): { title: Title; rows: string[][] }[] {
  const headerText = headers.join().toLowerCase();
  let block = { title: readTitle(titleRows), rows: [] as string[][] };
  const blocks = [block];
  for (const row of rows) {
    if (row.length !== headers.length || row.join().toLowerCase() !== headerText) {
      block.rows.push(row);
      continue;
    }
    const previousCells = block.rows.at(-1)?.filter(Boolean) ?? [];
    const [titleText = ''] = previousCells;
    if (previousCells.length !== 1 || findTier(titleText) || isTotalLabel(titleText)) continue;
    block.rows.pop();
    block = { title: readTitle([previousCells]), rows: [] };
    blocks.push(block);
  }
  return blocks;
}

function readPartsBasis(header: string): PartsBasis | undefined {
  if (/\bvol/i.test(header)) return 'volume';
  return /weight/i.test(header) ? 'weight' : undefined;
}

/** A spreadsheet stores 10% as 0.1, so a column of such values can be read two ways. */
function hasFractionDilutions(rows: string[][], columns: TableColumn[]): boolean {
  const index = columns.findIndex(
    ({ role, header }) => role === 'dilution' && !header.includes('%'),
  );
  const cells = rows.map((row) => row[index] ?? '').filter(isNumberCell);
  const values = cells.map((cell) => parseSmallNumber(cell) ?? Infinity);
  return values.every((value) => value <= 1) && values.some((value) => value < 1);
}

function findLabel(row: string[], cells: RawMaterial['cells']): string {
  if (isExportedMaterial(cells)) return '';
  const label =
    cells.name ?? row.find((cell) => cell && cell !== cells.formula && cell !== cells.version);
  return shortenCell(label).replace(/\([^()]*\)/, '');
}

/** Reads the formulas whose amounts are in the column at `amountIndex`. */
function readAmountColumn(table: Table, columns: TableColumn[], amountIndex: number): RawFormula[] {
  const amountHeader = columns[amountIndex]?.header ?? '';
  const isOneOfSeveral = columns.filter(({ role }) => role === 'amount').length > 1;
  const unit = findUnit(amountHeader);
  const partsBasis = readPartsBasis(amountHeader);
  const areDilutionsAmbiguous = hasFractionDilutions(table.rows, columns);
  const formulasByKey = new Map<string, RawFormula>();

  for (const [blockIndex, { title, rows }] of splitBlocks(table).entries()) {
    let name = title.name;
    let version = isOneOfSeveral ? amountHeader : undefined;
    let tier: Tier | undefined;
    for (const [rowIndex, row] of rows.entries()) {
      const cells = readCells(row, columns);
      // A blank formula or version cell continues the one above it.
      const isLabelRow = !cells.name && isTotalLabel(cells.formula ?? cells.version ?? '');
      if (!isLabelRow) {
        if (cells.formula && cells.formula !== name && !isOneOfSeveral) version = undefined;
        name = cells.formula ?? name;
        version = cells.version ?? version;
      }
      const formulaKey = JSON.stringify([blockIndex, name, version]);
      const formula = formulasByKey.get(formulaKey) ?? {
        name,
        version,
        partsBasis,
        notes: [...title.notes],
        rows: [],
      };
      if (!formulasByKey.has(formulaKey)) tier = undefined;
      formulasByKey.set(formulaKey, formula);

      const amountCell = shortenCell(row[amountIndex]);
      const amount = isPlaceholder(amountCell)
        ? undefined
        : splitQuantity(amountCell, findUnit(cells.unit ?? '') ?? unit);
      const label = findLabel(row, cells);
      const isUnlabelledTotal = label === amountCell && !cells.name && rowIndex === rows.length - 1;
      if (isLabelRow || isTotalLabel(label) || isUnlabelledTotal) {
        formula.total = amount;
        continue;
      }
      if (!amount && (findTier(label) || isSectionLabel(label))) {
        tier = findTier(label);
        continue;
      }
      // A version leaves out the materials whose cell is blank, but some version must use each.
      const isUnused =
        isOneOfSeveral && columns.some(({ role }, index) => role === 'amount' && row[index]);
      const hasNoRowContent = label === '' && !cells.name && !amount;
      if (isSubtotalLabel(label) || hasNoRowContent || (!amount && isUnused)) continue;

      const rawRow: RawRow = {
        ...readTableRow(cells),
        key: `${amountIndex}.${blockIndex}.${rowIndex}`,
        sourceText: [cells.name ?? label, cells.dilution, amountCell].filter(Boolean).join(' '),
        amount,
      };
      rawRow.tier ??= tier;
      if (hasExtraCells(row, columns)) {
        rawRow.sourceText = row.filter(Boolean).join(', ');
        rawRow.fault = 'has more cells than the header';
      } else if (areDilutionsAmbiguous && cells.dilution) {
        rawRow.fault = 'has a dilution that could be a fraction or a percentage';
      }
      formula.rows.push(rawRow);
    }
  }
  return [...formulasByKey.values()].filter(({ rows }) => rows.length > 0);
}

/** Several amount columns are versions of one formula. */
export function readFormulaTable(table: Table, columns: TableColumn[]): RawFormula[] {
  return columns.flatMap(({ role }, index) =>
    role === 'amount' ? readAmountColumn(table, columns, index) : [],
  );
}
