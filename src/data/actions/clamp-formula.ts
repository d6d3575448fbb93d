import { clampMaterial } from '@/shared/formulation/clamp';
import { replaceParts } from '@/shared/formulation/records/formula';
import type { Workspace } from '../workspace/workspace';
import { editFormula } from './edit-formula';

export function clampFormula(workspace: Workspace, formulaId: string, materialId: string): void {
  editFormula(workspace, formulaId, (composition) =>
    replaceParts(composition.formula, clampMaterial(composition, materialId)),
  );
}
