import type { NumberFormatter } from '../../format/number-formatter';
import { roundHalfUp } from '../arithmetic';
import type { SafetyAssessment, SafetyLine } from './assess-safety';
import type { SafetyLimit } from './safety-limits';

export const SCREENING_NOTICE =
  'IFRA 51st Amendment, category 4 (fine fragrance), and EU limits. This is screening, not a certificate.';

const MAX_DECIMALS = 6;

export function describeVerdict(assessment: SafetyAssessment, format: NumberFormatter): string {
  const { verdict, lines } = assessment;
  if (verdict === 'within') return 'Within limits';
  if (verdict === 'incomplete') return 'Check incomplete';
  const exceededLines = lines.filter((line) => line.isExceeded);
  if (exceededLines.some((line) => line.kind !== 'substance')) {
    return `${format.formatCount(exceededLines.length, 'limit')} exceeded`;
  }
  return format.formatCount(
    exceededLines.length,
    'substance over its limit',
    'substances over their limits',
  );
}

/** Says how strong this concentrate may be, and how strong the current batch is. */
export function describeStrength(assessment: SafetyAssessment, format: NumberFormatter): string {
  const { maxConcentratePercent, concentratePercent, uncheckedMaterials } = assessment;
  if (maxConcentratePercent === 0)
    return 'It holds a prohibited substance, so it is over at any strength.';
  const subject =
    uncheckedMaterials.length > 0
      ? `${format.formatCount(uncheckedMaterials.length, 'material is', 'materials are')} not checked. What is known stays within`
      : 'Within';
  const range =
    maxConcentratePercent === 100
      ? 'at any strength'
      : `up to ${formatMaxStrength(assessment, format)} concentrate by weight`;
  const batchStrength =
    concentratePercent === 100
      ? 'is undiluted'
      : `holds ${format.formatNumber(concentratePercent, getStrengthDecimals(assessment))}%`;
  return `${subject} limits ${range}. This batch ${batchStrength}.`;
}

/** Rounds down, so that a batch made at the figure shown is within limits. */
export function formatMaxStrength(assessment: SafetyAssessment, format: NumberFormatter): string {
  const { maxConcentratePercent } = assessment;
  const decimals = getStrengthDecimals(assessment);
  const scale = 10 ** decimals;
  const shown = Math.floor(roundHalfUp(maxConcentratePercent * scale, MAX_DECIMALS)) / scale;
  return `${format.formatNumber(shown, decimals)}%`;
}

/** One decimal, and more for a maximum that is below 1% or close to the batch's strength. */
function getStrengthDecimals({
  maxConcentratePercent,
  concentratePercent,
}: SafetyAssessment): number {
  if (maxConcentratePercent < 1) return getSignificantDecimals(maxConcentratePercent, 2);
  return Math.abs(maxConcentratePercent - concentratePercent) < 0.2 ? 2 : 1;
}

/** The decimals, from 2 to 6, that show `digitCount` significant digits of `value`. */
function getSignificantDecimals(value: number, digitCount: number): number {
  const decimals = digitCount - 1 - Math.floor(Math.log10(value));
  return Math.min(MAX_DECIMALS, Math.max(2, decimals));
}

/** "0.6% (IFRA and EU)", "Prohibited (EU)". */
export function describeLimit(limit: SafetyLimit, format: NumberFormatter): string {
  const figure =
    limit.limitPercent === 0 ? 'Prohibited' : `${format.formatNumber(limit.limitPercent)}%`;
  return `${figure} (${limit.authority})`;
}

/** "Litsea Oil 0.541% · Lemon Oil 0.031%": all to the third significant digit of the largest. */
export function describeSources(sources: SafetyLine['sources'], format: NumberFormatter): string {
  const decimals = getSignificantDecimals(sources[0]?.levelPercent ?? 1, 3);
  return sources
    .map(
      ({ material, levelPercent }) =>
        `${material.name} ${format.formatNumber(levelPercent, decimals)}%`,
    )
    .join(' · ');
}

/** The allergen names as they follow "Parfum" in a list of ingredients. */
export function formatAllergenLabel({ allergens }: SafetyAssessment): string {
  return allergens.map(({ labelName }) => labelName).join(', ');
}
