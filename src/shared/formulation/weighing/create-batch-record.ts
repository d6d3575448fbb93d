import { sumBy } from '../arithmetic';
import { calculateBatch, canMeasureInDrops } from '../batch';
import type { ComposedRow, Composition } from '../composition';
import { batchRecordSchema, type BatchRecord, type WeighingLine } from '../records/batch-record';
import type { FormulaItem, ItemSource } from '../records/formula-item';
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
  const solvents = (row.accord ? SOLVENTS : []).map((solvent) => ({
    solvent,
    massFraction: calculateSolventFraction(row, solvent, new Map()),
  }));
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
    solvents: solvents.filter(({ massFraction }) => massFraction > 0),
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

function getItemSource(item: FormulaItem): ItemSource {
  if ('materialId' in item) return { materialId: item.materialId, tier: item.tier };
  return 'solvent' in item ? { solvent: item.solvent } : { accordFormulaId: item.accordFormulaId };
}

/** Returns the fraction of the row's mass that is `solvent`. Each accord is visited once. */
function calculateSolventFraction(
  { item, accord }: ComposedRow,
  solvent: Solvent,
  fractionByAccord: Map<Composition, number>,
): number {
  if (accord && !fractionByAccord.has(accord)) {
    const getMass = (row: ComposedRow): number => row.item.parts * row.massPerPart;
    const solventMass = sumBy(
      accord.rows,
      (row) => getMass(row) * calculateSolventFraction(row, solvent, fractionByAccord),
    );
    fractionByAccord.set(accord, solventMass && solventMass / sumBy(accord.rows, getMass));
  }
  const isSolventRow = 'solvent' in item && item.solvent === solvent;
  const undilutedFraction = (accord && fractionByAccord.get(accord)) ?? Number(isSolventRow);
  const strength = item.dilutionPercent / 100;
  return strength * undilutedFraction + (item.diluent === solvent ? 1 - strength : 0);
}
