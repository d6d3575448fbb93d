import { createEmptyFormula } from '@/shared/formulation/records/formula';
import type { ItemSource } from '@/shared/formulation/records/formula-item';
import type { PartsBasis } from '@/shared/formulation/vocabulary';
import { upsertPreference } from '../repositories/preference-repository';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { writeFormula } from '../workspace/write-formula';
import { createRow } from './add-rows';

/** Saves a formula with one row per source, remembers `partsBasis` for the next one, and returns the new id. */
export function createFormula(
  workspace: Workspace,
  name: string,
  partsBasis: PartsBasis,
  sources: ItemSource[] = [],
): string {
  const id = workspace.services.createId();
  const createdAt = workspace.services.getCurrentTime().toISOString();
  const formula = createEmptyFormula({ id, name: name.trim(), partsBasis, createdAt });
  const items = sources.map((source) => createRow(workspace, id, source));
  commitChange(workspace, (state) => {
    writeFormula(state, { ...formula, items });
    upsertPreference(state.database, 'lastPartsBasis', partsBasis);
  });
  return id;
}
