import { createLazyGetter } from '../../create-lazy-getter';
import { normalizeCasNumber } from '../cas-number';

export type SumGroupId =
  'furocoumarin-oils' | 'oakmoss-treemoss' | 'methyl-heptine-octine-carbonate';

/** An IFRA Standard or EU restriction. Limits are % by weight of a finished fine fragrance. */
export interface Standard {
  id: string;
  name: string;
  /** Trade names, and IFRA's systematic name where `name` is the common one. */
  aliases?: string[];
  casNumbers: string[];
  /**
   * `naturalContributionLimit` limits constituents and prohibits direct addition.
   * `specification` and `gradeDependent` have no figure, only `conditions`; the latter prohibits
   * some grades, which a CAS number does not tell apart.
   */
  restrictionType:
    'limit' | 'prohibited' | 'naturalContributionLimit' | 'specification' | 'gradeDependent';
  ifraLimitPercent?: number;
  euLimitPercent?: number;
  sumGroupId?: SumGroupId;
  /** Whole sentences, shown to the user. */
  conditions?: string;
}

/** An entry of Annex III of the EU Cosmetics Regulation. */
export interface Allergen {
  /** The entry's number. */
  id: string;
  labelName: string;
  casNumbers: string[];
}

export interface SafetyTables {
  standards: readonly Standard[];
  allergens: readonly Allergen[];
  findStandards(casNumber: string): readonly Standard[];
  findAllergens(casNumber: string): readonly Allergen[];
}

export function createSafetyTables(
  standards: readonly Standard[],
  allergens: readonly Allergen[],
): SafetyTables {
  return {
    standards,
    allergens,
    findStandards: createCasLookup(standards),
    findAllergens: createCasLookup(allergens),
  };
}

/** The index is built by the first lookup, which keeps it out of start-up. */
function createCasLookup<Entry extends { casNumbers: string[] }>(
  entries: readonly Entry[],
): (casNumber: string) => readonly Entry[] {
  const getIndex = createLazyGetter(() => {
    const index = new Map<string, Entry[]>();
    for (const entry of entries) {
      for (const casNumber of entry.casNumbers) {
        index.set(casNumber, [...(index.get(casNumber) ?? []), entry]);
      }
    }
    return index;
  });
  return (casNumber) => getIndex().get(normalizeCasNumber(casNumber)) ?? [];
}
