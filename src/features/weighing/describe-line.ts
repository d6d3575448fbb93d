import type { NumberFormatter } from '@/shared/format/number-formatter';
import { roundHalfUp } from '@/shared/formulation/arithmetic';
import type { WeighingLine } from '@/shared/formulation/records/batch-record';
import type { Tier } from '@/shared/formulation/vocabulary';

export function getLineTier({ source }: WeighingLine): Tier | undefined {
  return source && 'tier' in source ? source.tier : undefined;
}

/** The material's tier, or else "Accord", "Solvent" or "Carrier". */
export function describeLineKind({ source }: WeighingLine): string {
  if (source === null) return 'Carrier';
  if ('tier' in source) return source.tier;
  return 'solvent' in source ? 'Solvent' : 'Accord';
}

/** Without the unit. The carrier has its own rounding, unless that would hide a typed milligram. */
export function formatLineGrams(
  line: WeighingLine,
  grams: number,
  format: NumberFormatter,
): string {
  const hasMilligrams = roundHalfUp(grams, 3) !== roundHalfUp(grams, 2);
  return line.source === null && !hasMilligrams
    ? format.formatCarrierGrams(grams)
    : format.formatGrams(grams);
}
