import { sumBy } from './arithmetic';

const CAS_NUMBER_PATTERN = /^[1-9]\d{1,6}-\d{2}-\d$/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g;

/**
 * Returns `text` in the form `5392-40-5`, whatever dashes, spaces or leading zeros it was typed with.
 * Text that is not 5 to 10 digits is only trimmed.
 */
export function normalizeCasNumber(text: string): string {
  if (CAS_NUMBER_PATTERN.test(text)) return text;
  const digitGroups = /^0*([1-9]\d{1,6})(\d{2})(\d)$/.exec(text.replace(SEPARATOR_PATTERN, ''));
  return digitGroups ? digitGroups.slice(1).join('-') : text.trim();
}

/** The last digit must equal the sum of the others, weighted 1, 2, 3… from the right, modulo 10. */
export function isValidCasNumber(text: string): boolean {
  const casNumber = normalizeCasNumber(text);
  if (!CAS_NUMBER_PATTERN.test(casNumber)) return false;
  const digits = [...casNumber.replace(SEPARATOR_PATTERN, '')].map(Number).reverse();
  const weightedSum = sumBy([...digits.entries()], ([weight, digit]) => weight * digit);
  return weightedSum % 10 === digits[0];
}
