export interface Locale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  currencyCode: string;
}
