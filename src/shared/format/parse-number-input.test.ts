import { ENGLISH, GERMAN } from '@test/locales';
import { partsSchema } from '../formulation/records/formula-item';
import { parseNumberInput } from './parse-number-input';

test.each([
  ['0,25', 0.25],
  ['0.05', 0.05],
  ['.5', 0.5],
  ['5.', 5],
  [' 12 ', 12],
  ['0,125', 0.125],
  ['1.000', 1],
])('reads "%s" as %d', (text, value) => {
  expect(parseNumberInput(text, ENGLISH, partsSchema)).toEqual({ isValid: true, value });
});

test.each([
  ['', 'Enter a number'],
  ['1e3', 'Enter a number'],
  ['1.2.3', 'Enter a number'],
  ['-1', "It can't be negative"],
  ['1,000', 'That could be read two ways. Type 1000 or 1.000'],
  ['2000000', 'Enter a number from 0 to 1000000'],
])('refuses "%s"', (text, message) => {
  expect(parseNumberInput(text, ENGLISH, partsSchema)).toEqual({ isValid: false, message });
});

test('refuses 1.000 where the point groups thousands', () => {
  expect(parseNumberInput('1.000', GERMAN, partsSchema).isValid).toBe(false);
});
