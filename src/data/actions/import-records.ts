import { z } from 'zod';
import { sumBy } from '@/shared/formulation/arithmetic';
import { formulaHeaderSchema, type Formula } from '@/shared/formulation/records/formula';
import { formulaItemSchema } from '@/shared/formulation/records/formula-item';
import {
  inventoryEntrySchema,
  type InventoryEntry,
} from '@/shared/formulation/records/inventory-entry';
import { materialSchema, type Material } from '@/shared/formulation/records/material';
import { parseRecord } from '@/shared/formulation/records/parse-record';
import { RefusalError } from '@/shared/refusal-error';
import {
  selectFormulaCounts,
  upsertFormulaWithoutUsages,
} from '../repositories/formula-repository';
import { upsertInventoryEntry } from '../repositories/inventory-repository';
import { upsertMaterial } from '../repositories/material-repository';
import { insertUsagesInBulk } from '../repositories/usage-repository';
import { assertMaterialCapacity } from '../workspace/assert-material-capacity';
import { assertWithinLimit } from '../workspace/assert-within-limit';
import { commitLongChange } from '../workspace/commit-long-change';
import { scaleSteps, type ReportProgress, type Steps } from '../workspace/steps';
import type { Workspace, WorkspaceState } from '../workspace/workspace';

type ImportedEntry = Partial<InventoryEntry> & Pick<InventoryEntry, 'materialId'>;

export interface ImportedRecords {
  materials: Material[];
  inventory: ImportedEntry[];
  /** Without accord rows. */
  formulas: Formula[];
}

/** Adds the records in one transaction. It never changes a value that the workspace already holds. */
export function importRecords(
  workspace: Workspace,
  records: ImportedRecords,
  reportProgress?: ReportProgress,
): Promise<void> {
  return commitLongChange(
    workspace,
    function* (state) {
      const changedFields = yield* scaleSteps(writeRecords(state, records), 0, 0.8);
      yield* scaleSteps(insertUsagesInBulk(state.database, records.formulas), 0.8, 1);
      return changedFields;
    },
    reportProgress,
  );
}

function assertCapacity(state: WorkspaceState, { materials, formulas }: ImportedRecords): void {
  const { formulaCount, itemCount } = selectFormulaCounts(state.database);
  assertMaterialCapacity(state, materials.length);
  assertWithinLimit('formulas', formulaCount + formulas.length);
  assertWithinLimit('rowsPerWorkspace', itemCount + sumBy(formulas, ({ items }) => items.length));
  for (const { items } of formulas) assertWithinLimit('rowsPerFormula', items.length);
}

function fillUnknownFields(
  stored: InventoryEntry | undefined,
  imported: ImportedEntry,
): ImportedEntry {
  if (!stored) return imported;
  return {
    ...stored,
    price: stored.price ?? imported.price,
    stockGrams: stored.stockGrams ?? imported.stockGrams,
    supplier: stored.supplier || imported.supplier,
    storageLocation: stored.storageLocation || imported.storageLocation,
  };
}

function* writeRecords(
  state: WorkspaceState,
  records: ImportedRecords,
): Steps<Partial<WorkspaceState>> {
  assertCapacity(state, records);
  const { materials, inventory, formulas } = records;
  const recordCount = materials.length + inventory.length + formulas.length;
  const materialsById = new Map(state.materialsById);
  const inventoryByMaterialId = new Map(state.inventoryByMaterialId);

  const assertMaterialExists = (materialId: string): void => {
    if (!materialsById.has(materialId))
      throw new RefusalError('A material of this import has been deleted');
  };

  for (const [index, record] of materials.entries()) {
    const material = parseRecord(materialSchema, record);
    upsertMaterial(state.database, material);
    materialsById.set(material.id, material);
    yield index / recordCount;
  }
  for (const [index, record] of inventory.entries()) {
    assertMaterialExists(record.materialId);
    const stored = inventoryByMaterialId.get(record.materialId);
    const entry = parseRecord(inventoryEntrySchema, fillUnknownFields(stored, record));
    upsertInventoryEntry(state.database, entry);
    inventoryByMaterialId.set(entry.materialId, entry);
    yield (materials.length + index) / recordCount;
  }
  const itemSchema = z.compile(formulaItemSchema);
  for (const [index, formula] of formulas.entries()) {
    const items = formula.items.map((item) => parseRecord(itemSchema, item));
    for (const item of items) if ('materialId' in item) assertMaterialExists(item.materialId);
    upsertFormulaWithoutUsages(state.database, {
      ...parseRecord(formulaHeaderSchema, formula),
      items,
    });
    yield (materials.length + inventory.length + index) / recordCount;
  }
  return { materialsById, inventoryByMaterialId };
}
