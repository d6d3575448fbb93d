export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** Finds a number inside a line, whichever separators it uses. */
export const NUMBER_SOURCE = String.raw`(?:\d+(?:[.,'’\u2009\u202f]\d+)*|\.\d+)`;

/** Groups: the integer (plain, or grouped in thousands), the fraction and the exponent. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d*))?(e[-+]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d*))?(e[-+]?\d+)?$/i,
};

const INTEGER_PATTERN = /^\d+$/;

function parseStrictly(text: string, separator: DecimalSeparator): number | undefined {
  if (INTEGER_PATTERN.test(text)) return Number(text);
  const [, integer = '', fraction = '', exponent = ''] =
    NUMBER_PATTERNS[separator].exec(text) ?? [];
  if (integer === '' && fraction === '') return undefined;
  return Number(`${integer.replace(/\D/g, '')}.${fraction}${exponent}`);
}

/** `separator` decides only where both readings are valid, as in "1,000". */
export function parseNumber(text: string, separator: DecimalSeparator): number | undefined {
  return parseStrictly(text, separator) ?? parseStrictly(text, separator === '.' ? ',' : '.');
}

/** For a value below 1,000, such as a percentage or a density, whose separator is always decimal. */
export function parseSmallNumber(text: string): number | undefined {
  return parseNumber(text, text.includes(',') ? ',' : '.');
}

export function isAmbiguousNumber(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
}

/** Returns the decimal separators that the texts prove, such as the comma for "0,25". */
export function findProvenSeparators(texts: string[], smallTexts: string[]): DecimalSeparator[] {
  const separatedTexts = texts.filter((text) => /[.,]/.test(text) && !isAmbiguousNumber(text));
  return DECIMAL_SEPARATORS.filter(
    (separator) =>
      separatedTexts.some((text) => parseStrictly(text, separator) !== undefined) ||
      smallTexts.some(
        (text) => text.includes(separator) && parseStrictly(text, separator) !== undefined,
      ),
  );
}
