import { z } from 'zod';
import { formatFormulaName } from '@/shared/format/format-formula-names';
import { batchRecordSchema, type BatchRecord } from '@/shared/formulation/records/batch-record';
import { evaluationSchema, type Evaluation } from '@/shared/formulation/records/evaluation';
import { formulaHeaderSchema, type Formula } from '@/shared/formulation/records/formula';
import { formulaItemSchema, type FormulaItem } from '@/shared/formulation/records/formula-item';
import { inventoryEntrySchema } from '@/shared/formulation/records/inventory-entry';
import { macerationSchema, type Maceration } from '@/shared/formulation/records/maceration';
import { materialSchema, type Material } from '@/shared/formulation/records/material';
import { settingsSchema } from '@/shared/formulation/records/settings';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import { RefusalError } from '@/shared/refusal-error';
import { BUILT_IN_MATERIALS } from '../reference/built-in-materials';
import { runStepsSync, scaleSteps, type Steps } from '../workspace/steps';
import {
  assertAccordLinks,
  assertParentLinks,
  assertRowsWithAccords,
} from './assert-formula-links';
import type { Backup } from './backup';
import { getTextField, labelRecord, parseBackupRecord } from './parse-backup-record';
import { parseBackupSections } from './parse-backup-sections';
import { reassignIds } from './reassign-ids';

export { isBackupText } from './parse-backup-sections';

interface Section<Value> {
  schema: z.ZodType<Value>;
  /** Names an unvalidated record in a refusal. */
  getLabel(record: unknown, index: number): string;
  /** Unique within the section. */
  getKey(record: Value): string;
  /** Checks a record's references. Returns the fault, in the user's words, if there is one. */
  findFault?(record: Value): string | undefined;
  onRead?(record: Value): void;
}

const backupSettingsSchema = settingsSchema.partial({ currencyCode: true });

const MISSING_FORMULA = 'its formula is not in the backup';
const MISSING_MATERIAL = 'its material is not in the backup';
const ITEM_COUNT_FAULT = `a formula can have at most ${SIZE_LIMITS.rowsPerFormula} rows`;
const RECORDS_PER_STEP = 100;

/** Validates the whole file. Throws a `RefusalError` that names the first faulty record. */
export function readBackup(text: string): Backup {
  return runStepsSync(readBackupInSteps(text));
}

export function* readBackupInSteps(text: string): Steps<Backup> {
  const sections = parseBackupSections(text);
  const materials = yield* scaleSteps(readMaterials(sections.materials), 0, 0.1);
  const materialsById = indexById([...BUILT_IN_MATERIALS, ...materials]);
  const formulas = yield* scaleSteps(readFormulaHeaders(sections.formulas), 0.1, 0.2);
  const formulasById = indexById(formulas);
  assertParentLinks(formulasById);
  yield* scaleSteps(attachItems(sections.items, formulasById, materialsById), 0.2, 0.9);
  assertAccordLinks(formulasById);
  assertRowsWithAccords(formulasById);

  const evaluations = readSection<Evaluation>(sections.evaluations, {
    ...describeFormulaSection('Evaluation', formulasById),
    schema: evaluationSchema,
  });
  const macerations = readSection<Maceration>(sections.macerations, {
    ...describeFormulaSection('Maceration', formulasById),
    schema: macerationSchema,
  });
  const inventory = readSection(sections.inventory, {
    schema: inventoryEntrySchema,
    getLabel(record, index) {
      const material = materialsById.get(getTextField(record, 'materialId') ?? '');
      return `Price and stock ${material ? `of “${material.name}”` : index + 1}`;
    },
    getKey: ({ materialId }) => materialId,
    findFault: ({ materialId }) => (materialsById.has(materialId) ? undefined : MISSING_MATERIAL),
  });
  const batchRecords = readBatchRecords(sections.batchRecords, formulasById);

  return reassignIds({
    exportedAt: sections.exportedAt,
    materials: materials.map((material) => ({
      ...material,
      isCustom: true,
      pairingIds: material.pairingIds.filter((id) => materialsById.has(id)),
    })),
    formulas,
    evaluations: yield* scaleSteps(evaluations, 0.9, 0.92),
    macerations: yield* scaleSteps(macerations, 0.92, 0.93),
    inventory: yield* scaleSteps(inventory, 0.93, 0.95),
    batchRecords: yield* scaleSteps(batchRecords, 0.95, 1),
    settings: parseBackupRecord(backupSettingsSchema, sections.settings, () => 'Settings'),
  });
}

function* readSection<Value>(records: unknown[], section: Section<Value>): Steps<Value[]> {
  const schema = z.compile(section.schema);
  const keys = new Set<string>();
  const values: Value[] = [];
  for (let index = 0; index < records.length; index += 1) {
    const getLabel = (): string => section.getLabel(records[index], index);
    const value = parseBackupRecord(schema, records[index], getLabel);
    const key = section.getKey(value);
    const fault = keys.has(key) ? 'it is in the backup twice' : section.findFault?.(value);
    if (fault) throw new RefusalError(`${getLabel()}: ${fault}.`);
    keys.add(key);
    values.push(value);
    section.onRead?.(value);
    if (index % RECORDS_PER_STEP === 0) yield index / records.length;
  }
  return values;
}

function readMaterials(records: unknown[]): Steps<Material[]> {
  return readSection(records, {
    schema: materialSchema,
    getLabel: (record, index) => labelRecord('Material', record, index),
    getKey: ({ id }) => id,
  });
}

function* readFormulaHeaders(records: unknown[]): Steps<Formula[]> {
  const headers = yield* readSection(records, {
    schema: formulaHeaderSchema,
    getLabel: (record, index) => labelRecord('Formula', record, index),
    getKey: ({ id }) => id,
  });
  return headers.map((header) => ({ ...header, items: [] }));
}

/** Appends each row to the `items` of its formula. */
function attachItems(
  records: unknown[],
  formulasById: Map<string, Formula>,
  materialsById: Map<string, Material>,
): Steps<FormulaItem[]> {
  return readSection(records, {
    schema: formulaItemSchema,
    getLabel(record, index) {
      const formula = formulasById.get(getTextField(record, 'formulaId') ?? '');
      return formula
        ? `Row ${formula.items.length + 1} of ${formatFormulaName(formula)}`
        : `Formula row ${index + 1}`;
    },
    getKey: ({ id }) => id,
    findFault(item) {
      const formula = formulasById.get(item.formulaId);
      if (!formula) return MISSING_FORMULA;
      if (formula.items.length === SIZE_LIMITS.rowsPerFormula) return ITEM_COUNT_FAULT;
      if ('materialId' in item && !materialsById.has(item.materialId)) return MISSING_MATERIAL;
      if ('accordFormulaId' in item && !formulasById.has(item.accordFormulaId)) {
        return 'its accord is not in the backup';
      }
      return undefined;
    },
    onRead: (item) => formulasById.get(item.formulaId)?.items.push(item),
  });
}

function readBatchRecords(
  records: unknown[],
  formulasById: Map<string, Formula>,
): Steps<BatchRecord[]> {
  const section = describeFormulaSection('Batch', formulasById);
  const weighingFormulaIds = new Set<string>();
  return readSection<BatchRecord>(records, {
    ...section,
    schema: batchRecordSchema,
    getKey: ({ id }) => id,
    findFault: (record) =>
      record.finishedAt === null && weighingFormulaIds.has(record.formulaId)
        ? 'this formula already has a weighing in progress'
        : section.findFault?.(record),
    onRead: ({ formulaId, finishedAt }) => finishedAt ?? weighingFormulaIds.add(formulaId),
  });
}

/** For a section with at most one record per formula. */
function describeFormulaSection(
  noun: string,
  formulasById: Map<string, Formula>,
): Omit<Section<{ formulaId: string }>, 'schema' | 'onRead'> {
  return {
    getLabel(record, index) {
      const formula = formulasById.get(getTextField(record, 'formulaId') ?? '');
      return `${noun} ${formula ? `of ${formatFormulaName(formula)}` : index + 1}`;
    },
    getKey: ({ formulaId }) => formulaId,
    findFault: ({ formulaId }) => (formulasById.has(formulaId) ? undefined : MISSING_FORMULA),
  };
}

function indexById<Value extends { id: string }>(values: Value[]): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}
