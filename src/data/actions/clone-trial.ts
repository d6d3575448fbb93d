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

/** Saves the family's next trial from the formula, after `edit` if given, and returns it. */
export function cloneTrial(
  workspace: Workspace,
  formulaId: string,
  edit: (source: Formula) => Formula = (source) => source,
): Formula {
  const state = workspace.store.getState();
  const source = requireFormula(state, formulaId);
  const trial: Formula = {
    ...copyFormula(workspace, edit(source)),
    parentId: source.id,
    trialNumber: selectNextTrialNumber(state.database, source.rootId),
  };
  commitChange(workspace, () => writeFormula(state, trial));
  return trial;
}
