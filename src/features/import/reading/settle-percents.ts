import { sumBy } from '@/shared/formulation/arithmetic';
import { parseSmallNumber } from './parse-number';
import type { RawRow } from './raw-import';
import { sumAmounts, type Amount } from './settle-amounts';
import { findSolvent } from './solvents';

export type PercentMeaning = 'share' | 'dilution' | 'unclear';

interface Pair {
  rowIndex: number;
  amount: number;
  percent: number;
  /** One unit of the percentage's last digit, which covers rounding and truncation. */
  tolerance: number;
}

const USUAL_DILUTION_PERCENTS = [0.1, 1, 2, 5, 10, 20, 50, 100];
const MIN_AGREEING_FRACTION = 0.6;

function agrees({ amount, percent, tolerance }: Pair, total: number): boolean {
  return Math.abs((amount / total) * 100 - percent) < tolerance;
}

/** Shares may be of all rows, of the stated total, of the aromatics, or of rows that include unread ones. */
function listPossibleTotals(
  rows: RawRow[],
  amounts: (Amount | undefined)[],
  pairs: Pair[],
): number[] {
  const percentSum = sumBy(pairs, (pair) => pair.percent);
  const impliedTotal = (sumBy(pairs, (pair) => pair.amount) / percentSum) * 100;
  const aromaticAmounts = amounts.filter((_, index) => !findSolvent(rows[index]?.name ?? ''));
  const hasUnreadRows = amounts.includes(undefined) && percentSum > 80 && percentSum <= 100;
  return [
    sumAmounts(amounts),
    sumAmounts(aromaticAmounts),
    ...(hasUnreadRows ? [impliedTotal] : []),
  ];
}

/** Returns what each row's `percentText` is. Shares are written on nearly every row, and agree. */
export function settlePercents(
  rows: RawRow[],
  amounts: (Amount | undefined)[],
  statedTotal: number | undefined,
): PercentMeaning[] {
  const pairs = rows.flatMap(({ percentText = '' }, rowIndex): Pair[] => {
    const amount = amounts[rowIndex]?.value;
    const percent = parseSmallNumber(percentText);
    if (amount === undefined || percent === undefined) return [];
    const decimalCount = /[.,](\d+)$/.exec(percentText)?.[1]?.length ?? 0;
    return [{ rowIndex, amount, percent, tolerance: Math.min(10 ** -decimalCount, 0.51) }];
  });
  const meanings = rows.map((): PercentMeaning => 'dilution');
  if (pairs.length === 0) return meanings;

  const [agreeingPairs = []] = [...listPossibleTotals(rows, amounts, pairs), statedTotal ?? NaN]
    .map((total) => pairs.filter((pair) => agrees(pair, total)))
    .sort((first, second) => second.length - first.length);
  const doAllAgree = agreeingPairs.length === pairs.length;
  const isOnEveryRow = rows.every(
    (row, index) => row.percentText !== undefined || !amounts[index] || findSolvent(row.name),
  );
  // "Ambroxan 10 (10%)" agrees with a total of 100 by coincidence; "Hedione 37 (37%)" does not.
  const isBeyondCoincidence =
    agreeingPairs.length >= Math.max(2, pairs.length * MIN_AGREEING_FRACTION) &&
    agreeingPairs.some(({ percent }) => !USUAL_DILUTION_PERCENTS.includes(percent));
  const areShares = (doAllAgree && isOnEveryRow) || isBeyondCoincidence;
  if (!areShares && !doAllAgree) return meanings;

  for (const pair of pairs) {
    meanings[pair.rowIndex] = areShares && agreeingPairs.includes(pair) ? 'share' : 'unclear';
  }
  return meanings;
}
