import type { Workspace } from '../workspace/workspace';
import { editRow } from './edit-row';

export function removeRow(workspace: Workspace, formulaId: string, itemId: string): void {
  editRow(workspace, formulaId, itemId, () => []);
}
