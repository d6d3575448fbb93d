import type { Font } from './document';
import { BOLD_WIDTHS, FIRST_CODE, REGULAR_WIDTHS } from './helvetica-widths';
import { encodeCharacter } from './win-ansi';

const UNITS_PER_EM = 1000;

// Estimates for the platform fonts that HTML printing substitutes where Helvetica has no glyph.
// Greek, Cyrillic, Hebrew and Arabic end at U+06FF. Later scripts, such as Japanese, are wider.
const NARROW_SCRIPT_PATTERN = /[\u0100-\u06ff]/;
const NARROW_SCRIPT_WIDTH = 700;
const WIDE_SCRIPT_WIDTH = 1000;

/** A character with its combining marks and a following hyphen, which stay on one line. */
const CLUSTER_PATTERN = /\P{M}\p{M}*-?|\p{M}+/gu;

/** Returns the width of `text` in points: exact in Helvetica, and an estimate in other scripts. */
export function measureText(text: string, { size, isBold }: Font): number {
  const widths = isBold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  let unitCount = 0;
  for (const character of text.normalize('NFC')) {
    const code = encodeCharacter(character);
    const helveticaWidth = code === undefined ? undefined : widths[code - FIRST_CODE];
    unitCount += helveticaWidth ?? estimateWidth(character);
  }
  return (unitCount * size) / UNITS_PER_EM;
}

function estimateWidth(character: string): number {
  return NARROW_SCRIPT_PATTERN.test(character) ? NARROW_SCRIPT_WIDTH : WIDE_SCRIPT_WIDTH;
}

/** Breaks `text` at its line breaks and spaces, and inside a word only if it exceeds `maxWidth`. */
export function wrapText(text: string, font: Font, maxWidth: number): string[] {
  return text.split(/\r\n|[\r\n]/).flatMap((paragraph) => {
    const words = paragraph.split(/[ \t]+/).filter((word) => word !== '');
    const segments = words.flatMap((word) =>
      fillLines(word.match(CLUSTER_PATTERN) ?? [], '', font, maxWidth),
    );
    return fillLines(segments, ' ', font, maxWidth);
  });
}

function fillLines(segments: string[], separator: string, font: Font, maxWidth: number): string[] {
  const separatorWidth = measureText(separator, font);
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    const segmentWidth = measureText(segment, font);
    if (line !== '' && lineWidth + separatorWidth + segmentWidth <= maxWidth) {
      line += separator + segment;
      lineWidth += separatorWidth + segmentWidth;
    } else {
      if (line !== '') lines.push(line);
      line = segment;
      lineWidth = segmentWidth;
    }
  }
  return [...lines, line];
}
