import { runTransaction } from '../database/transaction';
import { recordChange } from '../repositories/backup-status-repository';
import type { Workspace, WorkspaceState } from './workspace';

/**
 * Runs `write` in one transaction and only then updates the store, with the fields that `write`
 * returns. If anything throws, neither the database nor the store has changed.
 */
export function commitChange(
  { services, store }: Workspace,
  write: (state: WorkspaceState) => Partial<WorkspaceState> | void,
): void {
  const state = store.getState();
  const changedFields = runTransaction(state.database, () => {
    recordChange(state.database, services.getCurrentTime());
    return write(state);
  });
  store.setState({ ...changedFields });
}
