import { extractNameDilution, findWholeDilution, readDilutionCell } from '../extract-dilution';
import { findTier, isPlaceholder } from '../labels';
import { parseSmallNumber } from '../parse-number';
import type { RawMaterial, RawRow } from '../raw-import';
import { truncateCell } from './read-cells';

type Cells = RawMaterial['cells'];

export function isExportedMaterial(cells: Cells): boolean {
  return cells.rowType === 'Material';
}

/** Reads the name and its dilution, which may be in its own column or in the name. */
export function readNameCells(
  cells: Cells,
): Pick<RawRow, 'name' | 'dilutionText' | 'diluentText' | 'fault'> {
  const nameCell = cells.name ?? '';
  const inName = isExportedMaterial(cells) ? { text: nameCell } : extractNameDilution(nameCell);
  const inColumn = readDilutionCell(cells.dilution ?? '');
  const [namePercent = 100, columnPercent = 100] = [inName, inColumn].map(({ dilutionText }) =>
    dilutionText === undefined ? undefined : (parseSmallNumber(dilutionText) ?? NaN),
  );
  const hasTwoDilutions =
    namePercent !== 100 && columnPercent !== 100 && namePercent !== columnPercent;
  const diluentCell = isPlaceholder(cells.diluent ?? '') ? undefined : cells.diluent;
  return {
    name: inName.text,
    dilutionText:
      columnPercent === 100
        ? (inName.dilutionText ?? inColumn.dilutionText)
        : inColumn.dilutionText,
    diluentText: diluentCell ?? inColumn.diluentText ?? inName.diluentText,
    fault: hasTwoDilutions ? 'has two different dilutions' : undefined,
  };
}

/** Reads a formula's row. `amount` is passed in because a table may have several amount columns. */
export function readTableRow(
  cells: Cells,
  { key, sourceText, amount }: Pick<RawRow, 'key' | 'sourceText' | 'amount'>,
): RawRow {
  const percent =
    findWholeDilution(truncateCell(cells.notes)) ?? readDilutionCell(cells.percent ?? '');
  const { name, dilutionText, diluentText, fault } = readNameCells(cells);
  return {
    key,
    sourceText,
    amount,
    name,
    dilutionText,
    fault,
    diluentText: diluentText ?? percent.diluentText,
    percentText: percent.dilutionText,
    shareText: cells.share?.replace(/\s?%$/, ''),
    tier: cells.tier === undefined ? undefined : findTier(cells.tier),
    casNumber: cells.cas,
    note: isPlaceholder(cells.notes ?? '') ? undefined : cells.notes,
    isMaterial: isExportedMaterial(cells),
  };
}
