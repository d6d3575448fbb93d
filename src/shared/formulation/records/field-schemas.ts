import { z } from 'zod';

// Schema messages are shown beside form fields and in refusals, so they use the user's words.

export function createRangeSchema(minimum: number, maximum: number): z.ZodNumber {
  const error = `Enter a number from ${minimum} to ${maximum}`;
  return z.number({ error }).min(minimum, { error }).max(maximum, { error });
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  return createRangeSchema(minimum, maximum).int({ error: 'Enter a whole number' });
}

// SQLite's bindings cut a text value at its first NUL character.
const storableTextSchema = z.string().regex(/^[^\0]*$/, { error: 'Remove the hidden character' });

export function createTextSchema(maxLength: number): z.ZodString {
  return storableTextSchema.max(maxLength, { error: `Use at most ${maxLength} characters` });
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).regex(/\S/, { error: 'Enter a name' });
}

export const NOTES_MAX_LENGTH = 2000;

export const idSchema = storableTextSchema.min(1).max(200);
export const timestampSchema = z.iso.datetime({ offset: true });
export const dilutionPercentSchema = createRangeSchema(0.001, 100);
