import { exceedsLimit } from '../arithmetic';
import { calculateBatch } from '../batch';
import type { Composition } from '../composition';
import type { Material } from '../records/material';
import { findAllergenLinks, findStandardLinks, isMaterialChecked } from './material-links';
import { findLimitLinks, getStandardLimit, type SafetyLimit } from './safety-limits';
import type { Allergen, SafetyTables, Standard } from './safety-tables';
import { listContributions, sumLevels, type Level, type LevelSource } from './sum-levels';

export const LABEL_THRESHOLD_PERCENT = 0.001;

/** `limitPercent` is 0 for a prohibited substance or a prohibited addition. */
export interface SafetyLine extends SafetyLimit, Level {
  isExceeded: boolean;
  /** `levelPercent / limitPercent`; `Infinity` at a limit of 0. */
  limitFraction: number;
}

export interface SafetyAssessment {
  verdict: 'over' | 'within' | 'incomplete';
  /** Of the formula's current batch, % by weight. */
  concentratePercent: number;
  /** The highest % by weight of this concentrate, at most 100, at which nothing is exceeded. */
  maxConcentratePercent: number;
  /** Highest `limitFraction` first. */
  lines: SafetyLine[];
  /** The standards that set `conditions` and no figure. */
  notes: (Standard & Level)[];
  uncheckedMaterials: Material[];
  /** Above the labelling threshold, in descending order. */
  allergens: (Allergen & Level)[];
  /** The naturals and unchecked materials, whose supplier statements the label depends on. */
  materialsToConfirm: Material[];
}

/** Screens the formula's current batch against IFRA category 4, the EU limits and the EU label. */
export function assessSafety(composition: Composition, tables: SafetyTables): SafetyAssessment {
  const { concentratePercent } = calculateBatch(composition);
  const materialLevels = composition.neatMaterials
    .filter(({ massFraction }) => massFraction > 0)
    .map(({ material, massFraction }) => ({
      material,
      levelPercent: massFraction * concentratePercent,
    }));
  const uncheckedMaterials = findUncheckedMaterials(composition);
  const lines = createSafetyLines(materialLevels, tables);
  const highestFraction = lines[0]?.limitFraction ?? 0;
  const verdictUnlessOver = uncheckedMaterials.length > 0 ? 'incomplete' : 'within';
  const specifications = listContributions(materialLevels, (material) =>
    findStandardLinks(material, tables),
  ).filter(({ entry }) => !getStandardLimit(entry));
  const allergens = sumLevels(
    listContributions(materialLevels, (material) => findAllergenLinks(material, tables)),
  ).filter(({ levelPercent }) => exceedsLimit(levelPercent, LABEL_THRESHOLD_PERCENT));

  return {
    verdict: lines.some((line) => line.isExceeded) ? 'over' : verdictUnlessOver,
    concentratePercent,
    maxConcentratePercent:
      highestFraction > 0 ? Math.min(100, concentratePercent / highestFraction) : 100,
    lines,
    notes: sumLevels(specifications),
    uncheckedMaterials,
    allergens,
    materialsToConfirm: materialLevels
      .map(({ material }) => material)
      .filter((material) => !material.isSingleChemical || !isMaterialChecked(material)),
  };
}

export function findUncheckedMaterials({ neatMaterials }: Composition): Material[] {
  return neatMaterials
    .filter(({ material, massFraction }) => massFraction > 0 && !isMaterialChecked(material))
    .map(({ material }) => material);
}

/** Returns the restricted substances and groups of a product, highest `limitFraction` first. */
export function createSafetyLines(
  materialLevels: LevelSource[],
  tables: SafetyTables,
): SafetyLine[] {
  // Lowest limit first, so that a prohibited addition sets the limit of its standard's line.
  const contributions = listContributions(materialLevels, (material) =>
    findLimitLinks(material, tables),
  ).sort((first, second) => first.entry.limitPercent - second.entry.limitPercent);
  return sumLevels(contributions)
    .map((line) => ({
      ...line,
      isExceeded: exceedsLimit(line.levelPercent, line.limitPercent),
      limitFraction: line.levelPercent / line.limitPercent,
    }))
    .sort((first, second) => second.limitFraction - first.limitFraction);
}
