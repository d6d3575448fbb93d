import type { FormulaHeader } from '@/shared/formulation/records/formula';
import type { Workspace } from '../workspace/workspace';
import { editFormula } from './edit-formula';

export type EditableFormulaFields = Partial<
  Omit<FormulaHeader, 'id' | 'rootId' | 'parentId' | 'trialNumber' | 'createdAt' | 'updatedAt'>
>;

export function updateFormulaFields(
  workspace: Workspace,
  formulaId: string,
  fields: EditableFormulaFields,
  mergeKey?: string,
): void {
  editFormula(workspace, formulaId, ({ formula }) => ({ ...formula, ...fields }), mergeKey);
}
