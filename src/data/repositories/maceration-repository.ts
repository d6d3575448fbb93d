import type { Database } from '@/shared/database-driver';
import type { Maceration } from '@/shared/formulation/records/maceration';
import { selectRecords } from '../database/json-records';

export function selectMaceration(database: Database, formulaId: string): Maceration | undefined {
  const sql = 'SELECT record FROM macerations WHERE formula_id = ?';
  return selectRecords<Maceration>(database, sql, [formulaId])[0];
}

export function upsertMaceration(database: Database, maceration: Maceration): void {
  database.run('REPLACE INTO macerations VALUES (?, ?)', [
    maceration.formulaId,
    JSON.stringify(maceration),
  ]);
}

export function deleteMaceration(database: Database, formulaId: string): void {
  database.run('DELETE FROM macerations WHERE formula_id = ?', [formulaId]);
}
