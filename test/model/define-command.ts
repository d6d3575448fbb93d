import fc from 'fast-check';
import { selectBatchRecords } from '@/data/repositories/batch-record-repository';
import { selectEvaluation } from '@/data/repositories/evaluation-repository';
import { selectFormulaHeaders } from '@/data/repositories/formula-repository';
import { requireFormula } from '@/data/workspace/load-composition';
import type { Workspace, WorkspaceState } from '@/data/workspace/workspace';
import { RefusalError } from '@/shared/refusal-error';
import { listMaterialIds, type Model, type ModelFormula } from './workspace-model';

/** A restart replaces `workspace`. */
export interface RunningApp {
  workspace: Workspace;
}

/** The random arguments of one command, resolved against the model's current data. */
export interface CommandContext {
  model: Model;
  app: RunningApp;
  workspace: Workspace;
  formulaId: string;
  formula: ModelFormula;
  otherFormulaId: string;
  materialId: string;
  /** From 1 to 20. */
  amount: number;
}

const generateIndex = fc.nat(30);

export function selectCyclic<Value>(values: Value[], index: number) {
  return values[index % values.length];
}

/** `run` acts on the app and on the model, which must then agree. */
export function defineCommand(
  name: string,
  run: (context: CommandContext) => unknown,
): fc.Arbitrary<fc.AsyncCommand<Model, RunningApp>> {
  return fc
    .tuple(generateIndex, generateIndex, generateIndex, fc.integer({ min: 1, max: 20 }))
    .map(([formulaIndex, otherFormulaIndex, materialIndex, amount]) => ({
      check: () => true,
      toString: () => `${name}(${[formulaIndex, otherFormulaIndex, materialIndex, amount]})`,
      async run(model, app) {
        const { formulas } = model.data;
        const formulaId = selectCyclic(Object.keys(formulas), formulaIndex);
        await run({
          model,
          app,
          workspace: app.workspace,
          formulaId,
          formula: formulas[formulaId],
          otherFormulaId: selectCyclic(Object.keys(formulas), otherFormulaIndex),
          materialId: selectCyclic(listMaterialIds(model.data), materialIndex),
          amount,
        });
        expectAppToMatchModel(app.workspace.store.getState(), model);
      },
    }));
}

/** Expects `action` to succeed if the model allows it and to be refused if not. Returns `isAllowed`. */
export function attemptAction(isAllowed: boolean, action: () => unknown) {
  if (isAllowed) action();
  else expect(action).toThrow(RefusalError);
  return isAllowed;
}

function expectAppToMatchModel(state: WorkspaceState, { data }: Model) {
  const formulaIds = selectFormulaHeaders(state.database).map(({ id }) => id);
  const customMaterials = [...state.materialsById.values()].filter(({ isCustom }) => isCustom);
  const inventory = [...state.inventoryByMaterialId];

  expect(Object.fromEntries(formulaIds.map((id) => [id, readFormula(state, id)]))).toEqual(
    mapValues(data.formulas, ({ batches, ...formula }) => ({
      ...formula,
      batches: Object.fromEntries(batches.map(({ id, isFinished }) => [id, isFinished])),
    })),
  );
  expect(customMaterials.map(({ id }) => id).sort()).toEqual([...data.customMaterialIds].sort());
  expect(Object.fromEntries(inventory.map(([id, { stockGrams }]) => [id, stockGrams]))).toEqual(
    mapValues(data.stock, (grams) => expect.closeTo(grams, 4)),
  );
}

function readFormula(state: WorkspaceState, formulaId: string) {
  const { rootId, parentId, trialNumber, items } = requireFormula(state, formulaId);
  const batches = selectBatchRecords(state.database, formulaId);
  return {
    rootId,
    parentId,
    trialNumber,
    rows: items.map(({ materialId, accordFormulaId, parts }) => ({
      sourceId: materialId ?? accordFormulaId,
      isAccord: !materialId,
      parts,
    })),
    note: selectEvaluation(state.database, formulaId)?.notes0m ?? '',
    batches: Object.fromEntries(batches.map(({ id, finishedAt }) => [id, finishedAt !== null])),
  };
}

function mapValues<Value>(record: Record<string, Value>, map: (value: Value) => unknown) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, map(value)]));
}
