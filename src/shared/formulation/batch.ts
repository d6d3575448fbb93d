import { sumBy } from './arithmetic';
import type { ComposedRow, Composition } from './composition';
import type { Formula } from './records/formula';
import { GRADE_PROPERTIES, SOLVENT_PROPERTIES, type Grade } from './vocabulary';

export interface BatchLine {
  row: ComposedRow;
  grams: number;
  drops: number;
}

export interface Batch {
  /** In the order of the formula's rows. */
  lines: BatchLine[];
  concentrateGrams: number;
  carrierGrams: number;
  totalGrams: number;
  /** Concentrate in the finished product, % by weight. */
  concentratePercent: number;
  /** Neat materials in the finished product, % by weight. */
  aromaticsPercent: number;
}

/** Scales a formula to its bottle or finished mass. All figures are unrounded. */
export function calculateBatch(composition: Composition): Batch {
  const { concentrateGrams, carrierGrams } = calculateBatchMasses(composition);
  const totalMass = sumBy(composition.rows, (row) => row.relativeMass);
  const scale = totalMass > 0 ? concentrateGrams / totalMass : 0;
  const lines = composition.rows.map((row) => {
    const grams = scale * row.relativeMass;
    return { row, grams, drops: calculateDrops(grams, row.dropMassMg) };
  });
  const totalGrams = concentrateGrams + carrierGrams;
  const concentratePercent = (concentrateGrams / totalGrams) * 100;
  const aromaticsFraction = sumBy(composition.neatMaterials, (neat) => neat.massFraction);
  const aromaticsPercent = concentratePercent * aromaticsFraction;
  return {
    lines,
    concentrateGrams,
    carrierGrams,
    totalGrams,
    concentratePercent,
    aromaticsPercent,
  };
}

function calculateBatchMasses({
  formula,
  specificGravity,
}: Pick<Composition, 'formula' | 'specificGravity'>): Pick<
  Batch,
  'concentrateGrams' | 'carrierGrams'
> {
  if (formula.batchMode === 'mass') {
    const concentrateGrams = formula.batchGrams * (formula.strengthPercent / 100);
    return { concentrateGrams, carrierGrams: formula.batchGrams - concentrateGrams };
  }
  const concentrateMl = calculateConcentrateMl(formula.bottleMl, formula.grade);
  const carrierMl = formula.bottleMl - concentrateMl;
  return {
    concentrateGrams: concentrateMl * specificGravity,
    carrierGrams: carrierMl * SOLVENT_PROPERTIES[formula.carrier].specificGravity,
  };
}

export function calculateConcentrateMl(bottleMl: number, grade: Grade): number {
  return bottleMl * (GRADE_PROPERTIES[grade].volumePercent / 100);
}

export function calculateDrops(grams: number, dropMassMg: number): number {
  return (grams * 1000) / dropMassMg;
}

/** Returns the relative mass of finished product that one part of `row` makes, carrier included. */
export function calculateProductMassPerPart(formula: Formula, row: ComposedRow): number {
  const { concentrateGrams, carrierGrams } = calculateBatchMasses({
    formula,
    specificGravity: row.specificGravity,
  });
  return row.massPerPart * (1 + carrierGrams / concentrateGrams);
}

/** A neat solid or paste is weighed, never dropped. */
export function canMeasureInDrops({ item, material }: ComposedRow): boolean {
  return !material || material.physicalState === 'liquid' || item.dilutionPercent < 100;
}
