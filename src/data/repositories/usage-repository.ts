import type { Database } from '@/shared/database-driver';
import type { Formula } from '@/shared/formulation/records/formula';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import type { Steps } from '../workspace/steps';

type FormulaUsage = Pick<Formula, 'id' | 'rootId' | 'name' | 'trialNumber'>;

/** Returns the formulas that have a row of the material. A negative `limit` returns all. */
export function selectMaterialUsages(
  database: Database,
  materialId: string,
  limit = -1,
): FormulaUsage[] {
  return database.getAll(
    `SELECT id, root_id AS rootId, name, trial_number AS trialNumber FROM material_usages
     JOIN formulas ON id = formula_id WHERE material_id = ? ORDER BY search_name, trial_number LIMIT ?`,
    [materialId, limit],
  );
}

interface UsageCounts {
  familyCount: number;
  trialCount: number;
}

export function selectMaterialUsageCounts(database: Database, materialId: string): UsageCounts {
  const counts = database.getFirst<UsageCounts>(
    `SELECT count(DISTINCT root_id) AS familyCount, count(*) AS trialCount FROM material_usages
     JOIN formulas ON id = formula_id WHERE material_id = ?`,
    [materialId],
  );
  return counts ?? { familyCount: 0, trialCount: 0 };
}

/** Returns the formulas that have a row of the accord. */
export function selectAccordUsages(database: Database, accordId: string): FormulaUsage[] {
  return database.getAll(
    `SELECT id, root_id AS rootId, name, trial_number AS trialNumber FROM accord_usages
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

/**
 * Returns the most rows that the formula, or any formula that contains it, has together with its
 * accords. An accord counts once, however often it is used.
 */
export function selectMaxRowsWithAccords(database: Database, formulaId: string): number {
  const row = database.getFirst<{ rowCount: number }>(
    `WITH RECURSIVE containers (id) AS (
       SELECT ? UNION SELECT formula_id FROM accord_usages JOIN containers ON accord_id = id
     ), members (container_id, id) AS (
       SELECT id, id FROM containers
       UNION SELECT container_id, accord_id FROM accord_usages JOIN members ON formula_id = id
     ) SELECT sum(item_count) AS rowCount FROM members CROSS JOIN formulas USING (id)
     GROUP BY container_id ORDER BY rowCount DESC LIMIT 1`,
    [formulaId],
  );
  return row?.rowCount ?? 0;
}

/**
 * Brings the reverse indexes in line with `formula.items`. It finds the outdated material entries
 * through the stored rows, so it runs before those are replaced.
 */
export function replaceUsages(database: Database, formula: Formula): void {
  const parameters = [formula.id, JSON.stringify(listMaterialIds(formula))];
  database.run(
    `DELETE FROM material_usages WHERE formula_id = ?1 AND material_id IN (
       SELECT value ->> 'materialId' FROM formula_items, json_each(items) WHERE formula_id = ?1
     ) AND material_id NOT IN (SELECT value FROM json_each(?2))`,
    parameters,
  );
  database.run(
    'INSERT OR IGNORE INTO material_usages SELECT value, ? FROM json_each(?)',
    parameters,
  );
  database.run('DELETE FROM accord_usages WHERE formula_id = ?', [formula.id]);
  insertAccordUsages(database, formula);
}

/** Indexes formulas that have no entries yet. Writing by material avoids touching pages at random. */
export function* insertUsagesInBulk(database: Database, formulas: Formula[]): Steps<void> {
  const formulaIdsByMaterialId = new Map<string, string[]>();
  for (const formula of formulas) {
    insertAccordUsages(database, formula);
    for (const materialId of listMaterialIds(formula)) {
      const formulaIds = formulaIdsByMaterialId.get(materialId);
      if (formulaIds) formulaIds.push(formula.id);
      else formulaIdsByMaterialId.set(materialId, [formula.id]);
    }
    yield 0;
  }
  for (const [index, materialId] of [...formulaIdsByMaterialId.keys()].sort().entries()) {
    database.run('INSERT OR IGNORE INTO material_usages SELECT ?, value FROM json_each(?)', [
      materialId,
      JSON.stringify(formulaIdsByMaterialId.get(materialId)),
    ]);
    yield index / formulaIdsByMaterialId.size;
  }
}

function insertAccordUsages(database: Database, { id, items }: Formula): void {
  for (const { accordFormulaId } of items.filter((item) => 'accordFormulaId' in item)) {
    database.run('INSERT OR IGNORE INTO accord_usages VALUES (?, ?)', [id, accordFormulaId]);
  }
}

function listMaterialIds({ items }: Formula): string[] {
  return items.filter((item) => 'materialId' in item).map((item) => item.materialId);
}
