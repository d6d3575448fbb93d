import { deleteMaterial, type DeletedMaterial } from '@/data/actions/delete-material';
import { finishWeighing } from '@/data/actions/finish-weighing';
import { recordWeighingStep } from '@/data/actions/record-weighing-step';
import { removeBatchRecord } from '@/data/actions/remove-batch-record';
import { saveInventoryEntry } from '@/data/actions/save-inventory-entry';
import { saveMaterial } from '@/data/actions/save-material';
import { undeleteMaterial } from '@/data/actions/undelete-material';
import { requireWeighing } from '@/data/workspace/write-batch-record';
import { buildInventoryEntry, buildMaterial } from '@test/builders';
import { attemptAction, defineCommand, selectCyclic, type CommandContext } from './define-command';
import { calculateNeatGrams, isSourceUsed } from './workspace-model';

function deleteModelMaterial({ model: { data, session }, workspace, materialId }: CommandContext) {
  const isAllowed = data.customMaterialIds.includes(materialId) && !isSourceUsed(data, materialId);
  let deleted: DeletedMaterial;
  if (!attemptAction(isAllowed, () => (deleted = deleteMaterial(workspace, materialId)))) return;

  const stockGrams = data.stock[materialId];
  data.customMaterialIds = data.customMaterialIds.filter((id) => id !== materialId);
  delete data.stock[materialId];

  session.undoMaterialDeletion = () => {
    undeleteMaterial(workspace, deleted);
    data.customMaterialIds.push(materialId);
    if (stockGrams !== undefined) data.stock[materialId] = stockGrams;
    session.undoMaterialDeletion = undefined;
  };
}

/** The first step fixes the rows, so edits before the weighing is finished change no deduction. */
function startWeighing({ model, workspace, formulaId, formula }: CommandContext) {
  const grams = calculateNeatGrams(model.data, formula.rows);
  if (Object.keys(grams).length === 0 || formula.batches.some(({ isFinished }) => !isFinished))
    return;
  recordWeighingStep(workspace, formulaId, { type: 'skip', lineIndex: 0 });
  const { id } = requireWeighing(workspace.store.getState(), formulaId);
  formula.batches.push({ id, isFinished: false, grams });
}

/** Pours 1 g of each line and keeps it. */
function finishModelWeighing({ model: { data }, workspace, formulaId, formula }: CommandContext) {
  const batch = formula.batches.find(({ isFinished }) => !isFinished);
  if (batch) {
    for (const lineIndex of requireWeighing(workspace.store.getState(), formulaId).lines.keys()) {
      recordWeighingStep(workspace, formulaId, { type: 'pour', lineIndex, pouredGrams: 1 });
      recordWeighingStep(workspace, formulaId, { type: 'keep', lineIndex });
    }
  }
  if (!attemptAction(batch !== undefined, () => finishWeighing(workspace, formulaId))) return;
  batch.isFinished = true;
  for (const [materialId, grams] of Object.entries(batch.grams)) {
    batch.grams[materialId] = Math.min(grams, data.stock[materialId] ?? 0);
    if (materialId in data.stock) data.stock[materialId] -= batch.grams[materialId];
  }
}

function removeBatch({ model: { data }, workspace, formula, amount }: CommandContext) {
  const batch = selectCyclic(formula.batches, amount);
  if (!batch) return;
  removeBatchRecord(workspace, batch.id, { restoresStock: true });
  formula.batches = formula.batches.filter((other) => other !== batch);
  for (const [materialId, grams] of Object.entries(batch.grams)) {
    if (batch.isFinished && materialId in data.stock) data.stock[materialId] += grams;
  }
}

export const STOCK_COMMANDS = [
  defineCommand('createMaterial', ({ model, workspace, materialId }) => {
    const id = workspace.services.createId();
    saveMaterial(workspace, buildMaterial(id, { pairingIds: [materialId] }));
    model.data.customMaterialIds.push(id);
  }),
  defineCommand('setStock', ({ model, workspace, materialId, amount }) => {
    saveInventoryEntry(workspace, buildInventoryEntry(materialId, { stockGrams: amount / 4 }));
    model.data.stock[materialId] = amount / 4;
  }),
  defineCommand('deleteMaterial', deleteModelMaterial),
  defineCommand('undoMaterialDeletion', ({ model }) => model.session.undoMaterialDeletion?.()),
  defineCommand('startWeighing', startWeighing),
  defineCommand('finishWeighing', finishModelWeighing),
  defineCommand('weighBatch', (context) => {
    startWeighing(context);
    finishModelWeighing(context);
  }),
  defineCommand('removeBatch', removeBatch),
];
