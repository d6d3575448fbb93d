import { deleteMaceration } from '../repositories/maceration-repository';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';

export function clearMaceration(workspace: Workspace, formulaId: string): void {
  commitChange(workspace, ({ database }) => deleteMaceration(database, formulaId));
}
