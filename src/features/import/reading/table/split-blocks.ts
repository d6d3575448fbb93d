import { findTier, isNoteLine, isTotalLabel } from '../labels';
import type { RawFormula } from '../raw-import';
import { findColumnRole } from './column-roles';
import type { Table } from './find-table';

type Title = Pick<RawFormula, 'name' | 'notes'>;

/** The summary that Perfumers Vault writes above its header, and Excel's delimiter hint. */
const GENERATED_ROW_PATTERN = /^(?:ingredients: \d+|sep=.?)$/i;

/** The title is the value of a "Formula" or "Name" row, or else the first row that is no note. */
function readTitle(titleRows: string[][]): Title {
  const rows = titleRows
    .map((cells) => cells.filter(Boolean).map((cell) => cell.replace(/^#+ /, '')))
    .filter((cells) => !cells.some((cell) => GENERATED_ROW_PATTERN.test(cell)));
  const labelledRow = rows.find(
    ([label = '', value]) => value && ['name', 'formula'].includes(findColumnRole(label)),
  );
  const titleRow = labelledRow ?? rows.find((cells) => !isNoteLine(cells.join(' ')));
  const [name = '', ...otherCells] = titleRow?.slice(labelledRow ? 1 : 0) ?? [];
  const otherRows = [otherCells, ...rows.filter((cells) => cells !== titleRow)];
  return {
    name: name.replace(/^(?:formula|name|title): /i, ''),
    notes: otherRows.map((cells) => cells.join(' ')),
  };
}

/** Splits a sheet in which each formula repeats the header, under its own title. */
export function splitBlocks({
  titleRows,
  headers,
  rows,
}: Table): { title: Title; rows: string[][] }[] {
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
