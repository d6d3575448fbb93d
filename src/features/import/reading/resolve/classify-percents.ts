import { sumBy } from '@/shared/formulation/arithmetic';
import { parseSmallNumber } from '../parse-number';
import type { RawRow } from '../raw-import';
import { sumAmounts, type Amount } from './resolve-amounts';
import { findSolvent } from '../solvents';

export type PercentMeaning = 'share' | 'dilution' | 'shareOrDilution' | 'amountOrDilution';

interface Pair {
  rowIndex: number;
  amount: number;
  /** `amount` less the solvent of the row's own dilution. */
  neatAmount: number;
  percent: number;
  /** One unit of the percentage's last digit, which covers rounding and truncation. */
  tolerance: number;
}

const USUAL_DILUTION_PERCENTS = [0.1, 1, 2, 5, 10, 20, 50, 100];
/** 100, and a margin for rounding. */
const MAX_PERCENT_SUM = 101;
const MIN_AGREEING_FRACTION = 0.6;

function matchesShare({ percent, tolerance }: Pair, fraction: number): boolean {
  return Math.abs(fraction * 100 - percent) < tolerance;
}

/** Bare numbers that add up to well over 100 are not percentages, so a lone one among them is suspect. */
function hasOutlierPercents(rows: RawRow[], amounts: (Amount | undefined)[]): boolean {
  const percentCount = rows.filter(({ amount }) => amount?.unit === '%').length;
  const bareCount = rows.filter(({ amount }) => amount && !amount.unit).length;
  return percentCount > 0 && bareCount > percentCount && sumAmounts(amounts) > MAX_PERCENT_SUM;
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
export function classifyPercents(
  rows: RawRow[],
  amounts: (Amount | undefined)[],
  statedTotal: number | undefined,
): PercentMeaning[] {
  const pairs = rows.flatMap(({ percentText, dilutionText = '100' }, rowIndex): Pair[] => {
    if (percentText === undefined) return [];
    const amount = amounts[rowIndex]?.value;
    const percent = parseSmallNumber(percentText);
    if (amount === undefined || percent === undefined) return [];
    const decimalCount = /[.,](\d+)$/.exec(percentText)?.[1]?.length ?? 0;
    const neatAmount = (amount * (parseSmallNumber(dilutionText) ?? 100)) / 100;
    return [
      { rowIndex, amount, neatAmount, percent, tolerance: Math.min(10 ** -decimalCount, 0.51) },
    ];
  });
  const arePercentsOutliers = hasOutlierPercents(rows, amounts);
  const meanings = rows.map(({ amount }): PercentMeaning =>
    arePercentsOutliers && amount?.unit === '%' ? 'amountOrDilution' : 'dilution',
  );
  if (pairs.length === 0) return meanings;

  const totals = [...listPossibleTotals(rows, amounts, pairs), statedTotal ?? NaN];
  // Some apps give each row's share of the neat materials, or its neat share of the whole.
  const neatTotals = pairs.some(({ amount, neatAmount }) => neatAmount < amount)
    ? [sumBy(pairs, (pair) => pair.neatAmount), ...totals]
    : [];
  const [agreeingPairs = []] = [
    ...totals.map((total) => pairs.filter((pair) => matchesShare(pair, pair.amount / total))),
    ...neatTotals.map((total) =>
      pairs.filter((pair) => matchesShare(pair, pair.neatAmount / total)),
    ),
  ].sort((first, second) => second.length - first.length);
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
    meanings[pair.rowIndex] =
      areShares && agreeingPairs.includes(pair) ? 'share' : 'shareOrDilution';
  }
  return meanings;
}
