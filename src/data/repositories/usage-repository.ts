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

/** Brings the reverse indexes in line with `formula.items`; unchanged entries are not rewritten. */
export function replaceUsages(database: Database, { id, items }: Formula): void {
  const materialIds = items.flatMap((item) => ('materialId' in item ? item.materialId : []));
  const accordIds = items.flatMap((item) =>
    'accordFormulaId' in item ? item.accordFormulaId : [],
  );
  for (const [table, column, usedIds] of [
    ['material_usages', 'material_id', materialIds],
    ['accord_usages', 'accord_id', accordIds],
  ] as const) {
    const parameters = [id, JSON.stringify(usedIds)];
    database.run(
      `DELETE FROM ${table} WHERE formula_id = ? AND ${column} NOT IN (SELECT value FROM json_each(?))`,
      parameters,
    );
    database.run(`INSERT OR IGNORE INTO ${table} SELECT ?, value FROM json_each(?)`, parameters);
  }
}

export function selectMaterialUsageCount(database: Database, materialId: string): number {
  const sql = 'SELECT count(*) AS usageCount FROM material_usages WHERE material_id = ?';
  return database.getFirst<{ usageCount: number }>(sql, [materialId])?.usageCount ?? 0;
}
