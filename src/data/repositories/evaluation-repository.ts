import type { Database } from '@/shared/database-driver';
import type { Evaluation } from '@/shared/formulation/records/evaluation';
import { selectRecords } from '../database/json-records';

export function selectEvaluation(database: Database, formulaId: string): Evaluation | undefined {
  const sql = 'SELECT record FROM evaluations WHERE formula_id = ?';
  return selectRecords<Evaluation>(database, sql, [formulaId])[0];
}

export function upsertEvaluation(database: Database, evaluation: Evaluation): void {
  database.run('REPLACE INTO evaluations VALUES (?, ?)', [
    evaluation.formulaId,
    JSON.stringify(evaluation),
  ]);
}
