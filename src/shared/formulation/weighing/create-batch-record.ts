import { sumBy } from '../arithmetic';
import { calculateBatch, canMeasureInDrops } from '../batch';
import type { ComposedRow, Composition } from '../composition';
import { listIngredients, type Stock } from '../ingredients';
import { batchRecordSchema, type BatchRecord, type WeighingLine } from '../records/batch-record';
import { getItemSource } from '../records/formula-item';
import { SOLVENT_PROPERTIES, SOLVENTS, type Carrier, type Solvent } from '../vocabulary';

/** Copies the formula's current batch into a record that has no steps yet. */
export function createBatchRecord(
  composition: Composition,
  fields: Pick<BatchRecord, 'id' | 'startedAt'>,
): BatchRecord {
  const { formula } = composition;
  const batch = calculateBatch(composition);
  const lines = [
    ...batch.lines.map(({ row, grams }) => createRowLine(row, grams)),
    createCarrierLine(formula.carrier, batch.carrierGrams),
  ];
  return {
    ...fields,
    formulaId: formula.id,
    finishedAt: null,
    formula: batchRecordSchema.shape.formula.parse(formula),
    lines: lines.filter((line) => line.targetGrams > 0),
    steps: [],
    deductions: [],
  };
}

export function createRowLine(row: ComposedRow, targetGrams: number): WeighingLine {
  return {
    name: row.name,
    source: getItemSource(row.item),
    dilutionPercent: row.item.dilutionPercent,
    diluent: row.item.diluent,
    targetGrams,
    specificGravity: row.specificGravity,
    dropMassMg: canMeasureInDrops(row) ? row.dropMassMg : null,
    components: row.components.map(({ material, tier, massFraction }) => ({
      materialId: material.id,
      name: material.name,
      tier,
      massFraction,
    })),
    solvents: row.accord ? listSolvents(row) : [],
  };
}

function createCarrierLine(carrier: Carrier, targetGrams: number): WeighingLine {
  return {
    ...SOLVENT_PROPERTIES[carrier],
    source: null,
    dilutionPercent: 100,
    diluent: carrier,
    targetGrams,
    dropMassMg: null,
    components: [],
    solvents: [],
  };
}

/** Sums the solvent rows and the diluents inside an accord row. */
function listSolvents(row: ComposedRow): WeighingLine['solvents'] {
  const ingredients = listIngredients(row);
  return SOLVENTS.map((solvent) => ({
    solvent,
    massFraction: sumBy(
      ingredients,
      ({ stock, massFraction }) => massFraction * getSolventFraction(stock, solvent),
    ),
  })).filter(({ massFraction }) => massFraction > 0);
}

function getSolventFraction(stock: Stock, solvent: Solvent): number {
  const strength = stock.dilutionPercent / 100;
  const sourceFraction = 'solvent' in stock && stock.solvent === solvent ? strength : 0;
  return sourceFraction + (stock.diluent === solvent ? 1 - strength : 0);
}
