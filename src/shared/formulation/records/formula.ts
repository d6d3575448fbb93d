import { z } from 'zod';
import { CARRIERS, GRADES, PARTS_BASES } from '../vocabulary';
import {
  createIntegerSchema,
  createNameSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
  NOTES_MAX_LENGTH,
  timestampSchema,
} from './field-schemas';
import type { FormulaItem } from './formula-item';

export const FORMULA_NAME_MAX_LENGTH = 60;

export const formulaHeaderSchema = z.object({
  id: idSchema,
  name: createNameSchema(FORMULA_NAME_MAX_LENGTH),
  rootId: idSchema,
  parentId: idSchema.nullable(),
  trialNumber: createIntegerSchema(1, 1_000_000),
  carrier: z.enum(CARRIERS),
  bottleMl: createIntegerSchema(10, 100),
  grade: z.enum(GRADES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  partsBasis: z.enum(PARTS_BASES).default('volume'),
  targetTotal: z.literal([100, 1000]).default(100),
  batchMode: z.enum(['bottle', 'mass']).default('bottle'),
  batchGrams: createRangeSchema(0.5, 50_000).default(10),
  strengthPercent: createRangeSchema(0.1, 100).default(18),
  notes: createTextSchema(NOTES_MAX_LENGTH).default(''),
  isAccord: z.boolean().default(false),
});

/** Every field of a formula except its rows. */
export type FormulaHeader = z.output<typeof formulaHeaderSchema>;

export interface Formula extends FormulaHeader {
  items: FormulaItem[];
}

/** Creates trial 1 of a new family: no rows, 50 mL of Eau de Parfum in alcohol. */
export function createEmptyFormula(
  fields: Pick<Formula, 'id' | 'name' | 'partsBasis' | 'createdAt'>,
): Formula {
  return {
    ...fields,
    rootId: fields.id,
    parentId: null,
    trialNumber: 1,
    carrier: 'Alcohol96',
    bottleMl: 50,
    grade: 'EDP',
    updatedAt: fields.createdAt,
    targetTotal: 100,
    batchMode: 'bottle',
    batchGrams: 10,
    strengthPercent: 18,
    notes: '',
    isAccord: false,
    items: [],
  };
}

/** Returns `formula` with `parts[index]` on each row. */
export function replaceParts(formula: Formula, parts: readonly number[]): Formula {
  const items = formula.items.map((item, index) => ({
    ...item,
    parts: parts[index] ?? item.parts,
  }));
  return { ...formula, items };
}
