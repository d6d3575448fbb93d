import { z } from 'zod';
import type { Locale } from '@/shared/format/locale';
import { parseNumberInput } from '@/shared/format/parse-number-input';

/** Reads a number field's text and checks the value against `schema`. */
export function createNumberTextSchema(
  locale: Locale,
  schema: z.ZodType<number>,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseNumberInput(text, locale, schema);
    if (result.isValid) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

/** As `createNumberTextSchema`, but a blank field is `null`. */
export function createOptionalNumberTextSchema(
  locale: Locale,
  schema: z.ZodType<number>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createNumberTextSchema(locale, schema).nullable());
}
