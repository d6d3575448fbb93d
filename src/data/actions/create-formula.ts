import { createEmptyFormula } from '@/shared/formulation/records/formula';
import type { PartsBasis } from '@/shared/formulation/vocabulary';
import { upsertPreference } from '../repositories/preference-repository';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';
import { writeFormula } from '../workspace/write-formula';

/** Saves an empty formula, remembers `partsBasis` for the next one, and returns the new id. */
export function createFormula(workspace: Workspace, name: string, partsBasis: PartsBasis): string {
  const id = workspace.services.createId();
  const createdAt = workspace.services.getCurrentTime().toISOString();
  commitChange(workspace, (state) => {
    writeFormula(state, createEmptyFormula({ id, name: name.trim(), partsBasis, createdAt }));
    upsertPreference(state.database, 'lastPartsBasis', partsBasis);
  });
  return id;
}
