/** The characters of codes 0x80 to 0x9F; a space marks an unassigned code. The rest is Latin-1. */
const EXTENSION_CHARACTERS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';
const EXTENSION_START_CODE = 0x80;

const NO_BREAK_SPACE_CODE = 0xa0;
/** The digit grouping separator of French and other locales. */
const NARROW_NO_BREAK_SPACE = '\u202f';

/** The soft hyphen, U+00AD, is left out because PDF readers draw it as a visible hyphen. */
const LATIN_1_PATTERN = /^[\x20-\x7e\xa0-\xac\xae-\xff]$/;

/** Returns the WinAnsiEncoding code of `character`, or `undefined` if it has none. */
export function encodeCharacter(character: string): number | undefined {
  if (LATIN_1_PATTERN.test(character)) return character.charCodeAt(0);
  if (character === NARROW_NO_BREAK_SPACE) return NO_BREAK_SPACE_CODE;
  const index = EXTENSION_CHARACTERS.indexOf(character);
  return index === -1 ? undefined : EXTENSION_START_CODE + index;
}

/** Composes accents first, because the encoding has no combining marks. */
export function encodeWinAnsi(text: string): (number | undefined)[] {
  return [...text.normalize('NFC')].map(encodeCharacter);
}
