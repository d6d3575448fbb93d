import { readBackup } from '@/data/backup/read-backup';
import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { balanceFormula } from '@/shared/formulation/balance/balance-formula';
import { CONSTRAINT_KINDS } from '@/shared/formulation/balance/build-constraints';
import { calculateBatch } from '@/shared/formulation/batch';
import { findOverCeilingMaterials } from '@/shared/formulation/ceilings';
import { clampMaterial } from '@/shared/formulation/clamp';
import { composeFormula } from '@/shared/formulation/compose-formula';
import type { Catalog, Composition } from '@/shared/formulation/composition';
import { calculateLongevityHours, createEvaporationModel } from '@/shared/formulation/evaporation';
import { normalizeParts } from '@/shared/formulation/normalize';
import type { TierTargets } from '@/shared/formulation/records/settings';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { calculateTierRatios } from '@/shared/formulation/tier-ratios';
import { RefusalError } from '@/shared/refusal-error';

export function inspectBackup(text: string): object {
  const { materials, formulas, settings } = readBackup(text);
  const materialsById = new Map(
    [...BUILT_IN_MATERIALS, ...materials].map((material) => [material.id, material]),
  );
  const formulasById = new Map(formulas.map((formula) => [formula.id, formula]));
  const catalog: Catalog = {
    findMaterial: (materialId) => materialsById.get(materialId),
    findFormula: (formulaId) => formulasById.get(formulaId),
  };
  return {
    isRejected: false,
    formulas: formulas.map((formula) =>
      inspectFormula(composeFormula(formula, catalog), settings.targets),
    ),
  };
}

function inspectFormula(composition: Composition, targets: TierTargets): object {
  const overCeilingMaterialIds = findOverCeilingMaterials(composition).map(({ id }) => id);
  const { lines, concentrateGrams, carrierGrams } = calculateBatch(composition);
  const safety = assessSafety(composition, SAFETY_TABLES);
  return {
    id: composition.formula.id,
    shares: composition.rows.map(({ share }) => share),
    tierRatios: calculateTierRatios(composition),
    overCeilingMaterialIds,
    longevityHours: calculateLongevityHours(createEvaporationModel(composition)),
    batch: {
      grams: lines.map(({ grams }) => grams),
      drops: lines.map(({ drops }) => drops),
      concentrateGrams,
      carrierGrams,
    },
    normalizedParts: calculateUnlessRefused(() => normalizeParts(composition.formula)),
    clampedParts: Object.fromEntries(
      overCeilingMaterialIds.map((id) => [
        id,
        calculateUnlessRefused(() => clampMaterial(composition, id)),
      ]),
    ),
    balancedParts: calculateUnlessRefused(() =>
      balanceFormula(composition, { kinds: CONSTRAINT_KINDS, targets, tables: SAFETY_TABLES }),
    ),
    safety: {
      exceededStandardIds: safety.lines.filter(({ isExceeded }) => isExceeded).map(({ id }) => id),
      maxConcentratePercent: safety.maxConcentratePercent,
      uncheckedMaterialIds: safety.uncheckedMaterials.map(({ id }) => id),
      allergenEntries: safety.allergens.map(({ id }) => id),
    },
  };
}

function calculateUnlessRefused(calculateParts: () => number[]): number[] | null {
  try {
    return calculateParts();
  } catch (error) {
    if (error instanceof RefusalError) return null;
    throw error;
  }
}
