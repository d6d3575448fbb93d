import type { Formula } from '@/shared/formulation/records/formula';
import { selectNextTrialNumber } from '../repositories/formula-repository';
import { commitChange } from '../workspace/commit-change';
import { requireFormula } from '../workspace/load-composition';
import type { Workspace } from '../workspace/workspace';
import { writeFormula } from '../workspace/write-formula';

/** Returns a copy of `source` under new formula and row ids. */
export function copyFormula({ services }: Workspace, source: Formula): Formula {
  const id = services.createId();
  const createdAt = services.getCurrentTime().toISOString();
  const items = source.items.map((item) => ({ ...item, id: services.createId(), formulaId: id }));
  return { ...source, id, items, createdAt, updatedAt: createdAt };
}

/** Returns an unsaved copy of `source` that is its child and its family's next trial. */
export function createNextTrial(workspace: Workspace, source: Formula): Formula {
  const { database } = workspace.store.getState();
  return {
    ...copyFormula(workspace, source),
    parentId: source.id,
    trialNumber: selectNextTrialNumber(database, source.rootId),
  };
}

/** Saves the family's next trial from the formula, after `edit` if given, and returns it. */
export function cloneTrial(
  workspace: Workspace,
  formulaId: string,
  edit: (source: Formula) => Formula = (source) => source,
): Formula {
  const state = workspace.store.getState();
  const trial = createNextTrial(workspace, edit(requireFormula(state, formulaId)));
  commitChange(workspace, () => writeFormula(state, trial));
  return trial;
}
