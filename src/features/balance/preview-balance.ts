import { balanceFormula } from '@/shared/formulation/balance/balance-formula';
import type { BalanceOptions } from '@/shared/formulation/balance/build-constraints';
import type { ComposedRow, Composition } from '@/shared/formulation/composition';
import { normalizeParts } from '@/shared/formulation/normalize';
import { RefusalError } from '@/shared/refusal-error';

export interface PartsChange {
  row: ComposedRow;
  normalizedParts: number;
  balancedParts: number;
}

export type BalancePreview =
  | { status: 'refused'; message: string }
  | { status: 'unchanged' }
  | { status: 'normalized'; parts: number[] }
  | { status: 'balanced'; parts: number[]; changes: PartsChange[] };

export function previewBalance(composition: Composition, options: BalanceOptions): BalancePreview {
  try {
    return createPreview(composition, balanceFormula(composition, options));
  } catch (error) {
    if (error instanceof RefusalError) return { status: 'refused', message: error.message };
    throw error;
  }
}

function createPreview({ formula, rows }: Composition, parts: number[]): BalancePreview {
  const normalizedParts = normalizeParts(formula);
  const changes = rows
    .map((row, index) => ({
      row,
      normalizedParts: normalizedParts[index] ?? 0,
      balancedParts: parts[index] ?? 0,
    }))
    .filter((change) => change.balancedParts !== change.normalizedParts)
    .sort(compareChanges);
  if (changes.length > 0) return { status: 'balanced', parts, changes };
  const isUnchanged = formula.items.every((item, index) => item.parts === parts[index]);
  return isUnchanged ? { status: 'unchanged' } : { status: 'normalized', parts };
}

/** The rows that fall to zero come first, then the largest changes. */
function compareChanges(first: PartsChange, second: PartsChange): number {
  const getSize = (change: PartsChange): number =>
    Math.abs(change.balancedParts - change.normalizedParts);
  const zeroOrder = Number(second.balancedParts === 0) - Number(first.balancedParts === 0);
  return zeroOrder || getSize(second) - getSize(first);
}
