import { NUMBER_SOURCE } from '../parse-number';
import { UNIT_SOURCE } from '../units';

export interface Line {
  /** One-based, in the source. */
  lineNumber: number;
  sourceText: string;
  /** Without markup, bullet or numbering. */
  text: string;
  isMarkdownHeading: boolean;
  precedesBlankLine: boolean;
}

/** A longer line is prose. The limit also bounds the time that the patterns take. */
export const MAX_LINE_LENGTH = 300;

const MARKUP_PATTERN = /\*\*|__|`|\[\/?(?:[biu*]|list|code|quote|size|color)(?:=[^\]]*)?\]/gi;
const BULLET_PATTERN =
  /^(?:[-–—*•·●○◦▪■□▸►➤✓✔>+\uf0b7\s]|\p{Extended_Pictographic}|\ufe0f|\[[ x]\])+/u;
const NUMBERING_PATTERN = /^(?:\(\d{1,3}\)|\d{1,3}\)|#\d{1,3}(?=\s)|\d{1,3}\.(?![\d.])|[a-z]\))\s*/;
const LEADING_INTEGER_PATTERN = /^(\d{1,3})[\s\-–—:;|]+(?=\D.*\d|\d.*\s\d)/;
const HYPHEN_BEFORE_AMOUNT_PATTERN = new RegExp(
  String.raw`(?<=\s)-(?=\d)|(?<=[^\d\s])-(?=${NUMBER_SOURCE} ?(?:${UNIT_SOURCE})(?![a-z]))|(?<=[a-z]{3})-(?=${NUMBER_SOURCE}$)`,
  'gi',
);

function cleanText(sourceText: string): string {
  return sourceText
    .replace(MARKUP_PATTERN, '')
    .replace(/^#+(?!\d)/, '')
    .replace(BULLET_PATTERN, '')
    .replace(NUMBERING_PATTERN, '')
    .replace(/[^\S\t\u2009\u202f]+/g, ' ')
    .replace(/(?<!\d)[\u2009\u202f]|[\u2009\u202f](?!\d)/g, ' ')
    .replace(/(?:[._…] ?){2,}|…|-{2,}>?|[-=]>/g, ' : ')
    .replace(/(?<=\d)[–—](?=\d)/g, '-')
    .replace(/(?<=\D),(?=\d)/g, ', ')
    .replace(/[\s.,;|*]+$/, '')
    .replace(HYPHEN_BEFORE_AMOUNT_PATTERN, ' - ')
    .trim();
}

/** "1 Hedione 400" is numbered only when the next lines go on with 2, 3 and so on. */
function removeBareNumbering(lines: Line[]): Line[] {
  const numbers = lines.flatMap(({ text }) => LEADING_INTEGER_PATTERN.exec(text)?.[1] ?? []);
  const isNumbered =
    numbers.length >= Math.max(2, lines.length / 2) &&
    numbers.every((number, index) => Number(number) === index + 1);
  if (!isNumbered) return lines;
  return lines.map((line) => ({ ...line, text: line.text.replace(LEADING_INTEGER_PATTERN, '') }));
}

/** Returns the lines that hold a letter or a digit. */
export function cleanLines(text: string): Line[] {
  const sourceTexts = text.split('\n').map((sourceText) => sourceText.trim());
  const hasContent = (lineText = ''): boolean => /[\p{L}\d]/u.test(lineText);
  const lines = sourceTexts.flatMap((sourceText, index) =>
    !hasContent(sourceText)
      ? []
      : {
          lineNumber: index + 1,
          sourceText,
          text: sourceText.length > MAX_LINE_LENGTH ? sourceText : cleanText(sourceText),
          isMarkdownHeading: /^#+ /.test(sourceText),
          precedesBlankLine: !hasContent(sourceTexts[index + 1]),
        },
  );
  return removeBareNumbering(lines.filter((line) => hasContent(line.text)));
}
