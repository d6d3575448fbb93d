import { z } from 'zod';
import { SIZE_LIMITS } from '../size-limits';
import { SOLVENTS, TIERS } from '../vocabulary';
import {
  createNameSchema,
  createRangeSchema,
  dilutionPercentSchema,
  idSchema,
  timestampSchema,
} from './field-schemas';
import { formulaHeaderSchema } from './formula';
import { stockGramsSchema } from './inventory-entry';
import { MATERIAL_NAME_MAX_LENGTH } from './material';

const MAX_GRAMS = 1_000_000;
const MAX_LINE_COUNT = SIZE_LIMITS.rowsPerFormula + 1;
// Every step is replayed each time the record is shown.
const MAX_STEP_COUNT = 20_000;
// A scale factor divides by the target; this minimum keeps the quotient finite.
const MIN_TARGET_GRAMS = 1e-30;

const nameSchema = createNameSchema(MATERIAL_NAME_MAX_LENGTH);
// A sum of fractions can exceed 1 by its binary error.
const massFractionSchema = createRangeSchema(0, 1.000001);
const lineIndexSchema = z.int().min(0);
const pouredGramsSchema = createRangeSchema(0, MAX_GRAMS);

const weighingLineSchema = z.object({
  name: nameSchema,
  /** What the formula's row poured; `null` on the carrier's line. */
  source: z
    .union([
      z.object({ materialId: idSchema, tier: z.enum(TIERS) }),
      z.object({ accordFormulaId: idSchema }),
      z.object({ solvent: z.enum(SOLVENTS) }),
    ])
    .nullable(),
  dilutionPercent: dilutionPercentSchema,
  diluent: z.enum(SOLVENTS),
  /** Unrounded, and before any scale-up. */
  targetGrams: createRangeSchema(MIN_TARGET_GRAMS, MAX_GRAMS),
  specificGravity: createRangeSchema(0.5, 2),
  /** `null` for what is not measured in drops. */
  dropMassMg: createRangeSchema(1, 100).nullable(),
  /** The neat materials in the stock, as fractions of its mass. */
  components: z.array(
    z.object({
      materialId: idSchema,
      name: nameSchema,
      tier: z.enum(TIERS),
      massFraction: massFractionSchema,
    }),
  ),
  /** On an accord's line, the solvents that make up the rest of its mass. */
  solvents: z.array(z.object({ solvent: z.enum(SOLVENTS), massFraction: massFractionSchema })),
});
export type WeighingLine = z.output<typeof weighingLineSchema>;

const weighingStepSchema = z.discriminatedUnion('type', [
  /** `pouredGrams` is the line's new total, earlier pours included. */
  z.object({ type: z.literal('pour'), lineIndex: lineIndexSchema, pouredGrams: pouredGramsSchema }),
  z.object({ type: z.enum(['skip', 'keep', 'scaleUp']), lineIndex: lineIndexSchema }),
]);
export type WeighingStep = z.output<typeof weighingStepSchema>;

/**
 * A weighing, in progress or finished. It copies all that it shows, so later edits cannot change
 * it, and the material and accord ids inside it may name records that have been deleted.
 */
export const batchRecordSchema = z
  .object({
    id: idSchema,
    formulaId: idSchema,
    startedAt: timestampSchema,
    /** `null` while in progress. A formula has at most one such record. */
    finishedAt: timestampSchema.nullable(),
    formula: formulaHeaderSchema.pick({
      name: true,
      trialNumber: true,
      partsBasis: true,
      targetTotal: true,
      carrier: true,
      batchMode: true,
      bottleMl: true,
      grade: true,
      batchGrams: true,
      strengthPercent: true,
    }),
    /** In the formula's order, the carrier last. */
    lines: z.array(weighingLineSchema).min(1),
    /** Everything that the user did, in order. The poured amounts are derived from these. */
    steps: z.array(weighingStepSchema),
    /** What finishing took from stock. */
    deductions: z.array(z.object({ materialId: idSchema, grams: stockGramsSchema })),
  })
  .refine(({ lines }) => lines.length <= MAX_LINE_COUNT, 'A batch can have at most 500 rows')
  .refine(({ steps }) => steps.length <= MAX_STEP_COUNT, 'A weighing can have at most 20,000 steps')
  .refine(
    ({ lines, steps }) => steps.every((step) => step.lineIndex < lines.length),
    'A weighing step names a row that the batch does not have',
  );
export type BatchRecord = z.output<typeof batchRecordSchema>;
