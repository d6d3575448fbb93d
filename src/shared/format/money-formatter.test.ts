import { createMoneyFormatter } from './money-formatter';

function formatMoney(amount: number, currencyCode: string, languageTag = 'en-GB') {
  const locale = { languageTag, decimalSeparator: '.', groupingSeparator: ',', currencyCode };
  return createMoneyFormatter(locale, currencyCode)(amount);
}

test('rounds half up to the smallest unit', () => {
  expect(formatMoney(1.005, 'EUR')).toBe('€1.01');
});

test("follows the locale's layout", () => {
  expect(formatMoney(1234.5, 'EUR', 'de-DE')).toBe('1.234,50\u00a0€');
});

test('never shows a positive amount as zero', () => {
  expect(formatMoney(0.00421, 'EUR')).toBe('€0.0042');
});

test('uses no decimals for a currency without a minor unit', () => {
  expect(formatMoney(120.4, 'JPY', 'en-US')).toBe('¥120');
});
