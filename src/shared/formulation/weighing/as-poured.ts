import { roundHalfUp, sumBy } from '../arithmetic';
import { composeFormula } from '../compose-formula';
import type { Catalog } from '../composition';
import { normalizeParts } from '../normalize';
import type { BatchRecord, WeighingLine } from '../records/batch-record';
import { formulaHeaderSchema, replaceParts, type Formula } from '../records/formula';
import { createItem, type FormulaItem, type ItemSource } from '../records/formula-item';
import { createEstimatedMaterial, type Material } from '../records/material';
import { createRowLine } from './create-batch-record';
import {
  calculateDeviationGrams,
  calculateProgress,
  type LineProgress,
  type WeighingProgress,
} from './weighing-progress';

/** True when some amount is off its target, and at least one material went in. */
export function canSaveAsPoured({ lines }: WeighingProgress): boolean {
  return (
    lines.some((progress) => calculateDeviationGrams(progress) !== 0) &&
    lines.some(({ line, pouredGrams }) => line.components.length > 0 && pouredGrams > 0)
  );
}

/** Returns an estimated material for each poured material that has since been deleted. */
export function recreateDeletedMaterials(
  record: BatchRecord,
  catalog: Catalog,
  createdAt: string,
): Material[] {
  const materials = getPouredLines(record)
    .flatMap(({ line }) => line.components)
    .filter(({ materialId }) => !catalog.findMaterial(materialId))
    .map(({ materialId, name, tier }) =>
      createEstimatedMaterial({ id: materialId, name, defaultTier: tier, createdAt }),
    );
  return [...new Map(materials.map((material) => [material.id, material])).values()];
}

/**
 * Returns `formula` with the rows and the batch that reproduce the record's poured grams, whatever
 * it holds now. The rows have no ids yet.
 */
export function createAsPouredFormula(
  record: BatchRecord,
  formula: Formula,
  catalog: Catalog,
): Formula {
  const { partsBasis, targetTotal, carrier } = record.formula;
  const itemsInGrams = getPouredLines(record).flatMap((progress) =>
    createItemsInGrams(progress, formula, catalog),
  );
  const { rows } = composeFormula({ ...formula, partsBasis, items: itemsInGrams }, catalog);
  const items = rows.map(({ item, massPerPart }) => ({ ...item, parts: item.parts / massPerPart }));
  const batchFields = createBatchFields(
    sumBy(itemsInGrams, (item) => item.parts),
    calculateProgress(record).pouredGrams,
  );
  const asPoured = { ...formula, ...batchFields, partsBasis, targetTotal, carrier, items };
  return replaceParts(asPoured, normalizeParts(asPoured));
}

/** Returns the lines of the concentrate that were not left out. */
function getPouredLines(record: BatchRecord): LineProgress[] {
  return calculateProgress(record).lines.filter(
    ({ line, pouredGrams }) => line.source !== null && pouredGrams > 0,
  );
}

/** An accord that has been edited or deleted is replaced by what it held when it was poured. */
function createItemsInGrams(
  { line, pouredGrams }: LineProgress,
  formula: Formula,
  catalog: Catalog,
): FormulaItem[] {
  const { source, dilutionPercent, diluent } = line;
  if (source === null) return [];
  const createPouredItem = (itemSource: ItemSource, massFraction: number): FormulaItem => ({
    ...createItem('', formula.id, itemSource),
    parts: pouredGrams * massFraction,
  });
  const item = { ...createPouredItem(source, 1), dilutionPercent, diluent };
  if (!('accordFormulaId' in source)) return [item];

  if (catalog.findFormula(source.accordFormulaId)) {
    const [row] = composeFormula({ ...formula, id: '', items: [item] }, catalog).rows;
    if (row && getContentKey(createRowLine(row, pouredGrams)) === getContentKey(line))
      return [item];
  }
  return [
    ...line.components.map(({ materialId, tier, massFraction }) =>
      createPouredItem({ materialId, tier }, massFraction),
    ),
    ...line.solvents.map(({ solvent, massFraction }) =>
      createPouredItem({ solvent }, massFraction),
    ),
  ];
}

function getContentKey({ components, solvents }: WeighingLine): string {
  return JSON.stringify([
    components.map(({ materialId, massFraction }) => [materialId, massFraction.toPrecision(6)]),
    solvents.map(({ solvent, massFraction }) => [solvent, massFraction.toPrecision(6)]),
  ]);
}

/** What was poured no longer has a grade's exact strength, so the batch is stated by mass. */
function createBatchFields(
  concentrateGrams: number,
  totalGrams: number,
): Pick<Formula, 'batchMode' | 'batchGrams' | 'strengthPercent'> {
  const clampToField = (value: number, field: 'batchGrams' | 'strengthPercent'): number => {
    const { minValue, maxValue } = formulaHeaderSchema.shape[field].unwrap();
    return Math.min(maxValue ?? Infinity, Math.max(minValue ?? 0, roundHalfUp(value, 4)));
  };
  return {
    batchMode: 'mass',
    batchGrams: clampToField(totalGrams, 'batchGrams'),
    strengthPercent: clampToField((concentrateGrams / totalGrams) * 100, 'strengthPercent'),
  };
}
