import fc from 'fast-check';
import { readBackup } from '@/data/backup/read-backup';
import { RefusalError } from '@/shared/refusal-error';
import { BACKUP_V1_TEXT } from './read-fixtures';

type Path = string[];

/** Sets the value at each of `paths`. `undefined` removes a field, or makes an element `null`. */
interface Mutation {
  paths: Path[];
  value: unknown;
}

const WRONG_TYPES = [undefined, null, true, '12', 12, [], {}, [[]], [null]];
const TINY_NUMBERS = [0, 5e-324, 1e-320, 1e-300, 1e-30, 1e-7, 1e-6, 0.001, 0.1, 0.5, 1];
const LARGE_NUMBERS = [2, 10, 90, 100, 50_000, 1e6, 1e7, 1e9, 2 ** 53, 1.7e308, -1];
const EXTREME_DATES = ['0000-01-01', '0099-12-31', '1969-12-31', '2027-02-30', '9999-12-31'];
const TIMES = ['T00:00:00+23:59', 'T23:59:59.999999999-23:59'];
const OTHER_IDS = ['missing', '__proto__', 'oil', 'ambre', 'rose-accord', 'fig-3', 'stemone'];
const ODD_TEXTS = ['', ' ', 'constructor', '__proto__', '</script>', '\ud83c', 'x'.repeat(60)];

/** The fixture's values by field, where the elements of a list are one field. */
const entriesByField = new Map<string, { path: Path; value: unknown }[]>();

function indexEntries(value: unknown, path: Path) {
  const field = path.join('.').replace(/\.\d+/g, '[]');
  entriesByField.set(field, [...(entriesByField.get(field) ?? []), { path, value }]);
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) indexEntries(child, [...path, key]);
}
Object.entries(JSON.parse(BACKUP_V1_TEXT)).forEach(([key, value]) => indexEntries(value, [key]));

function listExtremeValues(field: string, values: unknown[]): unknown[] {
  if (values.some((value) => typeof value === 'number')) return [...TINY_NUMBERS, ...LARGE_NUMBERS];
  if (field.endsWith('Date')) return EXTREME_DATES;
  if (field.endsWith('At'))
    return EXTREME_DATES.flatMap((date) => TIMES.map((time) => date + time));
  if (/Id(s\[\])?$/.test(field)) return OTHER_IDS;
  return values.some((value) => typeof value === 'string') ? ODD_TEXTS : [[]];
}

/** Sets one, some or all values of a field to a wrong type, an extreme, or another record's value. */
export const generateMutation: fc.Arbitrary<Mutation> = fc.noBias(
  fc.constantFrom(...entriesByField).chain(([field, entries]) => {
    const paths = entries.map(({ path }) => path);
    const values = entries.map(({ value }) => value);
    return fc.record({
      paths: fc.oneof(
        fc.subarray(paths, { minLength: 1, maxLength: 1 }),
        fc.subarray(paths, { minLength: 1 }),
        fc.constant(paths),
      ),
      value: fc.oneof(
        { weight: 1, arbitrary: fc.constantFrom(...WRONG_TYPES) },
        { weight: 1, arbitrary: fc.constantFrom(...values) },
        { weight: 4, arbitrary: fc.constantFrom(...listExtremeValues(field, values)) },
      ),
    });
  }),
);

export function applyMutation(text: string, { paths, value }: Mutation) {
  const content = JSON.parse(text);
  for (const path of paths) {
    const parent = path.slice(0, -1).reduce((node, key) => node?.[key], content);
    if (typeof parent === 'object' && parent !== null) parent[path.at(-1)] = value;
  }
  return JSON.stringify(content);
}

/** Returns `undefined` for a refusal. Any other error is a fault, and is thrown. */
export function readUnlessRefused(text: string) {
  try {
    return readBackup(text);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    expect(error.message).not.toMatch(/undefined|NaN|\[object/);
    return undefined;
  }
}

/** Returns the fixture after every mutation that leaves it acceptable and removes no record. */
export function accumulateMutations(seed: number, mutationCount: number) {
  return fc
    .sample(generateMutation, { seed, numRuns: mutationCount })
    .filter(({ paths }) => paths[0].length > 1)
    .reduce((text, mutation) => {
      const mutatedText = applyMutation(text, mutation);
      return readUnlessRefused(mutatedText) ? mutatedText : text;
    }, BACKUP_V1_TEXT);
}
