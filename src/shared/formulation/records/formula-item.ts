import { z } from 'zod';
import { SIZE_LIMITS } from '../size-limits';
import { SOLVENTS, TIERS, type Solvent, type Tier } from '../vocabulary';
import { createRangeSchema, dilutionPercentSchema, idSchema } from './field-schemas';

interface ItemFields {
  id: string;
  formulaId: string;
  parts: number;
  locked: boolean;
  dilutionPercent: number;
  diluent: Solvent;
}

/** What a row pours. Narrow it with `'materialId' in item`. */
export type ItemSource =
  { materialId: string; tier: Tier } | { accordFormulaId: string } | { solvent: Solvent };

export type FormulaItem = ItemFields & ItemSource;

/** Parts are stored to millionths. Grams per part would overflow for a far smaller total. */
const MIN_POSITIVE_PARTS = 0.000001;

export const NEAT_DILUTION = { dilutionPercent: 100, diluent: 'Alcohol96' } as const;

export const partsSchema = createRangeSchema(0, SIZE_LIMITS.partsPerRow);

export const formulaItemSchema = z
  .object({
    id: idSchema,
    formulaId: idSchema,
    parts: partsSchema,
    locked: z.boolean(),
    dilutionPercent: dilutionPercentSchema.default(NEAT_DILUTION.dilutionPercent),
    diluent: z.enum(SOLVENTS).default(NEAT_DILUTION.diluent),
    materialId: idSchema.nullish(),
    tier: z.enum(TIERS).nullish(),
    accordFormulaId: idSchema.nullish(),
    solvent: z.enum(SOLVENTS).nullish(),
  })
  .transform((input, context): FormulaItem => {
    const { id, formulaId, parts, locked, dilutionPercent, diluent } = input;
    const { materialId, tier, accordFormulaId, solvent } = input;
    if (parts > 0 && parts < MIN_POSITIVE_PARTS) {
      context.addIssue('A row needs either 0 parts or at least 0.000001');
      return z.NEVER;
    }
    // The common case is one literal: a backup has up to 300,000 rows, and a spread is slow.
    if (materialId && tier && !accordFormulaId && !solvent) {
      return { id, formulaId, parts, locked, dilutionPercent, diluent, materialId, tier };
    }
    const fields = { id, formulaId, parts, locked, dilutionPercent, diluent };
    if (accordFormulaId && !materialId && !solvent) return { ...fields, accordFormulaId };
    if (solvent && !materialId && !accordFormulaId) return { ...fields, solvent };
    context.addIssue('A row needs exactly one of: a material with its tier, an accord, a solvent');
    return z.NEVER;
  });

/** Returns the source's own fields, without the rest of the row. */
export function getItemSource(item: ItemSource): ItemSource {
  if ('materialId' in item) return { materialId: item.materialId, tier: item.tier };
  return 'solvent' in item ? { solvent: item.solvent } : { accordFormulaId: item.accordFormulaId };
}

/** Creates a neat, unlocked row of 1 part. */
export function createItem(id: string, formulaId: string, source: ItemSource): FormulaItem {
  return {
    id,
    formulaId,
    parts: 1,
    locked: false,
    ...NEAT_DILUTION,
    ...source,
  };
}
