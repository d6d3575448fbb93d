import { dilutionPercentSchema } from '@/shared/formulation/records/field-schemas';
import type { DraftRow } from '../draft';
import { parseSmallNumber } from '../parse-number';
import { findSolvent } from '../solvents';

export const NEAT = { dilutionPercent: 100, diluent: 'Alcohol96' } as const;

export function resolveDilution(
  dilutionText: string | undefined,
  diluentText: string | undefined,
): Pick<DraftRow, 'dilutionPercent' | 'diluent' | 'fault'> {
  const diluent = diluentText === undefined ? NEAT.diluent : findSolvent(diluentText);
  if (dilutionText === undefined) {
    const isDiluted = diluentText !== undefined && diluent !== undefined;
    return isDiluted ? { ...NEAT, diluent, fault: 'names a solvent but no dilution' } : NEAT;
  }
  const { data: dilutionPercent } = dilutionPercentSchema.safeParse(parseSmallNumber(dilutionText));
  if (dilutionPercent === undefined) {
    return { ...NEAT, fault: 'has a dilution that is not a percentage from 0.001 to 100' };
  }
  if (diluent || dilutionPercent === 100)
    return { dilutionPercent, diluent: diluent ?? NEAT.diluent };
  return {
    ...NEAT,
    dilutionPercent,
    fault: `is diluted in ${diluentText}, which is not one of the solvents here`,
  };
}
