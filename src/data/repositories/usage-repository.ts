import type { Database } from '@/shared/database-driver';
import type { Formula } from '@/shared/formulation/records/formula';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';

export type FormulaUsage = Pick<Formula, 'id' | 'name' | 'trialNumber'>;

/** Returns the formulas that have a row of the material. A negative `limit` returns all. */
export function selectMaterialUsages(
  database: Database,
  materialId: string,
  limit = -1,
): FormulaUsage[] {
  return database.getAll(
    `SELECT id, name, trial_number AS trialNumber FROM material_usages
     JOIN formulas ON id = formula_id WHERE material_id = ? ORDER BY search_name, trial_number LIMIT ?`,
    [materialId, limit],
  );
}

/** Returns the formulas that have a row of the accord. */
export function selectAccordUsages(database: Database, accordId: string): FormulaUsage[] {
  return database.getAll(
    `SELECT id, name, trial_number AS trialNumber FROM accord_usages
     JOIN formulas ON id = formula_id WHERE accord_id = ? ORDER BY search_name, trial_number`,
    [accordId],
  );
}

/** Returns how many levels of formulas contain the accord: 0 when none uses it. */
export function selectUsageDepth(database: Database, accordId: string): number {
  const row = database.getFirst<{ depth: number }>(
    `WITH RECURSIVE containers (id, depth) AS (
       SELECT ?, 0
       UNION SELECT formula_id, depth + 1 FROM accord_usages JOIN containers ON accord_id = id
       WHERE depth <= ?
     ) SELECT max(depth) AS depth FROM containers`,
    [accordId, SIZE_LIMITS.accordDepth],
  );
  return row?.depth ?? 0;
}

/** Finds the material entries through the stored rows, so it runs before those are replaced. */
export function deleteOutdatedUsages(database: Database, formula: Formula): void {
  database.run(
    `DELETE FROM material_usages WHERE formula_id = ?1 AND material_id IN (
       SELECT value ->> 'materialId' FROM formula_items, json_each(items) WHERE formula_id = ?1
     ) AND material_id NOT IN (SELECT value FROM json_each(?2))`,
    [formula.id, serializeMaterialIds(formula)],
  );
  database.run('DELETE FROM accord_usages WHERE formula_id = ?', [formula.id]);
}

/** Adds the entries of `formula.items` that the reverse indexes lack. */
export function insertUsages(database: Database, formula: Formula): void {
  database.run('INSERT OR IGNORE INTO material_usages SELECT value, ? FROM json_each(?)', [
    formula.id,
    serializeMaterialIds(formula),
  ]);
  for (const { accordFormulaId } of formula.items.filter((item) => 'accordFormulaId' in item)) {
    database.run('INSERT OR IGNORE INTO accord_usages VALUES (?, ?)', [
      formula.id,
      accordFormulaId,
    ]);
  }
}

function serializeMaterialIds({ items }: Formula): string {
  return JSON.stringify(
    items.filter((item) => 'materialId' in item).map((item) => item.materialId),
  );
}

export function selectMaterialUsageCount(database: Database, materialId: string): number {
  const sql = 'SELECT count(*) AS usageCount FROM material_usages WHERE material_id = ?';
  return database.getFirst<{ usageCount: number }>(sql, [materialId])?.usageCount ?? 0;
}
