import { hasLetters } from '../extract-dilution';
import { findTier, isPlaceholder, isTotalLabel, normalizeLabel } from '../labels';
import type { TableColumn } from '../raw-import';
import { findSolvent } from '../solvents';
import { findColumnRole, isRepeatableRole, isVersionHeader, type ColumnRole } from './column-roles';
import { isNumberCell, type Table } from './find-table';
import { truncateCell } from './read-cells';

interface Candidate extends TableColumn {
  /** The column's first non-empty cells. */
  values: string[];
}

const SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 200;
const MATERIAL_LIST_ROLES: ColumnRole[] = [
  'stock',
  'price',
  'packSize',
  'supplier',
  'location',
  'density',
  'family',
];

/** Headers of a materials database, whose other number columns are properties and not amounts. */
const CATALOGUE_HEADER_PATTERN =
  /^(?:inci|fema|einecs|flash|molecular|ifra|tenacity|longevity|substantivity)/i;
const ROW_NUMBER_HEADER_PATTERN = /^(?:no|nr|n|id|row|line|pos|year|date|code|ref|sku|lot)\b|^#$/i;
const STOCK_HEADER_PATTERN = /^(?:quantity|qty|amount)\b/i;
const FORMULA_ROLES: ColumnRole[] = ['formula', 'version', 'percent', 'share'];

function isMostly({ values }: Candidate, predicate: (value: string) => unknown): boolean {
  return values.filter(predicate).length > values.length / 2;
}

function isRowNumbering({ header, values }: Candidate): boolean {
  if (ROW_NUMBER_HEADER_PATTERN.test(header)) return true;
  return values.length > 1 && values.every((value, index) => parseFloat(value) === index + 1);
}

function listCandidates({ headers, rows }: Table): Candidate[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = headers.length || Math.max(...sampleRows.map((cells) => cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
    const header = headers[index] ?? '';
    const values = sampleRows
      .map((cells) => truncateCell(cells[index]))
      .filter((cell) => !isPlaceholder(cell));
    return { header, role: findColumnRole(header), exampleText: values[0] ?? '', values };
  });
}

/** Corrects headers that mean different things in different apps, by what their cells hold. */
function applyCellContent(column: Candidate): void {
  const mayHoldTiers = ['ignored', 'notes', 'family'].includes(column.role);
  if (mayHoldTiers && isMostly(column, findTier)) column.role = 'tier';
  // In a Perfumers Vault ingredient list, Strength is "Low", "Medium" or "High".
  const isStrength = normalizeLabel(column.header) === 'strength';
  if (isStrength && isMostly(column, (value) => /^(?:low|medium|high|weak|strong)/i.test(value))) {
    column.role = 'ignored';
  }
  if (
    column.role === 'stock' &&
    isMostly(column, (value) => /^(?:yes|no|true|false|[xyn])$/i.test(value))
  ) {
    column.role = 'ignored';
  }
  if (column.role === 'ignored' && isMostly(column, (value) => /^\d{2,7}-\d\d-\d$/.test(value))) {
    column.role = 'cas';
  }
}

/** Decides the roles that depend on the other columns. */
function applyColumnDependencies(columns: Candidate[]): void {
  const listColumns = (role: ColumnRole): Candidate[] =>
    columns.filter((column) => column.role === role);

  const [firstName, secondName] = listColumns('name');
  if (firstName && secondName && /^(?:name|nom|product)$/.test(normalizeLabel(firstName.header))) {
    if (listColumns('amount').length > 0 && listColumns('formula').length === 0) {
      firstName.role = 'formula';
    }
  }

  const amounts = listColumns('amount');
  const versions = amounts.filter(({ header }) => isVersionHeader(header));
  const mainAmount = amounts.find(({ values }) => values.length > 0) ?? amounts[0];
  for (const column of amounts) {
    const isKept = versions.length > 0 ? versions.includes(column) : column === mainAmount;
    if (!isKept) column.role = 'ignored';
  }

  const isMaterialList = MATERIAL_LIST_ROLES.some((role) => listColumns(role).length > 0);
  for (const column of [...listColumns('percent'), ...listColumns('share')]) {
    const isConcentration = /^conc/i.test(column.header) && column.role === 'percent';
    const hasDilution = listColumns('dilution').length > 0;
    if (listColumns('amount').length === 0) {
      column.role = isConcentration && isMaterialList ? 'dilution' : 'amount';
    } else if (hasDilution) column.role = 'share';
    else if (isConcentration && listColumns('diluent').length > 0) column.role = 'dilution';
  }
}

/** Fills in a missing name or amount column from the cells. Returns true if it did. */
function inferMissingRoles(columns: Candidate[]): boolean {
  const hasRole = (role: ColumnRole): boolean => columns.some((column) => column.role === role);
  const freeColumns = columns.filter(({ role }) => role === 'ignored');
  const textColumns = [...freeColumns, ...columns.filter(({ role }) => role === 'notes')].filter(
    (column) => isMostly(column, (value) => hasLetters(value) && !isNumberCell(value)),
  );
  const nameColumn = hasRole('name') ? undefined : textColumns[0];
  if (nameColumn) nameColumn.role = 'name';
  const isMaterialList =
    MATERIAL_LIST_ROLES.some(hasRole) ||
    columns.some(({ header }) => CATALOGUE_HEADER_PATTERN.test(header));
  if (hasRole('amount') || isMaterialList) return nameColumn !== undefined;

  const numberColumns = freeColumns.filter(
    (column) => isMostly(column, isNumberCell) && !isRowNumbering(column),
  );
  const amountColumn = numberColumns.pop();
  if (amountColumn) amountColumn.role = 'amount';
  if (numberColumns[0] && !hasRole('dilution')) numberColumns[0].role = 'percent';
  const diluentColumn = textColumns.find(
    (column) => column.role === 'ignored' && isMostly(column, findSolvent),
  );
  if (diluentColumn) diluentColumn.role = 'diluent';
  return nameColumn !== undefined || amountColumn !== undefined;
}

/** Beside a supplier and a price, "Quantity" is probably the stock. Returns true if it is taken so. */
function inferStockColumn(columns: Candidate[]): boolean {
  const roles = columns.map(({ role }) => role);
  const amountColumn = columns.find(({ role }) => role === 'amount');
  const isPurchaseList =
    roles.includes('supplier') && roles.includes('price') && !roles.includes('stock');
  const isFormula =
    FORMULA_ROLES.some((role) => roles.includes(role)) ||
    columns.some(({ values }) => isTotalLabel(values.at(-1) ?? ''));
  if (!amountColumn || !STOCK_HEADER_PATTERN.test(amountColumn.header)) return false;
  if (!isPurchaseList || isFormula) return false;
  amountColumn.role = 'stock';
  return true;
}

/** Marks the columns that will not be read, so that the review can name them. */
function ignoreUnusedColumns(columns: Candidate[]): void {
  const isFormulaTable = columns.some(({ role }) => role === 'amount');
  const seenRoles = new Set<ColumnRole>(
    isFormulaTable ? MATERIAL_LIST_ROLES : ['formula', 'version'],
  );
  for (const column of columns) {
    if (seenRoles.has(column.role)) column.role = 'ignored';
    if (!isRepeatableRole(column.role)) seenRoles.add(column.role);
  }
}

interface ColumnAssignment {
  columns: TableColumn[];
  areColumnsInferred: boolean;
}

/** `chosenRoles`, when the user has reassigned a column, holds the role of every column. */
export function assignColumns(table: Table, chosenRoles?: ColumnRole[]): ColumnAssignment {
  const candidates = listCandidates(table);
  candidates.forEach(applyCellContent);
  applyColumnDependencies(candidates);
  const isStockInferred = inferStockColumn(candidates);
  const areColumnsInferred = inferMissingRoles(candidates) || isStockInferred;
  ignoreUnusedColumns(candidates);
  const columns = candidates.map(({ header, exampleText, role }, index) => ({
    header,
    exampleText,
    role: chosenRoles?.[index] ?? role,
  }));
  return { columns, areColumnsInferred: areColumnsInferred && !chosenRoles };
}
