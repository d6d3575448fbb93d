import type { RawQuantity } from './raw-import';

/** `factor` converts to the `base` unit. Units with different bases are mixed units. */
export const UNITS = {
  g: { base: 'g', factor: 1, source: 'gramm?(?:e?s|e|i|os)?|grs?|gms?|g' },
  mg: { base: 'g', factor: 0.001, source: 'milligram(?:me)?s?|mgs?' },
  kg: { base: 'g', factor: 1000, source: 'kilo(?:gram(?:me)?)?s?|kgs?' },
  oz: { base: 'g', factor: 28.349523125, source: 'ounces?|oz' },
  mL: { base: 'mL', factor: 1, source: 'millilit(?:re|er)s?|mls?|cc' },
  µL: { base: 'mL', factor: 0.001, source: '[µμu]l' },
  drops: { base: 'drops', factor: 1, source: 'drops?|drps?|gtts?|gouttes?|gotas?|tropfen' },
  parts: { base: 'parts', factor: 1, source: 'parts?(?: per (?:thousand|1000))?|pts?|ppt|‰|teile' },
  '%': { base: '%', factor: 1, source: '%|per ?cent' },
} as const;
export type Unit = keyof typeof UNITS;

const UNIT_NAMES = Object.keys(UNITS) as Unit[];
export const UNIT_SOURCE = UNIT_NAMES.map((unit) => UNITS[unit].source).join('|');

const UNIT_PATTERNS = UNIT_NAMES.map((unit) => ({
  unit,
  pattern: new RegExp(`(?<![a-z])(?:${UNITS[unit].source})(?![a-z])`, 'i'),
}));
const QUANTITY_PATTERN = new RegExp(`^(.*\\d[.,]?) ?(${UNIT_SOURCE})\\.?$`, 'i');

/** Finds a unit that stands as a word in `text`, as in the header "Weight (g)". */
export function findUnit(text: string): Unit | undefined {
  return UNIT_PATTERNS.find(({ pattern }) => pattern.test(text))?.unit;
}

/** Splits a cell such as "0,25 g". Text in any other form is returned whole, with `defaultUnit`. */
export function splitQuantity(cell: string, defaultUnit?: Unit): RawQuantity {
  const text = cell.replace(/\s+/g, ' ');
  const [, numberText, unitText] = QUANTITY_PATTERN.exec(text) ?? [];
  if (!numberText || !unitText) return { text, unit: defaultUnit };
  return { text: numberText, unit: findUnit(unitText) };
}
