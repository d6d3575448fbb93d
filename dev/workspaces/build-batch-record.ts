import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { composeFormula } from '@/shared/formulation/compose-formula';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import type { Formula } from '@/shared/formulation/records/formula';
import type { Material } from '@/shared/formulation/records/material';
import { createBatchRecord } from '@/shared/formulation/weighing/create-batch-record';
import { calculateProgress, createPourStep } from '@/shared/formulation/weighing/weighing-progress';

const STARTED_AT = '2027-01-05T09:00:00.000Z';

interface BatchRecordOptions extends Partial<BatchRecord> {
  /** The custom materials and the accords that the formula uses. */
  materials?: Material[];
  formulas?: Formula[];
  /** How many lines are poured on target; all by default. */
  pouredLineCount?: number;
}

/** A weighing of `formula` with the id `<formula id>-batch`, in progress unless `finishedAt` is given. */
export function buildBatchRecord(
  formula: Formula,
  { materials = [], formulas = [], pouredLineCount, ...fields }: BatchRecordOptions = {},
): BatchRecord {
  const composition = composeFormula(formula, {
    findMaterial: (id) => [...materials, ...BUILT_IN_MATERIALS].find((record) => record.id === id),
    findFormula: (id) => formulas.find((record) => record.id === id),
  });
  const record = createBatchRecord(composition, {
    id: `${formula.id}-batch`,
    startedAt: fields.finishedAt ?? STARTED_AT,
  });
  const pouredLines = calculateProgress(record).lines.slice(0, pouredLineCount);
  return { ...record, steps: pouredLines.map((line) => createPourStep(line)), ...fields };
}
