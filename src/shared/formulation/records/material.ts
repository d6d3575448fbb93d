import { z } from 'zod';
import { FAMILIES, TIERS, type Tier } from '../vocabulary';
import {
  createNameSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
  NOTES_MAX_LENGTH,
  timestampSchema,
} from './field-schemas';

export const MATERIAL_NAME_MAX_LENGTH = 120;

export const constituentSchema = z.object({
  name: createNameSchema(200),
  casNumber: createTextSchema(40).default(''),
  massPercent: createRangeSchema(0, 100),
});
export type Constituent = z.output<typeof constituentSchema>;

export const materialSchema = z.object({
  id: idSchema,
  name: createNameSchema(MATERIAL_NAME_MAX_LENGTH),
  family: z.enum(FAMILIES),
  defaultTier: z.enum(TIERS),
  volatilityIndex: createRangeSchema(1, 100),
  impactWeight: createRangeSchema(0.1, 10),
  specificGravity: createRangeSchema(0.7, 1.3),
  dropMassMg: createRangeSchema(10, 50),
  ceilingPercent: createRangeSchema(0, 100),
  pairingIds: z.array(idSchema),
  isCustom: z.boolean(),
  createdAt: timestampSchema,
  casNumber: createTextSchema(40).default(''),
  aliases: z.array(createNameSchema(MATERIAL_NAME_MAX_LENGTH)).default([]),
  odorDescriptors: z.array(createNameSchema(MATERIAL_NAME_MAX_LENGTH)).default([]),
  notes: createTextSchema(NOTES_MAX_LENGTH).default(''),
  isEstimated: z.boolean().default(false),
  isSingleChemical: z.boolean().default(false),
  isFurocoumarinFree: z.boolean().default(false),
  constituents: z.array(constituentSchema).default([]),
  physicalState: z.enum(['liquid', 'paste', 'solid']).default('liquid'),
});

export type Material = z.output<typeof materialSchema> & {
  /** Present on built-in materials only. */
  ceilingReason?: string;
};

export const TIER_DEFAULTS = {
  Top: { volatilityIndex: 75, impactWeight: 3, specificGravity: 0.88, dropMassMg: 20 },
  Heart: { volatilityIndex: 40, impactWeight: 3, specificGravity: 0.96, dropMassMg: 21 },
  Base: { volatilityIndex: 10, impactWeight: 3, specificGravity: 1, dropMassMg: 22 },
} satisfies Record<Tier, Partial<Material>>;

/** Creates a custom material that is known by name only, with its tier's default properties. */
export function createEstimatedMaterial(
  fields: Pick<Material, 'id' | 'name' | 'defaultTier' | 'createdAt'>,
): Material {
  return {
    ...fields,
    ...TIER_DEFAULTS[fields.defaultTier],
    family: 'Other',
    ceilingPercent: 100,
    pairingIds: [],
    isCustom: true,
    casNumber: '',
    aliases: [],
    odorDescriptors: [],
    notes: '',
    isEstimated: true,
    isSingleChemical: false,
    isFurocoumarinFree: false,
    constituents: [],
    physicalState: 'liquid',
  };
}
