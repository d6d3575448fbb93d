import { normalizeParts } from '@/shared/formulation/normalize';
import { replaceParts } from '@/shared/formulation/records/formula';
import type { Workspace } from '../workspace/workspace';
import { editFormula } from './edit-formula';

export function normalizeFormula(workspace: Workspace, formulaId: string): void {
  editFormula(workspace, formulaId, ({ formula }) =>
    replaceParts(formula, normalizeParts(formula)),
  );
}
