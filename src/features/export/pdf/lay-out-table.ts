import type { Shape } from '@modules/pdf-writer/document';
import { sumBy } from '@/shared/formulation/arithmetic';
import {
  CONTENT_WIDTH,
  drawDot,
  drawLines,
  drawRectangle,
  drawRule,
  MARGIN,
  TEXT_STYLES,
  wrapPhrase,
  type TextStyle,
} from './page-style';
import type { Band } from './paginate';
import type { SheetColumn, SheetRow, SheetTable } from './sheet-model';

const GUTTER_WIDTH = 16;
const LABEL_X = MARGIN + GUTTER_WIDTH;
const COLUMN_GAP = 8;
const CELL_PADDING = 4;
const ROW_PADDING = 1.5;
const GROUP_SPACING = 4;

export function layOutTable({ labelTitle, columns, rows }: SheetTable): Band[] {
  const header = layOutHeader(labelTitle, columns);
  const rowBands = rows.map((row, index) => ({
    ...layOutRow(row, columns),
    repeatedHeader: header,
    // A page neither ends with a group's name nor starts with a total.
    keepsWithNext: row.kind === 'group' || [row, rows[index + 1]].some(isTotal),
  }));
  return [header, ...rowBands];
}

function isTotal(row: SheetRow | undefined): boolean {
  return row?.kind === 'total';
}

function layOutHeader(labelTitle: string, columns: SheetColumn[]): Band {
  const titles = columns.map(({ title }) => ({
    text: title.toUpperCase(),
    style: TEXT_STYLES.label,
  }));
  return {
    height: 23,
    keepsWithNext: true,
    shapes: [
      ...drawLines([labelTitle.toUpperCase()], TEXT_STYLES.label, LABEL_X, 8),
      ...drawCells(titles, columns, 8),
      drawRule('text', 22, 0.75),
    ],
  };
}

function layOutRow(row: SheetRow, columns: SheetColumn[]): Band {
  const top = row.kind === 'group' ? GROUP_SPACING : ROW_PADDING;
  const color = row.tone === 'danger' ? 'danger' : 'text';
  const strongStyle: TextStyle = { ...TEXT_STYLES.subheading, color };
  const isStrong = row.kind !== 'item' || row.tone === 'danger';
  const labelStyle = isStrong ? strongStyle : TEXT_STYLES.paragraph;
  const noteStyle: TextStyle = { ...TEXT_STYLES.footnote, color: row.tone ?? 'textMuted' };
  const strongCellStyle: TextStyle = { ...TEXT_STYLES.cell, isBold: true, color };
  const cells = row.cells.map(({ text, isEmphasized }) => ({
    text,
    style: isStrong || isEmphasized ? strongCellStyle : TEXT_STYLES.cell,
  }));

  const rowWidth = CONTENT_WIDTH - GUTTER_WIDTH;
  const labelWidth = rowWidth - sumBy(columns, ({ width }) => width) - COLUMN_GAP;
  const labelLines = wrapPhrase(row.label, labelStyle, labelWidth);
  const noteLines = row.note ? wrapPhrase(row.note, noteStyle, rowWidth) : [];
  const noteTop = top + labelLines.length * labelStyle.lineHeight;
  const height = noteTop + noteLines.length * noteStyle.lineHeight + ROW_PADDING;
  return {
    height,
    shapes: [
      ...(isTotal(row) ? [drawRectangle('background', [MARGIN, 0, CONTENT_WIDTH, height])] : []),
      ...drawMarker(row, top),
      ...drawLines(labelLines, labelStyle, LABEL_X, top),
      ...drawCells(cells, columns, top),
      ...drawLines(noteLines, noteStyle, LABEL_X, noteTop),
      drawRule('border', height - 0.5),
    ],
  };
}

function drawMarker({ marker }: SheetRow, top: number): Shape[] {
  if (!marker) return [];
  if (marker !== 'tickBox') return [drawDot(marker, MARGIN + 2, top + 3.5)];
  const outline = { radius: 1.5, strokeWidth: 0.6 };
  return [drawRectangle('textMuted', [MARGIN + 1, top + 2.5, 8, 8], outline)];
}

function drawCells(
  cells: { text: string; style: TextStyle }[],
  columns: SheetColumn[],
  top: number,
): Shape[] {
  return columns.flatMap(({ width, isRightAligned }, index) => {
    const cell = cells[index];
    if (!cell) return [];
    const left = MARGIN + CONTENT_WIDTH - sumBy(columns.slice(index), (later) => later.width);
    const x = isRightAligned ? left + width - CELL_PADDING : left;
    return drawLines([cell.text], { ...cell.style, isRightAligned }, x, top);
  });
}
