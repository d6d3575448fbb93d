import { isValidCasNumber, normalizeCasNumber } from './cas-number';

test.each(['97-53-0', '5392-40-5', '1034798-23-6'])('accepts %s', (casNumber) => {
  expect(isValidCasNumber(casNumber)).toBe(true);
});

test.each(['97-53-1', '5329-40-5', '', 'citral', '7-53-0'])('rejects "%s"', (text) => {
  expect(isValidCasNumber(text)).toBe(false);
});

test.each([' 5392-40-5 ', '5392–40–5', '5392405', '005392-40-5', '5392 40 5'])(
  'normalizes "%s"',
  (text) => {
    expect(normalizeCasNumber(text)).toBe('5392-40-5');
  },
);
