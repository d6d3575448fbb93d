import type { Database } from '@/shared/database-driver';
import { foldText } from '@/shared/format/fold-text';
import type { FormulaSummary } from './formula-repository';

export interface FormulaChoice extends FormulaSummary {
  itemCount: number;
  isAccord: boolean;
}

export interface FormulaChoiceCriteria {
  query: string;
  order: keyof typeof ORDER_CLAUSES;
  excludedId?: string;
}

const ORDER_CLAUSES = {
  accordsFirst: 'is_accord DESC, search_name, trial_number',
  recentFirst: 'updated_at DESC',
};

/** Returns the first `limit` formulas whose name contains `query`, without reading their rows. */
export function selectFormulaChoices(
  database: Database,
  { query, order, excludedId = '' }: FormulaChoiceCriteria,
  limit: number,
): FormulaChoice[] {
  return database
    .getAll<Omit<FormulaChoice, 'isAccord'> & { isAccord: number }>(
      `SELECT id, name, trial_number AS trialNumber, item_count AS itemCount, is_accord AS isAccord
       FROM formulas WHERE id <> ? AND instr(search_name, ?) > 0
       ORDER BY ${ORDER_CLAUSES[order]} LIMIT ?`,
      [excludedId, foldText(query), limit],
    )
    .map((row) => ({ ...row, isAccord: row.isAccord === 1 }));
}
