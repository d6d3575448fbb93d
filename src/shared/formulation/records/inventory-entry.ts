import { z } from 'zod';
import { SOLVENTS } from '../vocabulary';
import {
  createRangeSchema,
  createTextSchema,
  dilutionPercentSchema,
  idSchema,
} from './field-schemas';

/** `amount` was paid for `grams` of the neat material. */
export const priceSchema = z.object({
  amount: createRangeSchema(0, 1_000_000_000),
  grams: createRangeSchema(0.001, 10_000_000),
});

export const stockGramsSchema = createRangeSchema(0, 10_000_000);

/** `null` means unknown: a material without a price is never counted as free. */
export const inventoryEntrySchema = z.object({
  materialId: idSchema,
  price: priceSchema.nullable().default(null),
  stockGrams: stockGramsSchema.nullable().default(null),
  usualDilutionPercent: dilutionPercentSchema.default(100),
  usualDiluent: z.enum(SOLVENTS).default('Alcohol96'),
  supplier: createTextSchema(120).default(''),
  storageLocation: createTextSchema(120).default(''),
});
export type InventoryEntry = z.output<typeof inventoryEntrySchema>;

/** By material id. */
export type Inventory = ReadonlyMap<string, InventoryEntry>;
