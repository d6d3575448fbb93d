import type { NumberFormatter } from '../../format/number-formatter';
import { exceedsLimit, roundHalfUp } from '../arithmetic';
import type { SafetyAssessment, SafetyLine } from './assess-safety';
import type { SafetyLimit } from './safety-limits';

export const SCREENING_NOTICE =
  'IFRA 51st Amendment, category 4 (fine fragrance), and EU limits. This is screening, not a certificate.';

const MAX_DECIMALS = 6;

export function describeVerdict(assessment: SafetyAssessment, format: NumberFormatter): string {
  const { verdict, lines, uncheckedMaterials } = assessment;
  if (verdict === 'within') return 'Within limits';
  if (verdict === 'incomplete') {
    return `Incomplete: ${format.formatCount(uncheckedMaterials.length, 'material')} not checked`;
  }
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
    return 'It holds a prohibited substance, so no strength will do.';
  const subject = uncheckedMaterials.length > 0 ? 'The checked materials are within' : 'Within';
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
  const nearest = roundHalfUp(maxConcentratePercent, decimals);
  const shown = exceedsLimit(nearest, maxConcentratePercent) ? nearest - 10 ** -decimals : nearest;
  return `${format.formatNumber(shown, decimals)}%`;
}

/** One decimal, and more for a maximum that is below 1% or close to the batch's strength. */
function getStrengthDecimals({
  maxConcentratePercent,
  concentratePercent,
}: SafetyAssessment): number {
  if (maxConcentratePercent < 1) {
    return Math.min(MAX_DECIMALS, 1 - Math.floor(Math.log10(maxConcentratePercent)));
  }
  return Math.abs(maxConcentratePercent - concentratePercent) < 0.2 ? 2 : 1;
}

/** "0.6% (IFRA and EU)", "Prohibited (EU)". */
export function describeLimit(limit: SafetyLimit, format: NumberFormatter): string {
  const figure =
    limit.limitPercent === 0 ? 'Prohibited' : `${format.formatNumber(limit.limitPercent)}%`;
  return `${figure} (${limit.authority})`;
}

/** "Lemon Oil 0.31% · Litsea Oil 0.54%". */
export function describeSources(sources: SafetyLine['sources'], format: NumberFormatter): string {
  return sources
    .map(({ material, levelPercent }) => `${material.name} ${format.formatAmount(levelPercent)}%`)
    .join(' · ');
}

/** The allergen names as they follow "Parfum" in a list of ingredients. */
export function formatAllergenLabel({ allergens }: SafetyAssessment): string {
  return allergens.map(({ labelName }) => labelName).join(', ');
}
