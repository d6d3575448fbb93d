import { convertParts } from '@/shared/formulation/convert-basis';
import { replaceParts } from '@/shared/formulation/records/formula';
import type { PartsBasis } from '@/shared/formulation/vocabulary';
import type { Workspace } from '../workspace/workspace';
import { editFormula } from './edit-formula';

/** Without `keepsBlend`, the same parts are read in the new basis. */
export function changePartsBasis(
  workspace: Workspace,
  formulaId: string,
  { partsBasis, keepsBlend }: { partsBasis: PartsBasis; keepsBlend: boolean },
): void {
  editFormula(workspace, formulaId, (composition) => {
    const formula = { ...composition.formula, partsBasis };
    return keepsBlend ? replaceParts(formula, convertParts(composition, partsBasis)) : formula;
  });
}
