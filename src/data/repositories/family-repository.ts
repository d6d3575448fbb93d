import type { Database } from '@/shared/database-driver';
import { foldText } from '@/shared/format/fold-text';

interface FamilySummary {
  rootId: string;
  /** The most recently edited trial whose name matches. */
  formulaId: string;
  trialCount: number;
}

/** Returns the first `limit` families with a trial whose name contains `searchText`, newest first. */
export function selectFamilies(
  database: Database,
  searchText: string,
  limit: number,
): FamilySummary[] {
  return database.getAll(
    `SELECT root_id AS rootId, id AS formulaId,
       (SELECT count(*) FROM formulas WHERE root_id = trial.root_id) AS trialCount
     FROM formulas AS trial
     WHERE instr(search_name, ?1) AND NOT EXISTS (
       SELECT 1 FROM formulas
       WHERE root_id = trial.root_id AND instr(search_name, ?1)
         AND (updated_at, trial_number, id) > (trial.updated_at, trial.trial_number, trial.id)
     )
     ORDER BY updated_at DESC LIMIT ?2`,
    [foldText(searchText), limit],
  );
}

export function selectFamilyCount(database: Database): number {
  const sql = 'SELECT count(DISTINCT root_id) AS familyCount FROM formulas';
  return database.getFirst<{ familyCount: number }>(sql)?.familyCount ?? 0;
}

export function selectChildTrialIds(database: Database, formulaId: string): string[] {
  return database
    .getAll<{ id: string }>('SELECT id FROM formulas WHERE parent_id = ?', [formulaId])
    .map(({ id }) => id);
}

export function updateParentId(database: Database, formulaId: string, parentId: string): void {
  database.run('UPDATE formulas SET parent_id = ? WHERE id = ?', [parentId, formulaId]);
}

/** Cascades to the trial's rows and records, and sets its children's `parent_id` to null. */
export function deleteTrial(database: Database, formulaId: string): void {
  database.run('DELETE FROM formulas WHERE id = ?', [formulaId]);
}
