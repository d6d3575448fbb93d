import { z } from 'zod';
import { createIntegerSchema, idSchema } from './field-schemas';

export const macerationSchema = z.object({
  formulaId: idSchema,
  /** A local calendar date, `YYYY-MM-DD`. */
  startDate: z.iso.date(),
  targetDays: createIntegerSchema(1, 90),
});
export type Maceration = z.output<typeof macerationSchema>;
