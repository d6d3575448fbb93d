import { RefusalError } from '../refusal-error';
import { calculateRemainder, canFillRemainder, fillRemainder, sumParts } from './allocate-parts';
import { getLockedParts, getParts } from './normalize';
import type { Formula } from './records/formula';
import { toStoredParts } from './stored-parts';

/** Returns each row's parts with one row at `share` percent of the same total. */
export function calculatePartsForShare(formula: Formula, itemId: string, share: number): number[] {
  const parts = getParts(formula);
  const rowIndex = formula.items.findIndex((item) => item.id === itemId);
  if (rowIndex < 0) throw new RefusalError('This row has been removed');
  const totalParts = sumParts(parts);
  if (totalParts === 0) throw new RefusalError('Every row is 0. Give one an amount first');

  const fixedParts = new Map(getLockedParts(formula));
  fixedParts.set(rowIndex, toStoredParts((share / 100) * totalParts));
  const remainder = calculateRemainder(parts, fixedParts, totalParts);
  if (!canFillRemainder(remainder)) {
    throw new RefusalError(
      remainder.freeParts > 0
        ? 'That share leaves nothing for the other unlocked rows'
        : 'No other unlocked row can make up the difference',
    );
  }
  return fillRemainder(parts, fixedParts, totalParts);
}
