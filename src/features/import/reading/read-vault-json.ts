import { z } from 'zod';
import { RefusalError } from '@/shared/refusal-error';
import { extractNameDilution } from './extract-dilution';
import { isPlaceholder } from './labels';
import type { RawFormula, RawImport } from './raw-import';
import { truncateCell } from './table/read-cells';

const fieldSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) => {
    const text = String(value ?? '').trim();
    return isPlaceholder(text) ? '' : text;
  });

const headerSchema = z.object({ fid: fieldSchema, name: fieldSchema, notes: fieldSchema });

const vaultSchema = z.object({
  formulasMetaData: z.array(headerSchema).default([]),
  formulas: z.array(
    headerSchema.extend({
      ingredient: z.string(),
      quantity: fieldSchema,
      concentration: fieldSchema,
      dilutant: fieldSchema,
      exclude_from_calculation: fieldSchema,
    }),
  ),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusalError('This JSON file is incomplete or damaged. Export it again.');
  }
}

/** Reads a Perfumers Vault formula export, in which `concentration` is the dilution. */
export function readVaultJson(text: string): RawImport {
  const { data } = vaultSchema.safeParse(parseJson(text));
  if (!data) {
    throw new RefusalError(
      'This JSON file is neither a Mouillette backup nor a Perfumers Vault formula export. Export it as CSV instead.',
    );
  }
  const formulasById = new Map<string, RawFormula>(
    data.formulasMetaData.map(({ fid, name, notes }) => [
      fid || name,
      { name, notes: [notes], rows: [] },
    ]),
  );
  for (const [index, row] of data.formulas.entries()) {
    const formulaId = row.fid || row.name;
    const formula = formulasById.get(formulaId) ?? { name: row.name, notes: [], rows: [] };
    formula.name ||= row.name;
    formulasById.set(formulaId, formula);
    const {
      text: name,
      dilutionText,
      diluentText,
    } = extractNameDilution(truncateCell(row.ingredient));
    const isExcluded = ['1', 'true'].includes(row.exclude_from_calculation);
    const isNeat = row.concentration === '' || Number(row.concentration) === 100;
    formula.rows.push({
      key: String(index),
      sourceText: `${row.ingredient} ${row.quantity}`.trim(),
      name,
      amount: row.quantity ? { text: row.quantity } : undefined,
      dilutionText: isNeat ? dilutionText : row.concentration,
      diluentText: row.dilutant || diluentText,
      note: row.notes,
      fault: isExcluded ? 'is excluded from the calculation in Perfumers Vault' : undefined,
    });
  }
  return { formulas: [...formulasById.values()], materials: [], decimalSeparator: '.' };
}
