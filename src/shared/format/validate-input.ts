import type { z } from 'zod';

export type InputResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

/** Returns the valid value, or the message to show beside its field. */
export function validateInput<Value>(schema: z.ZodType<Value>, input: unknown): InputResult<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { isValid: true, value: result.data };
  return { isValid: false, message: result.error.issues[0]?.message ?? result.error.message };
}
