import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Locale } from '@/shared/format/locale';
import { createNumberFormatter } from '@/shared/format/number-formatter';
import { isValidCasNumber, normalizeCasNumber } from '@/shared/formulation/cas-number';
import {
  constituentSchema,
  materialSchema,
  type Constituent,
  type Material,
} from '@/shared/formulation/records/material';
import { createNumberTextSchema } from '../fields/number-text-schema';

export type PropertyName =
  'volatilityIndex' | 'impactWeight' | 'specificGravity' | 'dropMassMg' | 'ceilingPercent';

export type MaterialFields = Omit<Material, 'id' | 'createdAt' | 'isCustom' | 'ceilingReason'>;

type TextFieldName = PropertyName | 'aliases' | 'odorDescriptors';
type ConstituentValues = Omit<Constituent, 'massPercent'> & { massPercent: string };

/** Numbers and lists are held as the text that was typed. */
export type MaterialFormValues = Omit<MaterialFields, TextFieldName | 'constituents'> &
  Record<TextFieldName, string> & { constituents: ConstituentValues[] };

export type MaterialForm = UseFormReturn<MaterialFormValues, unknown, MaterialFields>;

const { shape } = materialSchema;

const casNumberSchema = z
  .string()
  .transform(normalizeCasNumber)
  .refine((casNumber) => casNumber === '' || /^\d+-\d\d-\d$/.test(casNumber), {
    error: 'A CAS number looks like 5392-40-5',
    abort: true,
  })
  .refine((casNumber) => casNumber === '' || isValidCasNumber(casNumber), {
    error: 'The last digit doesn’t match the rest. Check the number for a typo',
  });

/** An issue in any entry is reported on the field itself, which is where the form shows errors. */
function createListTextSchema(
  separator: RegExp,
  entrySchema: z.ZodString,
): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => [...new Set(text.split(separator).flatMap((entry) => entry.trim() || []))])
    .refine((entries) => entries.every((entry) => entrySchema.safeParse(entry).success), {
      error: `Use at most ${entrySchema.maxLength} characters for each`,
    });
}

export function createMaterialFormSchema(
  locale: Locale,
): z.ZodType<MaterialFields, MaterialFormValues> {
  return z.object({
    name: z.string().trim().pipe(shape.name),
    family: shape.family,
    defaultTier: shape.defaultTier,
    physicalState: shape.physicalState.unwrap(),
    volatilityIndex: createNumberTextSchema(locale, shape.volatilityIndex),
    impactWeight: createNumberTextSchema(locale, shape.impactWeight),
    specificGravity: createNumberTextSchema(locale, shape.specificGravity),
    dropMassMg: createNumberTextSchema(locale, shape.dropMassMg),
    ceilingPercent: createNumberTextSchema(locale, shape.ceilingPercent),
    isEstimated: z.boolean(),
    casNumber: casNumberSchema,
    isSingleChemical: z.boolean(),
    isFurocoumarinFree: z.boolean(),
    constituents: z.array(
      constituentSchema.extend({
        casNumber: constituentSchema.shape.casNumber.unwrap(),
        massPercent: createNumberTextSchema(locale, constituentSchema.shape.massPercent),
      }),
    ),
    odorDescriptors: createListTextSchema(/[,;\n]/, shape.odorDescriptors.unwrap().element),
    // Chemical names contain commas, so aliases are separated by lines.
    aliases: createListTextSchema(/\n/, shape.aliases.unwrap().element),
    pairingIds: shape.pairingIds,
    notes: shape.notes.unwrap(),
  });
}

export function getConstituentValues(
  constituents: readonly Constituent[],
  locale: Locale,
): ConstituentValues[] {
  const { formatEditable } = createNumberFormatter(locale);
  return constituents.map((constituent) => ({
    ...constituent,
    massPercent: formatEditable(constituent.massPercent),
  }));
}

export function getMaterialFormValues(material: Material, locale: Locale): MaterialFormValues {
  const { formatEditable } = createNumberFormatter(locale);
  const { id, createdAt, isCustom, ceilingReason, ...fields } = material;
  return {
    ...fields,
    volatilityIndex: formatEditable(fields.volatilityIndex),
    impactWeight: formatEditable(fields.impactWeight),
    specificGravity: formatEditable(fields.specificGravity),
    dropMassMg: formatEditable(fields.dropMassMg),
    ceilingPercent: formatEditable(fields.ceilingPercent),
    constituents: getConstituentValues(fields.constituents, locale),
    odorDescriptors: fields.odorDescriptors.join(', '),
    aliases: fields.aliases.join('\n'),
  };
}
