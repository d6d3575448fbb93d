const ASCII_PATTERN = /^[ -~]*$/;

/** Returns `text` in the form that searches compare: lower case, without accents or ligatures. */
export function foldText(text: string): string {
  // Most names are ASCII, and an import folds each several times.
  if (ASCII_PATTERN.test(text)) return text.toLowerCase().trim();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/ß/g, 'ss')
    .replace(/ø/g, 'o')
    .replace(/’/g, "'")
    .trim();
}
