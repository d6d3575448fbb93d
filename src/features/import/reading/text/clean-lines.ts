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

/** A spreadsheet of one column quotes the lines that hold a comma. */
const QUOTED_LINE_PATTERN = /^"([^"]*)"[,;]*$/;
/** Markdown emphasis and BBCode tags. */
const MARKUP_PATTERN = /\*\*|__|`|\[\/?(?:[biu*]|list|code|quote|size|color)(?:=[^\]]*)?\]/gi;
/** "*Rose*" or "_Rose_". Group 2 is the text. */
const ITALIC_PATTERN = /(?<!\S)([*_])(\p{L}[^*_]*)\1(?![\p{L}\d_])/gu;
/** Dashes, bullets, arrows, shapes, dingbats, Word's Symbol-font bullets, emoji and check boxes. */
const BULLET_PATTERN =
  /^(?:[-–—*•‣⁃∙·>+\u2190-\u21ff\u25a0-\u27bf\uf0a7\uf0b7\s]|\p{Extended_Pictographic}|\ufe0f|\[[ x]\])+/u;
/** "(1)", "1)", "#1", "1." or "a)". */
const NUMBERING_PATTERN = /^(?:\(\d{1,3}\)|\d{1,3}\)|#\d{1,3}(?=\s)|\d{1,3}\.(?![\d.])|[a-z]\))\s*/;
/** An integer that starts a line which has another number. */
const LEADING_INTEGER_PATTERN = /^(\d{1,3})[\s\-–—:;|]+(?=\D.*\d|\d.*\s\d)/;
/** The hyphen of "Rose -40", "Rose-40 g" and "Rose-40", but not that of "C-12". */
const HYPHEN_BEFORE_AMOUNT_PATTERN = new RegExp(
  String.raw`(?<=\s)-(?=\d)|(?<=[^\d\s])-(?=${NUMBER_SOURCE} ?(?:${UNIT_SOURCE})(?![a-z]))|(?<=[a-z]{3})-(?=${NUMBER_SOURCE}$)`,
  'gi',
);

/** Any space but a tab, and but the thin spaces that may group thousands. */
const SPACES_PATTERN = /[^\S\t\u2009\u202f]+/g;
const NON_GROUPING_THIN_SPACE_PATTERN = /(?<!\d)[\u2009\u202f]|[\u2009\u202f](?!\d)/g;
/** Dot leaders, arrows, a spaced minus sign or a spaced slash between a name and its amount. */
const LEADER_PATTERN = /(?:[._…] ?){2,}|…|-{2,}>?|[-=]>| − |(?<=\D) \/ (?=\d)/g;
const PERCENT_WORD_PATTERN = /(?<=\d) ?per ?cent\b/gi;
const RANGE_DASH_PATTERN = /(?<=\d)[–—](?=\d)/g;
const COMMA_AFTER_NAME_PATTERN = /(?<=\D),(?=\d)/g;

function cleanText(sourceText: string): string {
  return sourceText
    .replace(QUOTED_LINE_PATTERN, '$1')
    .replace(MARKUP_PATTERN, '')
    .replace(ITALIC_PATTERN, '$2')
    .replace(/^#+(?!\d)/, '')
    .replace(BULLET_PATTERN, '')
    .replace(NUMBERING_PATTERN, '')
    .replace(SPACES_PATTERN, ' ')
    .replace(NON_GROUPING_THIN_SPACE_PATTERN, ' ')
    .replace(LEADER_PATTERN, ' : ')
    .replace(PERCENT_WORD_PATTERN, '%')
    .replace(RANGE_DASH_PATTERN, '-')
    .replace(COMMA_AFTER_NAME_PATTERN, ', ')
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
