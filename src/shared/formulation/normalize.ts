import { RefusalError } from '../refusal-error';
import { calculateRemainder, fillRemainder, type FixedParts } from './allocate-parts';
import type { Formula } from './records/formula';

export function getParts({ items }: Formula): number[] {
  return items.map((item) => item.parts);
}

export function getLockedParts({ items }: Formula): FixedParts {
  return new Map(items.flatMap((item, index) => (item.locked ? [[index, item.parts]] : [])));
}

/** Returns each row's parts with the unlocked rows rescaled to a total of `formula.targetTotal`. */
export function normalizeParts(formula: Formula): number[] {
  const { items, targetTotal } = formula;
  const parts = getParts(formula);
  const lockedParts = getLockedParts(formula);
  const { remainingParts, freeParts } = calculateRemainder(parts, lockedParts, targetTotal);

  if (items.length === 0) throw new RefusalError('Add at least one material');
  if (remainingParts < 0) throw new RefusalError(`Locked parts exceed ${targetTotal}`);
  if (lockedParts.size === items.length) {
    throw new RefusalError('Every row is locked. Unlock one to normalize');
  }
  if (freeParts === 0) throw new RefusalError('The unlocked rows are all 0. Give one an amount');
  if (remainingParts === 0) {
    throw new RefusalError(
      `Locked parts already total ${targetTotal}, which leaves nothing for the other rows`,
    );
  }
  return fillRemainder(parts, lockedParts, targetTotal);
}
