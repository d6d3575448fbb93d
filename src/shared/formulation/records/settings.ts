import { z } from 'zod';
import { createRangeSchema } from './field-schemas';

export const bandLimitSchema = createRangeSchema(0, 100);

const bandSchema = z
  .tuple([bandLimitSchema, bandLimitSchema])
  .refine(([minimum, maximum]) => minimum <= maximum, 'The minimum is above the maximum');

// Absorbs the binary error of sums such as 33.4 + 33.3 + 33.3.
const SUM_TOLERANCE = 1e-9;

export const tierTargetsSchema = z
  .object({ top: bandSchema, heart: bandSchema, base: bandSchema })
  .refine(
    ({ top, heart, base }) => top[0] + heart[0] + base[0] <= 100 + SUM_TOLERANCE,
    'The three minimums add up to more than 100%',
  )
  .refine(
    ({ top, heart, base }) => top[1] + heart[1] + base[1] >= 100 - SUM_TOLERANCE,
    'The three maximums add up to less than 100%',
  );
export type TierTargets = z.output<typeof tierTargetsSchema>;

export const TARGET_KEY_BY_TIER = { Top: 'top', Heart: 'heart', Base: 'base' } as const;

export const DEFAULT_TIER_TARGETS: TierTargets = { top: [15, 30], heart: [30, 50], base: [25, 45] };

export const settingsSchema = z.object({
  unitsFirst: z.enum(['grams', 'drops']),
  targets: tierTargetsSchema,
  currencyCode: z.string().regex(/^[A-Z]{3}$/, 'Enter a three-letter code, such as EUR'),
});
export type Settings = z.output<typeof settingsSchema>;
