import { foldText } from '@/shared/format/fold-text';

const MAKER_PATTERN =
  /[([] ?(?:by |ex )?(?:dsm[- ])?(?:firmenich|firm?|givaudan|giv|iff|lmr|symrise|sym|takasago|kao|basf|dsm|robertet|mane|drt|pfw|synarome|bedoukian|biolandes|quest|dragoco|ventos|payan bertrand|albert vieille|zeon|privi)\.? ?[)\]]/g;
const IGNORED_WORD_PATTERN =
  /\b(?:essential oils?|huile essentielle(?: de)?|oils?|e\.? ?o|undiluted|neat|tm)\b/g;

const REPLACEMENTS: [RegExp, string][] = [
  [MAKER_PATTERN, ' '],
  [/\((?:r|tm)\)$/, ' '],
  [IGNORED_WORD_PATTERN, ' '],
  [/\babs\b/g, 'absolute'],
  [/α/g, ' alpha '],
  [/β/g, ' beta '],
  [/γ/g, ' gamma '],
  [/δ/g, ' delta '],
  // Enantiomers differ only by their sign.
  [/\(\+\)/g, ' plus '],
  [/\([-−]\)/g, ' minus '],
];

/** Returns the words that identify a material: no case, accents, ®, maker, "oil" or "EO". */
export function listNameWords(name: string): string[] {
  const foldedName = foldText(name.replace(/[®™©]/g, ' '));
  const words = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldedName,
  ).match(/[\p{L}\p{M}\d]+/gu);
  return words ?? [foldedName];
}

/** Equal for two spellings of one name, such as "Iso-E-Super®" and "iso e super (IFF)". */
export function createNameKey(name: string): string {
  return listNameWords(name).join('');
}
