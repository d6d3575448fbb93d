import { commitChange } from '../workspace/commit-change';
import { requireFormula } from '../workspace/load-composition';
import type { EditHistory, Workspace } from '../workspace/workspace';
import { writeFormula } from '../workspace/write-formula';

/** Undoes or redoes one edit. The formula's position in its family is never part of an edit. */
export function stepHistory(
  workspace: Workspace,
  formulaId: string,
  direction: 'undo' | 'redo',
): void {
  commitChange(workspace, (state) => {
    const { undoStack = [], redoStack = [] } = state.historyByFormulaId.get(formulaId) ?? {};
    const snapshot = (direction === 'undo' ? undoStack : redoStack).at(-1);
    if (!snapshot) return {};

    const current = requireFormula(state, formulaId);
    const { rootId, parentId, trialNumber } = current;
    const updatedAt = workspace.services.getCurrentTime().toISOString();
    writeFormula(state, { ...snapshot, rootId, parentId, trialNumber, updatedAt }, current);

    const history: EditHistory =
      direction === 'undo'
        ? { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, current] }
        : { undoStack: [...undoStack, current], redoStack: redoStack.slice(0, -1) };
    return { historyByFormulaId: new Map(state.historyByFormulaId).set(formulaId, history) };
  });
}
