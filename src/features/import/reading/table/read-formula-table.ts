import type { PartsBasis, Tier } from '@/shared/formulation/vocabulary';
import { findTier, isPlaceholder, isSectionLabel, isSubtotalLabel, isTotalLabel } from '../labels';
import { parseSmallNumber } from '../parse-number';
import type { RawFormula, RawMaterial, RawQuantity, RawRow, TableColumn } from '../raw-import';
import { findUnit, splitQuantity, type Unit } from '../units';
import { isNumberCell, type Table } from './find-table';
import { hasExtraCells, readCells, truncateCell } from './read-cells';
import { isExportedMaterial, readTableRow } from './read-table-row';
import { splitBlocks } from './split-blocks';

type Cells = RawMaterial['cells'];

/** What is the same for every row that is read with one amount column. */
interface AmountColumn {
  index: number;
  header: string;
  unit?: Unit;
  /** Each of several amount columns is a version. */
  isVersion: boolean;
  hasFractionDilutions: boolean;
}

type Content =
  | { kind: 'total'; total?: RawQuantity }
  | { kind: 'heading'; tier?: Tier }
  | { kind: 'row'; row: RawRow }
  | { kind: 'skipped' };

function readPartsBasis(header: string): PartsBasis | undefined {
  if (/\bvol/i.test(header)) return 'volume';
  return /weight/i.test(header) ? 'weight' : undefined;
}

/** A spreadsheet stores 10% as 0.1, so a column of such values can be read two ways. */
function hasFractionDilutions(rows: string[][], columns: TableColumn[]): boolean {
  const index = columns.findIndex(
    ({ role, header }) => role === 'dilution' && !header.includes('%'),
  );
  const cells = [...new Set(rows.map((row) => row[index] ?? ''))].filter(isNumberCell);
  const values = cells.map((cell) => parseSmallNumber(cell) ?? Infinity);
  return values.every((value) => value <= 1) && values.some((value) => value < 1);
}

/** A total or a tier heading may be in the name's column or, without a name, in any other. */
function findLabel(row: string[], cells: Cells): string {
  if (isExportedMaterial(cells)) return '';
  const groupCells = [cells.formula, cells.version];
  const label =
    cells.name ?? row.find((cell) => cell && (!groupCells.includes(cell) || isTotalLabel(cell)));
  return truncateCell(label).replace(/\([^()]*\)/, '');
}

function classifyRow(
  row: string[],
  columns: TableColumn[],
  amountColumn: AmountColumn,
  { key, isLastRow }: { key: string; isLastRow: boolean },
): Content {
  const cells = readCells(row, columns);
  const amountCell = truncateCell(row[amountColumn.index]);
  const unit = cells.unit === undefined ? amountColumn.unit : findUnit(cells.unit);
  const amount = isPlaceholder(amountCell) ? undefined : splitQuantity(amountCell, unit);
  const label = findLabel(row, cells);

  const isUnlabelledTotal = isLastRow && !cells.name && isNumberCell(label);
  if (isTotalLabel(label) || isUnlabelledTotal) return { kind: 'total', total: amount };
  if (!amount && (findTier(label) || isSectionLabel(label)))
    return { kind: 'heading', tier: findTier(label) };
  const isInOtherVersionsOnly = amountColumn.isVersion && !amount && cells.amount !== undefined;
  const isBlank = label === '' && !cells.name && !amount;
  if (isSubtotalLabel(label) || isInOtherVersionsOnly || isBlank) return { kind: 'skipped' };

  const sourceText = [cells.name ?? label, cells.dilution, amountCell].filter(Boolean).join(' ');
  const rawRow = readTableRow(cells, { key, sourceText, amount });
  if (hasExtraCells(row, columns)) {
    rawRow.sourceText = row.filter(Boolean).join(', ');
    rawRow.fault = 'has more cells than the header';
  } else if (amountColumn.hasFractionDilutions && isNumberCell(cells.dilution ?? '')) {
    rawRow.fault = 'has a dilution that could be a fraction or a percentage';
  } else if (!unit && !isPlaceholder(cells.unit ?? '')) {
    rawRow.fault = `has the unknown unit ${cells.unit}`;
  }
  return { kind: 'row', row: rawRow };
}

function readAmountColumn(
  table: Table,
  columns: TableColumn[],
  amountColumn: AmountColumn,
): RawFormula[] {
  const nameIndex = columns.findIndex(({ role }) => role === 'formula');
  const versionIndex = columns.findIndex(({ role }) => role === 'version');
  const partsBasis = readPartsBasis(amountColumn.header);
  const defaultVersion = amountColumn.isVersion ? amountColumn.header : undefined;
  const formulasByKey = new Map<string, RawFormula>();

  for (const [blockIndex, { title, rows }] of splitBlocks(table).entries()) {
    let { name } = title;
    let version = defaultVersion;
    let tier: Tier | undefined;
    for (const [rowIndex, row] of rows.entries()) {
      const key = `${amountColumn.index}.${blockIndex}.${rowIndex}`;
      const isLastRow = rowIndex === rows.length - 1;
      const content = classifyRow(row, columns, amountColumn, { key, isLastRow });
      // A blank formula or version cell continues the one above it.
      if (content.kind !== 'total') {
        const nextName = row[nameIndex] || name;
        version = row[versionIndex] || (nextName === name ? version : defaultVersion);
        name = nextName;
      }
      const formulaKey = `${blockIndex}\n${name}\n${version}`;
      let formula = formulasByKey.get(formulaKey);
      if (!formula) {
        formula = { name, version, partsBasis, notes: title.notes, rows: [] };
        formulasByKey.set(formulaKey, formula);
        tier = undefined;
      }
      if (content.kind === 'total') formula.total = content.total;
      if (content.kind === 'heading') tier = content.tier;
      if (content.kind === 'row') {
        content.row.tier ??= tier;
        formula.rows.push(content.row);
      }
    }
  }
  return [...formulasByKey.values()].filter(({ rows }) => rows.length > 0);
}

export function readFormulaTable(table: Table, columns: TableColumn[]): RawFormula[] {
  const shared = {
    isVersion: columns.filter(({ role }) => role === 'amount').length > 1,
    hasFractionDilutions: hasFractionDilutions(table.rows, columns),
  };
  return columns.flatMap(({ role, header }, index) =>
    role === 'amount'
      ? readAmountColumn(table, columns, { ...shared, index, header, unit: findUnit(header) })
      : [],
  );
}
