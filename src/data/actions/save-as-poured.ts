import type { Formula } from '@/shared/formulation/records/formula';
import {
  createAsPouredFormula,
  recreateDeletedMaterials,
} from '@/shared/formulation/weighing/as-poured';
import { commitChange } from '../workspace/commit-change';
import { createCatalog, requireFormula } from '../workspace/load-composition';
import type { Workspace } from '../workspace/workspace';
import { requireBatchRecord } from '../workspace/write-batch-record';
import { writeFormula } from '../workspace/write-formula';
import { writeMaterials } from '../workspace/write-materials';
import { createNextTrial } from './clone-trial';

/** Saves what the record poured as its family's next trial, and returns that trial. */
export function saveAsPoured(workspace: Workspace, batchId: string): Formula {
  const state = workspace.store.getState();
  const record = requireBatchRecord(state, batchId);
  const createdAt = workspace.services.getCurrentTime().toISOString();
  const materials = recreateDeletedMaterials(record, createCatalog(state), createdAt);
  const materialsById = new Map([
    ...state.materialsById,
    ...materials.map((material) => [material.id, material] as const),
  ]);
  const nextState = { ...state, materialsById };
  const source = requireFormula(state, record.formulaId);
  const asPoured = createAsPouredFormula(record, source, createCatalog(nextState));
  const trial = createNextTrial(workspace, asPoured);
  commitChange(workspace, () => {
    writeFormula(nextState, trial);
    return { materialsById: writeMaterials(state, materials) };
  });
  return trial;
}
