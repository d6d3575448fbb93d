import type { ImportedRecords } from '@/data/actions/import-records';
import { createEstimatedMaterial, type Material } from '@/shared/formulation/records/material';
import type { Services } from '@/shared/services';
import { findCasNumber } from '../reading/find-cas-number';
import { listMaterialEntries } from './build-review';
import type { Review, ReviewEntry, ReviewMaterial, ReviewRow } from './review';

export type RecordServices = Pick<Services, 'createId' | 'getCurrentTime'>;

/** Links the new material to the 0.4% limit of expressed bergamot oil. */
const EXPRESSED_BERGAMOT_FIELDS = { casNumber: '8007-75-8', family: 'Citrus' } as const;

function getWrittenFields(entry: ReviewEntry | ReviewRow | ReviewMaterial): Partial<Material> {
  if ('fields' in entry) return entry.fields;
  const casNumber = 'casNumber' in entry ? findCasNumber(entry.casNumber ?? '') : undefined;
  return casNumber === undefined ? {} : { casNumber };
}

/** Returns one material per new name. Of several entries, the first that gives a field sets it. */
export function createNewMaterials(
  review: Review,
  services: RecordServices,
): Map<string, Material> {
  const newEntries = new Map<string, { entry: ReviewEntry; fields: Partial<Material> }>();
  for (const entry of listMaterialEntries(review).filter(({ match }) => !match.material)) {
    const first = newEntries.get(entry.match.nameKey);
    const fields = { ...getWrittenFields(entry), ...first?.fields };
    newEntries.set(entry.match.nameKey, { entry: first?.entry ?? entry, fields });
  }

  const createdAt = services.getCurrentTime().toISOString();
  return new Map(
    [...newEntries].map(([nameKey, { entry, fields }]) => {
      const { name, tier: defaultTier, match } = entry;
      const material: Material = {
        ...createEstimatedMaterial({ id: services.createId(), name, defaultTier, createdAt }),
        ...fields,
        ...(match.isExpressedBergamot && EXPRESSED_BERGAMOT_FIELDS),
        defaultTier,
        isEstimated: fields.volatilityIndex === undefined || fields.specificGravity === undefined,
      };
      return [nameKey, material];
    }),
  );
}

export function listInventoryMaterials({ materials }: Review): ReviewMaterial[] {
  return materials
    .filter(({ solvent, disposal }) => !solvent && !disposal)
    .filter(({ price, inventory }) => price !== undefined || Object.keys(inventory).length > 0);
}

export function createInventoryEntries(
  review: Review,
  getMaterialId: (entry: ReviewEntry) => string,
  pricedGrams: number,
): ImportedRecords['inventory'] {
  return listInventoryMaterials(review).map((entry) => ({
    ...entry.inventory,
    materialId: getMaterialId(entry),
    price: entry.price && { amount: entry.price.amount, grams: entry.price.grams ?? pricedGrams },
  }));
}
