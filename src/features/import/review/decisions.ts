import type { Material } from '@/shared/formulation/records/material';
import type { PartsBasis } from '@/shared/formulation/vocabulary';
import type { DraftRow } from '../reading/draft';

export type RowEdit = Partial<
  Pick<DraftRow, 'name' | 'parts' | 'unit' | 'dilutionPercent' | 'diluent' | 'solvent' | 'tier'>
> & {
  /** The user has seen the row's fault and keeps the row as it now is. */
  isChecked?: boolean;
  /** What becomes of a line that is not imported as a row. */
  disposal?: 'leftOut' | 'note' | 'title';
};

export interface FormulaEdit {
  name?: string;
  partsBasis?: PartsBasis;
  isFinishedPerfume?: boolean;
  convertsToGrams?: boolean;
}

/** The user's answers in the review. They are laid over the draft, which never changes. */
export interface Decisions {
  /** By the key of a formula's row, or of a listed material. */
  rowEdits: ReadonlyMap<string, RowEdit>;
  formulaEdits: ReadonlyMap<string, FormulaEdit>;
  /** By name key, so one choice covers every row of that name. `null` creates a material. */
  chosenMaterials: ReadonlyMap<string, Material | null>;
  acceptedProblemKeys: ReadonlySet<string>;
  /** What a price is for, where the list does not say. */
  pricedGrams: number;
}

export const NO_DECISIONS: Decisions = {
  rowEdits: new Map(),
  formulaEdits: new Map(),
  chosenMaterials: new Map(),
  acceptedProblemKeys: new Set(),
  pricedGrams: 1,
};

export function editRows(decisions: Decisions, rowKeys: string[], edit: RowEdit): Decisions {
  const rowEdits = new Map(decisions.rowEdits);
  for (const rowKey of rowKeys) rowEdits.set(rowKey, { ...rowEdits.get(rowKey), ...edit });
  return { ...decisions, rowEdits };
}

export function editFormula(
  decisions: Decisions,
  formulaKey: string,
  edit: FormulaEdit,
): Decisions {
  const mergedEdit = { ...decisions.formulaEdits.get(formulaKey), ...edit };
  return {
    ...decisions,
    formulaEdits: new Map(decisions.formulaEdits).set(formulaKey, mergedEdit),
  };
}

export function chooseMaterial(
  decisions: Decisions,
  nameKey: string,
  material: Material | null,
): Decisions {
  return {
    ...decisions,
    chosenMaterials: new Map(decisions.chosenMaterials).set(nameKey, material),
  };
}

export function acceptProblem(decisions: Decisions, problemKey: string): Decisions {
  return {
    ...decisions,
    acceptedProblemKeys: new Set(decisions.acceptedProblemKeys).add(problemKey),
  };
}
