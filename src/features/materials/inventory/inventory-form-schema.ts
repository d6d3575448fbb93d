import { z } from 'zod';
import type { Locale } from '@/shared/format/locale';
import { createNumberFormatter } from '@/shared/format/number-formatter';
import { dilutionPercentSchema } from '@/shared/formulation/records/field-schemas';
import {
  inventoryEntrySchema,
  priceSchema,
  stockGramsSchema,
  type InventoryEntry,
} from '@/shared/formulation/records/inventory-entry';
import type { Solvent } from '@/shared/formulation/vocabulary';
import { createOptionalNumberTextSchema } from '../fields/number-text-schema';

interface InventoryFormValues {
  stockGrams: string;
  priceAmount: string;
  priceGrams: string;
  usualDilutionPercent: string;
  usualDiluent: Solvent;
  supplier: string;
  storageLocation: string;
}

export type InventoryFields = Omit<InventoryEntry, 'materialId'>;

export function createInventoryFormSchema(
  locale: Locale,
): z.ZodType<InventoryFields, InventoryFormValues> {
  const { shape } = inventoryEntrySchema;
  return z
    .object({
      stockGrams: createOptionalNumberTextSchema(locale, stockGramsSchema),
      priceAmount: createOptionalNumberTextSchema(locale, priceSchema.shape.amount),
      priceGrams: createOptionalNumberTextSchema(locale, priceSchema.shape.grams),
      usualDilutionPercent: createOptionalNumberTextSchema(locale, dilutionPercentSchema),
      usualDiluent: shape.usualDiluent.unwrap(),
      supplier: shape.supplier.unwrap().trim(),
      storageLocation: shape.storageLocation.unwrap().trim(),
    })
    .refine(({ priceAmount, priceGrams }) => priceAmount === null || priceGrams !== null, {
      path: ['priceGrams'],
      error: 'Enter how many grams that price bought',
    })
    .refine(({ priceAmount, priceGrams }) => priceGrams === null || priceAmount !== null, {
      path: ['priceAmount'],
      error: 'Enter what you paid',
    })
    .transform(({ priceAmount: amount, priceGrams: grams, usualDilutionPercent, ...fields }) => ({
      ...fields,
      price: amount === null || grams === null ? null : { amount, grams },
      usualDilutionPercent: usualDilutionPercent ?? 100,
    }));
}

export function getInventoryFormValues(entry: InventoryEntry, locale: Locale): InventoryFormValues {
  const { formatEditable } = createNumberFormatter(locale);
  const { stockGrams, price, usualDilutionPercent, usualDiluent, supplier, storageLocation } =
    entry;
  return {
    stockGrams: stockGrams === null ? '' : formatEditable(stockGrams),
    priceAmount: price ? formatEditable(price.amount) : '',
    priceGrams: price ? formatEditable(price.grams) : '',
    usualDilutionPercent: formatEditable(usualDilutionPercent),
    usualDiluent,
    supplier,
    storageLocation,
  };
}
