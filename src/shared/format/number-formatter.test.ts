import { ENGLISH, GERMAN } from '@test/locales';
import { createNumberFormatter } from './number-formatter';

const formatter = createNumberFormatter(ENGLISH);

test.each([
  ['formatAmount', 14, '14.00'],
  ['formatAmount', 1 / 3, '0.333'],
  ['formatAmount', 0.004, '0.004'],
  ['formatAmount', 0.0000001, '<0.000001'],
  ['formatGrams', 0.2125, '0.213'],
  ['formatGrams', 1.0005, '1.001'],
  ['formatGrams', 0.0004, '<0.001'],
  ['formatGrams', 0, '0.000'],
  ['formatCarrierGrams', 32.8, '32.80'],
  ['formatCarrierGrams', 8.2, '8.200'],
  ['formatDrops', 143.49999999999997, '144'],
  ['formatDrops', 0.2, '<1'],
  ['formatEditable', 1234.000001, '1234.000001'],
] as const)('%s(%d) is %s', (method, value, expected) => {
  expect(formatter[method](value)).toBe(expected);
});

test("uses the locale's separators", () => {
  expect(createNumberFormatter(GERMAN).formatGrams(1234.5)).toBe('1.234,500');
});
