import { addRows } from '@/data/actions/add-rows';
import { cloneTrial } from '@/data/actions/clone-trial';
import { createFormula } from '@/data/actions/create-formula';
import { deleteFormula, type DeletedFormula } from '@/data/actions/delete-formula';
import { removeRow } from '@/data/actions/remove-row';
import { stepHistory } from '@/data/actions/step-history';
import { undeleteFormula } from '@/data/actions/undelete-formula';
import { updateEvaluation } from '@/data/actions/update-evaluation';
import { updateRowFields } from '@/data/actions/update-row-fields';
import { requireFormula } from '@/data/workspace/load-composition';
import { attemptAction, defineCommand, type CommandContext } from './define-command';
import {
  canStoreRows,
  createModelFormula,
  isSourceUsed,
  listTrialNumbers,
  type ModelRow,
} from './workspace-model';

function editRows(
  { model, formulaId, formula }: CommandContext,
  rows: ModelRow[],
  edit: () => void,
) {
  if (!attemptAction(canStoreRows(model.data, formulaId, rows), edit)) return;
  const undo = model.session.histories[formulaId]?.undo ?? [];
  model.session.histories[formulaId] = { undo: [...undo, formula.rows], redo: [] };
  formula.rows = rows;
}

function addRow(context: CommandContext, sourceId: string, isAccord: boolean) {
  const { workspace, formulaId, formula } = context;
  const source = isAccord
    ? { accordFormulaId: sourceId }
    : { materialId: sourceId, tier: 'Heart' as const };
  editRows(context, [...formula.rows, { sourceId, isAccord, parts: 1 }], () =>
    addRows(workspace, formulaId, [source]),
  );
}

function readLastItemId({ workspace, formulaId }: CommandContext) {
  return requireFormula(workspace.store.getState(), formulaId).items.at(-1).id;
}

/** A step that needs a deleted material or accord is refused, and stays in the history. */
function stepModelHistory(
  { model, workspace, formulaId, formula }: CommandContext,
  direction: 'undo' | 'redo',
) {
  const history = model.session.histories[formulaId];
  const rows = history?.[direction].at(-1);
  const isAllowed = !rows || canStoreRows(model.data, formulaId, rows);
  if (!attemptAction(isAllowed, () => stepHistory(workspace, formulaId, direction)) || !rows)
    return;
  history[direction].pop();
  history[direction === 'undo' ? 'redo' : 'undo'].push(formula.rows);
  formula.rows = rows;
}

function deleteModelFormula({
  model: { data, session },
  workspace,
  formulaId,
  formula,
}: CommandContext) {
  // The other commands need a formula to act on.
  if (Object.keys(data.formulas).length === 1) return;
  let deleted: DeletedFormula;
  if (
    !attemptAction(
      !isSourceUsed(data, formulaId),
      () => (deleted = deleteFormula(workspace, formulaId)),
    )
  )
    return;

  const children = Object.values(data.formulas).filter(({ parentId }) => parentId === formulaId);
  children.forEach((child) => (child.parentId = null));
  delete data.formulas[formulaId];

  session.undoFormulaDeletion = () => {
    const isAllowed = !data.formulas[formulaId] && canStoreRows(data, formulaId, formula.rows);
    if (!attemptAction(isAllowed, () => undeleteFormula(workspace, deleted))) return;
    const trialNumbers = listTrialNumbers(data, formula.rootId);
    if (trialNumbers.includes(formula.trialNumber))
      formula.trialNumber = Math.max(...trialNumbers) + 1;
    children.forEach((child) => (child.parentId = formulaId));
    data.formulas[formulaId] = formula;
  };
}

export const FORMULA_COMMANDS = [
  defineCommand('createFormula', ({ model, workspace }) => {
    const id = createFormula(workspace, 'Sketch', 'weight');
    model.data.formulas[id] = createModelFormula(id);
  }),
  defineCommand('cloneTrial', ({ model: { data }, workspace, formulaId, formula }) => {
    const { id } = cloneTrial(workspace, formulaId);
    data.formulas[id] = {
      ...createModelFormula(formula.rootId, formula.rows),
      parentId: formulaId,
      trialNumber: Math.max(...listTrialNumbers(data, formula.rootId)) + 1,
    };
  }),
  defineCommand('addMaterialRow', (context) => addRow(context, context.materialId, false)),
  defineCommand('addAccordRow', (context) => addRow(context, context.otherFormulaId, true)),
  defineCommand('raiseParts', (context) => {
    const { workspace, formulaId, formula, amount } = context;
    const row = formula.rows.at(-1);
    if (!row) return;
    const parts = row.parts + amount;
    editRows(context, [...formula.rows.slice(0, -1), { ...row, parts }], () =>
      updateRowFields(workspace, formulaId, readLastItemId(context), { parts }),
    );
  }),
  defineCommand('removeRow', (context) => {
    const { workspace, formulaId, formula } = context;
    if (formula.rows.length === 0) return;
    editRows(context, formula.rows.slice(0, -1), () =>
      removeRow(workspace, formulaId, readLastItemId(context)),
    );
  }),
  defineCommand('undo', (context) => stepModelHistory(context, 'undo')),
  defineCommand('redo', (context) => stepModelHistory(context, 'redo')),
  defineCommand('writeNote', ({ workspace, formulaId, formula, amount }) => {
    formula.note = `Note ${amount}`;
    updateEvaluation(workspace, formulaId, { notes0m: formula.note });
  }),
  defineCommand('deleteFormula', deleteModelFormula),
  defineCommand('undoFormulaDeletion', ({ model }) => model.session.undoFormulaDeletion?.()),
];
