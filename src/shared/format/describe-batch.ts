import type { Dilution } from '../formulation/dilute-row';
import type { BatchRecord } from '../formulation/records/batch-record';
import { SOLVENT_PROPERTIES } from '../formulation/vocabulary';
import type { NumberFormatter } from './number-formatter';

/** "50 mL EDP", or "10 g at 18%". */
export function describeBatchSize(
  formula: BatchRecord['formula'],
  format: NumberFormatter,
): string {
  if (formula.batchMode === 'bottle') return `${formula.bottleMl} mL ${formula.grade}`;
  const strength = format.formatNumber(formula.strengthPercent, 2);
  return `${format.formatNumber(formula.batchGrams, 3)} g at ${strength}%`;
}

/** "10% in DPG"; `undefined` for a neat stock. */
export function describeDilution(
  { dilutionPercent, diluent }: Dilution,
  format: NumberFormatter,
): string | undefined {
  if (dilutionPercent === 100) return undefined;
  return `${format.formatNumber(dilutionPercent)}% in ${SOLVENT_PROPERTIES[diluent].name}`;
}
