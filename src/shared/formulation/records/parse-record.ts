import type { z } from 'zod';
import { validateInput } from '../../format/validate-input';
import { RefusalError } from '../../refusal-error';

/** Validates `record`, and refuses with the first issue's message. */
export function parseRecord<Output>(schema: z.ZodType<Output>, record: unknown): Output {
  const result = validateInput(schema, record);
  if (!result.isValid) throw new RefusalError(result.message);
  return result.value;
}
