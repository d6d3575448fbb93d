import type { z } from 'zod';
import { RefusalError } from '@/shared/refusal-error';

/** The user's word for a field, where it is not the field's name split into words. */
const FIELD_LABELS = new Map(
  Object.entries({
    accordFormulaId: 'accord',
    amount: 'price',
    batchGrams: 'batch mass',
    bottleMl: 'bottle volume',
    casNumber: 'CAS number',
    ceilingPercent: 'ceiling',
    createdAt: 'creation date',
    currencyCode: 'currency',
    defaultTier: 'tier',
    dilutionPercent: 'dilution',
    dropMassMg: 'drop mass',
    exportedAt: 'export date',
    finishedAt: 'finish date',
    formulaId: 'formula',
    id: 'identifier',
    isAccord: 'accord mark',
    isCustom: 'custom mark',
    isEstimated: 'estimate mark',
    isFurocoumarinFree: 'furocoumarin-free mark',
    isSingleChemical: 'single-chemical mark',
    locked: 'lock',
    massPercent: 'percentage of a constituent',
    materialId: 'material',
    notes0m: 'note at 0 min',
    notes30m: 'note at 30 min',
    notes4h: 'note at 4 h',
    notes24h: 'note at 24 h',
    notes: 'note',
    pairingIds: 'list of pairings',
    parentId: 'parent trial',
    parts: 'number of parts',
    rootId: 'family of trials',
    startedAt: 'start date',
    stockGrams: 'stock',
    strengthPercent: 'strength',
    targetDays: 'number of days',
    unitsFirst: 'unit shown first',
    updatedAt: 'date of the last change',
    top: 'Top target',
    heart: 'Heart target',
    base: 'Base target',
  }),
);

const MAX_QUOTED_NAME_LENGTH = 60;

/** Returns `Formula “Iris”`, or `Formula 3` for a record without a usable name. */
export function labelRecord(noun: string, record: unknown, index: number): string {
  const name = getTextField(record, 'name')?.trim();
  return name ? `${noun} “${name.slice(0, MAX_QUOTED_NAME_LENGTH)}”` : `${noun} ${index + 1}`;
}

/** Reads a field of a record that has not been validated yet. */
export function getTextField(record: unknown, fieldName: string): string | undefined {
  const value = (record as Record<string, unknown> | null)?.[fieldName];
  return typeof value === 'string' ? value : undefined;
}

/** Validates `record`. The refusal names the record by `getLabel`, then the field and the fault. */
export function parseBackupRecord<Output>(
  schema: z.ZodType<Output>,
  record: unknown,
  getLabel: () => string,
): Output {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const issue = schema.safeParse(record, { reportInput: true }).error?.issues[0];
  throw new RefusalError(`${getLabel()}: ${issue && describeIssue(issue)}.`);
}

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') return issue.message.replace(/^./, (first) => first.toLowerCase());
  const fieldName = issue.path.filter((key) => typeof key === 'string').at(-1);
  if (fieldName === undefined) return 'this entry is not readable';
  const label = FIELD_LABELS.get(fieldName) ?? fieldName.replace(/[A-Z]/g, ' $&').toLowerCase();
  return `the ${label} ${describeFault(issue)}`;
}

function describeFault(issue: z.core.$ZodIssue): string {
  if ((issue.input ?? '') === '') return 'is missing';
  if (issue.code === 'invalid_value') return `is not one of ${issue.values.join(', ')}`;
  if (issue.code === 'too_small' && issue.origin === 'number') return `is below ${issue.minimum}`;
  if (issue.code === 'too_big' && issue.origin === 'number') {
    return `is above ${issue.maximum.toLocaleString('en')}`;
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `is longer than ${issue.maximum.toLocaleString('en')} characters`;
  }
  if (issue.code === 'invalid_type' && issue.expected === 'number') return 'is not a number';
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'is not a whole number';
  return 'is not valid';
}
