import { lightFormat } from 'date-fns/lightFormat';
import { macerationSchema } from '@/shared/formulation/records/maceration';
import { parseRecord } from '@/shared/formulation/records/parse-record';
import { upsertMaceration } from '../repositories/maceration-repository';
import { commitChange } from '../workspace/commit-change';
import { requireFormula } from '../workspace/load-composition';
import type { Workspace } from '../workspace/workspace';

/** Starts or replaces the formula's maceration. Only the local calendar date of `startDate` is kept. */
export function saveMaceration(
  workspace: Workspace,
  formulaId: string,
  { startDate, targetDays }: { startDate: Date; targetDays: number },
): void {
  const maceration = parseRecord(macerationSchema, {
    formulaId,
    startDate: lightFormat(startDate, 'yyyy-MM-dd'),
    targetDays,
  });
  commitChange(workspace, (state) => {
    requireFormula(state, formulaId);
    upsertMaceration(state.database, maceration);
  });
}
