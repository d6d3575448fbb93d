import { isValidCasNumber, normalizeCasNumber } from '@/shared/formulation/cas-number';

/** Returns the first valid CAS number in `text`, which may list several. */
export function findCasNumber(text: string): string | undefined {
  const candidates = text.match(/\d{2,9}[-\u2010-\u2015]\d\d[-\u2010-\u2015]\d(?!\d)/g) ?? [];
  return candidates.map(normalizeCasNumber).find(isValidCasNumber);
}
