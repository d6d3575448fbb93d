import type { NumberFormatter } from '../../format/number-formatter';
import { roundHalfUp } from '../arithmetic';
import type { SafetyAssessment } from './assess-safety';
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
  const { maxConcentratePercent, uncheckedMaterials } = assessment;
  if (maxConcentratePercent === 0) {
    return 'It holds a prohibited substance, so it is over at any strength.';
  }
  const subject =
    uncheckedMaterials.length > 0
      ? `${format.formatCount(uncheckedMaterials.length, 'material is', 'materials are')} not checked. What is known stays within`
      : 'Within';
  const range =
    maxConcentratePercent === 100
      ? 'at any strength'
      : `up to ${formatMaxStrength(assessment, format)} concentrate by weight`;
  return `${subject} limits ${range}. This batch ${describeBatchStrength(assessment, format)}.`;
}

function describeBatchStrength(assessment: SafetyAssessment, format: NumberFormatter): string {
  const { verdict, concentratePercent } = assessment;
  if (concentratePercent === 100) return 'is undiluted';
  const shownPercent = roundHalfUp(concentratePercent, getStrengthDecimals(assessment));
  // Balance ends exactly at the maximum, where rounding to nearest could read as above it.
  if (verdict !== 'over' && shownPercent >= roundDownMaxStrength(assessment)) {
    return 'is at that strength';
  }
  return `holds ${format.formatNumber(shownPercent)}%`;
}

export function formatMaxStrength(assessment: SafetyAssessment, format: NumberFormatter): string {
  return `${format.formatNumber(roundDownMaxStrength(assessment))}%`;
}

/** Rounds down, so that a batch made at the figure shown is within limits. */
function roundDownMaxStrength(assessment: SafetyAssessment): number {
  const scale = 10 ** getStrengthDecimals(assessment);
  return Math.floor(roundHalfUp(assessment.maxConcentratePercent * scale, MAX_DECIMALS)) / scale;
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
export function getSignificantDecimals(value: number, digitCount: number): number {
  const decimals = digitCount - 1 - Math.floor(Math.log10(value));
  return Math.min(MAX_DECIMALS, Math.max(2, decimals));
}

/** "0.6% (IFRA and EU)", "Prohibited (EU)". */
export function describeLimit(limit: SafetyLimit, format: NumberFormatter): string {
  const figure =
    limit.limitPercent === 0 ? 'Prohibited' : `${format.formatNumber(limit.limitPercent)}%`;
  return `${figure} (${limit.authority})`;
}

/** The allergen names as they follow "Parfum" in a list of ingredients. */
export function formatAllergenLabel({ allergens }: SafetyAssessment): string {
  return allergens.map(({ labelName }) => labelName).join(', ');
}
