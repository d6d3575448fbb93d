import { FORMULA_NAME_MAX_LENGTH, type Formula } from '@/shared/formulation/records/formula';
import { commitChange } from '../workspace/commit-change';
import { requireFormula } from '../workspace/load-composition';
import type { Workspace } from '../workspace/workspace';
import { writeFormula } from '../workspace/write-formula';
import { copyFormula } from './clone-trial';

/** Saves a copy of the formula as trial 1 of a new family, and returns it. */
export function createFormulaFromCopy(workspace: Workspace, formulaId: string): Formula {
  const copy = copyFormula(workspace, requireFormula(workspace.store.getState(), formulaId));
  const suffixedName = `${copy.name} copy`;
  const formula: Formula = {
    ...copy,
    name: suffixedName.length <= FORMULA_NAME_MAX_LENGTH ? suffixedName : copy.name,
    rootId: copy.id,
    parentId: null,
    trialNumber: 1,
  };
  commitChange(workspace, (state) => writeFormula(state, formula));
  return formula;
}
