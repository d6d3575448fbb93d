import { runTransaction } from '../database/transaction';
import type { Workspace, WorkspaceState } from './workspace';

/**
 * Runs `write` in one transaction and only then updates the store, with the fields that `write`
 * returns. If anything throws, neither the database nor the store has changed.
 */
export function commitChange(
  { store }: Workspace,
  write: (state: WorkspaceState) => Partial<WorkspaceState> | void,
): void {
  const state = store.getState();
  const changedFields = runTransaction(state.database, () => write(state));
  store.setState({ ...changedFields });
}
