import type { ImportedRecords } from '@/data/actions/import-records';
import { roundParts } from '@/shared/formulation/arithmetic';
import { NOTES_MAX_LENGTH } from '@/shared/formulation/records/field-schemas';
import { createEmptyFormula, type Formula } from '@/shared/formulation/records/formula';
import { createItem } from '@/shared/formulation/records/formula-item';
import {
  createInventoryEntries,
  createNewMaterials,
  type RecordServices,
} from './create-material-records';
import type { Review, ReviewEntry, ReviewFormula } from './review';
import { NUMBERED_VERSION_PATTERN, truncateText } from './review-formula';

/** Halfway between the two totals that a formula can have. */
const TARGET_TOTAL_MIDPOINT = 550;

interface Trial {
  source: ReviewFormula;
  trialNumber: number;
}

/** The versions of one name are one family. A formula without a version stands alone. */
export function groupFamilies(formulas: ReviewFormula[]): ReviewFormula[][] {
  const familiesByKey = new Map<string, ReviewFormula[]>();
  for (const formula of formulas) {
    const familyKey = formula.version === undefined ? `key ${formula.key}` : `name ${formula.name}`;
    const family = familiesByKey.get(familyKey) ?? [];
    family.push(formula);
    familiesByKey.set(familyKey, family);
  }
  return [...familiesByKey.values()];
}

/** "v3" is trial 3 when every version has its own number; otherwise trials follow the file's order. */
function numberTrials(family: ReviewFormula[]): Trial[] {
  const numbers = family.map(({ version = '' }) =>
    Number(NUMBERED_VERSION_PATTERN.exec(version)?.[1] ?? 0),
  );
  const hasOwnNumbers = !numbers.includes(0) && new Set(numbers).size === numbers.length;
  return family
    .map((source, index) => ({
      source,
      trialNumber: (hasOwnNumbers && numbers[index]) || index + 1,
    }))
    .sort((first, second) => first.trialNumber - second.trialNumber);
}

function createFormula(
  source: ReviewFormula,
  getMaterialId: (entry: ReviewEntry) => string,
  services: RecordServices,
): Formula {
  const { name, partsBasis, carrier, isFinishedPerfume } = source;
  const id = services.createId();
  const createdAt = services.getCurrentTime().toISOString();
  const items = source.importedRows.map((row) => {
    const { solvent, tier, dilutionPercent, diluent } = row;
    const itemSource = solvent ? { solvent } : { materialId: getMaterialId(row), tier };
    return {
      ...createItem(services.createId(), id, itemSource),
      parts: roundParts(row.parts),
      dilutionPercent,
      diluent,
    };
  });
  return {
    ...createEmptyFormula({ id, name, partsBasis, createdAt }),
    // Full strength in both batch modes, so that a finished perfume is never diluted again.
    ...(isFinishedPerfume && { grade: 'Pure', strengthPercent: 100, carrier }),
    targetTotal: source.totalParts > TARGET_TOTAL_MIDPOINT ? 1000 : 100,
    notes: truncateText(source.notes, NOTES_MAX_LENGTH),
    items,
  };
}

/** Turns a review without problems into the records that it adds. */
export function createRecords(
  review: Review,
  pricedGrams: number,
  services: RecordServices,
): ImportedRecords {
  const newMaterials = createNewMaterials(review, services);
  function getMaterialId({ match, name }: ReviewEntry): string {
    const material = match.material ?? newMaterials.get(match.nameKey);
    if (!material) throw new Error(`No material was matched or created for name "${name}"`);
    return material.id;
  }

  const families = groupFamilies(
    review.formulas.filter(({ importedRows }) => importedRows.length > 0),
  );
  const formulas = families.flatMap((family) => {
    const trials = numberTrials(family).map(({ source, trialNumber }) => ({
      ...createFormula(source, getMaterialId, services),
      trialNumber,
    }));
    return trials.map((trial, index) => ({
      ...trial,
      rootId: trials[0]?.id ?? trial.id,
      parentId: trials[index - 1]?.id ?? null,
    }));
  });
  return {
    materials: [...newMaterials.values()],
    inventory: createInventoryEntries(review, getMaterialId, pricedGrams),
    formulas,
  };
}
