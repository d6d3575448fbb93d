import {
  createItem,
  type FormulaItem,
  type ItemSource,
} from '@/shared/formulation/records/formula-item';
import type { Workspace } from '../workspace/workspace';
import { editFormula } from './edit-formula';

/** Creates a row of 1 part, at its material's usual strength in the inventory, otherwise neat. */
export function createRow(
  { services, store }: Workspace,
  formulaId: string,
  source: ItemSource,
): FormulaItem {
  const item = createItem(services.createId(), formulaId, source);
  const entry =
    'materialId' in source && store.getState().inventoryByMaterialId.get(source.materialId);
  if (!entry) return item;
  return { ...item, dilutionPercent: entry.usualDilutionPercent, diluent: entry.usualDiluent };
}

/** Appends one row per source, as one undo step. */
export function addRows(workspace: Workspace, formulaId: string, sources: ItemSource[]): void {
  editFormula(workspace, formulaId, ({ formula }) => ({
    ...formula,
    items: [...formula.items, ...sources.map((source) => createRow(workspace, formulaId, source))],
  }));
}
