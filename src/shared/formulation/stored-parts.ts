import { RefusalError } from '../refusal-error';
import { MILLIONTHS_PER_PART } from './allocate-parts';
import { roundParts } from './arithmetic';
import { SIZE_LIMITS } from './size-limits';

/** Rounds a calculated amount to millionths. A positive amount stays positive. */
export function toStoredParts(parts: number): number {
  const roundedParts = roundParts(parts);
  if (roundedParts > SIZE_LIMITS.partsPerRow) {
    throw new RefusalError('A row can have at most 1,000,000 parts');
  }
  return parts > 0 ? Math.max(roundedParts, 1 / MILLIONTHS_PER_PART) : 0;
}
