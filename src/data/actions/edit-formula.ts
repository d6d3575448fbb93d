import { composeFormula } from '@/shared/formulation/compose-formula';
import type { Catalog, Composition } from '@/shared/formulation/composition';
import type { Formula } from '@/shared/formulation/records/formula';
import { commitChange } from '../workspace/commit-change';
import { createCatalog, requireFormula } from '../workspace/load-composition';
import type { EditHistory, Workspace } from '../workspace/workspace';
import { writeFormula } from '../workspace/write-formula';

const MAX_UNDO_STEP_COUNT = 100;

/**
 * Saves the formula that `edit` returns as one undo step. Consecutive edits with the same
 * `mergeKey`, such as the keystrokes of one visit to a field, share a step.
 */
export function editFormula(
  workspace: Workspace,
  formulaId: string,
  edit: (composition: Composition, catalog: Catalog) => Formula,
  mergeKey?: string,
): void {
  commitChange(workspace, (state) => {
    const previous = requireFormula(state, formulaId);
    const catalog = createCatalog(state);
    const edited = edit(composeFormula(previous, catalog), catalog);
    if (hasSameContent(edited, previous)) return {};

    const updatedAt = workspace.services.getCurrentTime().toISOString();
    writeFormula(state, { ...edited, updatedAt }, previous);
    const history = recordEdit(state.historyByFormulaId.get(formulaId), previous, edited, mergeKey);
    return { historyByFormulaId: new Map(state.historyByFormulaId).set(formulaId, history) };
  });
}

function recordEdit(
  history: EditHistory | undefined,
  previous: Formula,
  edited: Formula,
  mergeKey: string | undefined,
): EditHistory {
  if (history && mergeKey !== undefined && history.mergeKey === mergeKey) {
    // Typing back the value held at focus cancels the step, so that every Undo changes something.
    const stepStart = history.undoStack.at(-1);
    const isCancelled = stepStart !== undefined && hasSameContent(edited, stepStart);
    return isCancelled ? { undoStack: history.undoStack.slice(0, -1), redoStack: [] } : history;
  }
  const undoStack = [...(history?.undoStack ?? []), previous].slice(-MAX_UNDO_STEP_COUNT);
  return { undoStack, redoStack: [], mergeKey };
}

function hasSameContent(formula: Formula, other: Formula): boolean {
  return JSON.stringify({ ...formula, updatedAt: other.updatedAt }) === JSON.stringify(other);
}
