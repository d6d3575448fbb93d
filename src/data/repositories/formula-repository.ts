import type { Database } from '@/shared/database-driver';
import { foldText } from '@/shared/format/fold-text';
import type { Formula, FormulaHeader } from '@/shared/formulation/records/formula';
import { parseItems, serializeItems } from './stored-items';
import { replaceUsages } from './usage-repository';

/** Enough of a formula to name it in a list. */
export type FormulaSummary = Pick<Formula, 'id' | 'name' | 'trialNumber'>;

type HeaderRow = Omit<FormulaHeader, 'isAccord'> & { isAccord: number };

const HEADER_COLUMNS = `id, name, root_id AS rootId, parent_id AS parentId,
  trial_number AS trialNumber, carrier, bottle_ml AS bottleMl, grade, created_at AS createdAt,
  updated_at AS updatedAt, parts_basis AS partsBasis, target_total AS targetTotal,
  batch_mode AS batchMode, batch_grams AS batchGrams, strength_percent AS strengthPercent, notes,
  is_accord AS isAccord`;

export function selectFormula(database: Database, formulaId: string): Formula | undefined {
  const row = database.getFirst<HeaderRow & { items: string }>(
    `SELECT ${HEADER_COLUMNS}, items FROM formulas JOIN formula_items ON formula_id = id WHERE id = ?`,
    [formulaId],
  );
  if (!row) return undefined;
  return { ...row, isAccord: row.isAccord === 1, items: parseItems(row.items, formulaId) };
}

export function selectFormulaHeaders(database: Database): FormulaHeader[] {
  return database
    .getAll<HeaderRow>(`SELECT ${HEADER_COLUMNS} FROM formulas ORDER BY id`)
    .map((row) => ({ ...row, isAccord: row.isAccord === 1 }));
}

export function selectFamilyTrials(database: Database, rootId: string): FormulaSummary[] {
  return database.getAll(
    'SELECT id, name, trial_number AS trialNumber FROM formulas WHERE root_id = ? ORDER BY trial_number',
    [rootId],
  );
}

export function selectNextTrialNumber(database: Database, rootId: string): number {
  const sql = 'SELECT max(trial_number) AS trialNumber FROM formulas WHERE root_id = ?';
  return (database.getFirst<{ trialNumber: number | null }>(sql, [rootId])?.trialNumber ?? 0) + 1;
}

interface FormulaCounts {
  formulaCount: number;
  itemCount: number;
}

export function selectFormulaCounts(database: Database): FormulaCounts {
  const sql = 'SELECT count(*) AS formulaCount, total(item_count) AS itemCount FROM formulas';
  return database.getFirst<FormulaCounts>(sql) ?? { formulaCount: 0, itemCount: 0 };
}

/** Writes a formula that is already validated. */
export function upsertFormula(database: Database, formula: Formula): void {
  upsertFormulaHeader(database, formula);
  replaceUsages(database, formula);
  upsertFormulaItems(database, formula);
}

/** For an edit that keeps every row's source, and for a bulk load, which ends with `insertUsagesInBulk`. */
export function upsertFormulaWithoutUsages(database: Database, formula: Formula): void {
  upsertFormulaHeader(database, formula);
  upsertFormulaItems(database, formula);
}

/** An upsert, because REPLACE would cascade. */
function upsertFormulaHeader(database: Database, formula: Formula): void {
  database.run(
    `INSERT INTO formulas (id, created_at, name, search_name, root_id, parent_id, trial_number,
       carrier, bottle_ml, grade, parts_basis, target_total, batch_mode, batch_grams,
       strength_percent, notes, is_accord, item_count, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = ?3, search_name = ?4, root_id = ?5, parent_id = ?6,
       trial_number = ?7, carrier = ?8, bottle_ml = ?9, grade = ?10, parts_basis = ?11,
       target_total = ?12, batch_mode = ?13, batch_grams = ?14, strength_percent = ?15,
       notes = ?16, is_accord = ?17, item_count = ?18, updated_at = ?19`,
    [
      formula.id,
      formula.createdAt,
      formula.name,
      foldText(formula.name),
      formula.rootId,
      formula.parentId,
      formula.trialNumber,
      formula.carrier,
      formula.bottleMl,
      formula.grade,
      formula.partsBasis,
      formula.targetTotal,
      formula.batchMode,
      formula.batchGrams,
      formula.strengthPercent,
      formula.notes,
      Number(formula.isAccord),
      formula.items.length,
      formula.updatedAt,
    ],
  );
}

function upsertFormulaItems(database: Database, formula: Formula): void {
  database.run('REPLACE INTO formula_items VALUES (?, ?)', [
    formula.id,
    serializeItems(formula.items),
  ]);
}
