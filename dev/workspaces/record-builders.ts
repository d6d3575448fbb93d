import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { evaluationSchema, type Evaluation } from '@/shared/formulation/records/evaluation';
import {
  inventoryEntrySchema,
  type InventoryEntry,
} from '@/shared/formulation/records/inventory-entry';
import { createEmptyFormula, type Formula } from '@/shared/formulation/records/formula';
import { formulaItemSchema, type FormulaItem } from '@/shared/formulation/records/formula-item';
import { createEstimatedMaterial, type Material } from '@/shared/formulation/records/material';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

/** A custom Heart material with SG 0.90, 20 mg drops and no ceiling, named after its id. */
export function buildMaterial(id: string, fields: Partial<Material> = {}): Material {
  return {
    ...createEstimatedMaterial({ id, name: id, defaultTier: 'Heart', createdAt: CREATED_AT }),
    specificGravity: 0.9,
    dropMassMg: 20,
    isEstimated: false,
    ...fields,
  };
}

/** A formula named after its id. Row ids are `<id>-<index>`; a row's tier defaults to the built-in's, else Heart. */
export function buildFormula(
  id: string,
  rows: Partial<FormulaItem>[] = [],
  fields: Partial<Formula> = {},
): Formula {
  const items = rows.map((row, index) => {
    const builtIn = BUILT_IN_MATERIALS.find(
      (material) => 'materialId' in row && material.id === row.materialId,
    );
    const defaults = { parts: 1, locked: false, tier: builtIn?.defaultTier ?? 'Heart' };
    return formulaItemSchema.parse({ id: `${id}-${index}`, formulaId: id, ...defaults, ...row });
  });
  const formula = createEmptyFormula({ id, name: id, partsBasis: 'volume', createdAt: CREATED_AT });
  return { ...formula, items, ...fields };
}

export function buildInventoryEntry(
  materialId: string,
  fields: Partial<InventoryEntry>,
): InventoryEntry {
  return inventoryEntrySchema.parse({ materialId, ...fields });
}

export function buildEvaluation(formulaId: string, fields: Partial<Evaluation>): Evaluation {
  return evaluationSchema.parse({ formulaId, updatedAt: CREATED_AT, ...fields });
}
