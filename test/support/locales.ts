export const ENGLISH = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  groupingSeparator: ',',
  currencyCode: 'GBP',
};

export const GERMAN = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
  currencyCode: 'EUR',
};
