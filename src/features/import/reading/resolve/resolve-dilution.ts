import { dilutionPercentSchema } from '@/shared/formulation/records/field-schemas';
import { NEAT_DILUTION } from '@/shared/formulation/records/formula-item';
import type { DraftRow } from '../draft';
import { parseSmallNumber } from '../parse-number';
import { findSolvent } from '../solvents';

export function resolveDilution(
  dilutionText: string | undefined,
  diluentText: string | undefined,
): Pick<DraftRow, 'dilutionPercent' | 'diluent' | 'fault'> {
  const diluent = diluentText === undefined ? NEAT_DILUTION.diluent : findSolvent(diluentText);
  if (dilutionText === undefined) {
    const isDiluted = diluentText !== undefined && diluent !== undefined;
    return isDiluted
      ? { ...NEAT_DILUTION, diluent, fault: 'names a solvent but no dilution' }
      : NEAT_DILUTION;
  }
  const { data: dilutionPercent } = dilutionPercentSchema.safeParse(parseSmallNumber(dilutionText));
  if (dilutionPercent === undefined) {
    return { ...NEAT_DILUTION, fault: 'has a dilution that is not a percentage from 0.001 to 100' };
  }
  if (diluent || dilutionPercent === 100)
    return { dilutionPercent, diluent: diluent ?? NEAT_DILUTION.diluent };
  return {
    ...NEAT_DILUTION,
    dilutionPercent,
    fault: `is diluted in ${diluentText}, which is not one of the solvents here`,
  };
}
