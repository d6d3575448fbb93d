import {
  calculateDilutedSpecificGravity,
  createSolventSource,
} from '@/shared/formulation/compose-row';
import { TIER_DEFAULTS } from '@/shared/formulation/records/material';
import type { ReviewRow } from './review';

export const CONVERTIBLE_UNITS = ['g', 'mL', 'drops'];

/** Converts millilitres and drops by the material's density, which is an estimate for a new one. */
export function convertRowToGrams(row: ReviewRow): ReviewRow {
  if (row.parts === undefined || (row.unit !== 'mL' && row.unit !== 'drops')) return row;
  const source = row.solvent
    ? createSolventSource(row.solvent)
    : (row.match.material ?? TIER_DEFAULTS[row.tier]);
  const dropMilliliters = source.dropMassMg / 1000 / source.specificGravity;
  const milliliters = row.unit === 'drops' ? row.parts * dropMilliliters : row.parts;
  return {
    ...row,
    unit: 'g',
    parts: milliliters * calculateDilutedSpecificGravity(source.specificGravity, row),
  };
}
