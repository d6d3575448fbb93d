import { calculateDilutedSpecificGravity, getMassPerPart } from './compose-row';
import type { ComposedRow } from './composition';
import type { FormulaItem } from './records/formula-item';
import { toStoredParts } from './stored-parts';
import type { PartsBasis } from './vocabulary';

export type Dilution = Pick<FormulaItem, 'dilutionPercent' | 'diluent'>;

/** Returns the parts of a stock at `dilution` that hold the same neat mass as `row`. */
export function calculateEquivalentParts(
  row: ComposedRow,
  dilution: Dilution,
  partsBasis: PartsBasis,
): number {
  const specificGravity = calculateDilutedSpecificGravity(row.undilutedSpecificGravity, dilution);
  const stockMass = (row.relativeMass * row.item.dilutionPercent) / dilution.dilutionPercent;
  return toStoredParts(stockMass / getMassPerPart(specificGravity, partsBasis));
}
