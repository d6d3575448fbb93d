import { A4_PAGE_SIZE, type PdfDocument, type Shape } from '@modules/pdf-writer/document';
import { wrapText } from '@modules/pdf-writer/measure-text';
import { layOutMasthead } from './lay-out-masthead';
import { layOutTable } from './lay-out-table';
import {
  CONTENT_WIDTH,
  drawLines,
  MARGIN,
  TEXT_STYLES,
  wrapPhrase,
  type TextStyle,
} from './page-style';
import { paginateBands, type Band } from './paginate';
import type { FormulaSheet, SheetText } from './sheet-model';

const CONTENT_BOTTOM = A4_PAGE_SIZE.height - 56;
const FOOTER_TOP = CONTENT_BOTTOM + 10;
const FOOTER_NAME_WIDTH = CONTENT_WIDTH - 170;

const SPACE_ABOVE = { heading: 14, subheading: 3, paragraph: 1, footnote: 4 };

export function layOutSheet(sheet: FormulaSheet): PdfDocument {
  const blockBands = sheet.blocks.flatMap((block) =>
    block.kind === 'table' ? layOutTable(block) : layOutText(block),
  );
  const pages = paginateBands([...layOutMasthead(sheet), ...blockBands], MARGIN, CONTENT_BOTTOM);
  return {
    title: sheet.title,
    pageSize: A4_PAGE_SIZE,
    pages: pages.map((shapes, index) => [...shapes, ...drawFooter(sheet, index + 1, pages.length)]),
  };
}

/** Each line is a band, so a long text continues on the next page, but never by a single line. */
function layOutText({ kind, text }: SheetText): Band[] {
  const style = TEXT_STYLES[kind];
  return wrapText(text, style, CONTENT_WIDTH).map((line, index, lines) => {
    const top = index === 0 ? SPACE_ABOVE[kind] : 0;
    const isSplitAllowed = index === lines.length - 1 || (index > 0 && index < lines.length - 2);
    return {
      height: top + style.lineHeight,
      shapes: drawLines([line], style, MARGIN, top),
      keepsWithNext: kind === 'heading' || kind === 'subheading' || !isSplitAllowed,
    };
  });
}

/** A page that is separated from the first still names its formula and repeats the warning. */
function drawFooter(sheet: FormulaSheet, pageNumber: number, pageCount: number): Shape[] {
  const { footnote } = TEXT_STYLES;
  const rightStyle: TextStyle = { ...footnote, isRightAligned: true };
  const warningStyle: TextStyle = { ...rightStyle, isBold: true, color: 'danger' };
  const nameLines = [...wrapPhrase(sheet.title, footnote, FOOTER_NAME_WIDTH), sheet.subtitle];
  const right = MARGIN + CONTENT_WIDTH;
  return [
    ...drawLines(nameLines, footnote, MARGIN, FOOTER_TOP),
    ...drawLines([sheet.warning?.title ?? ''], warningStyle, right, FOOTER_TOP),
    ...drawLines(
      [`Mouillette · Page ${pageNumber} of ${pageCount}`],
      rightStyle,
      right,
      FOOTER_TOP + footnote.lineHeight,
    ),
  ];
}
