import { isValidCasNumber } from '../cas-number';
import type { Material } from '../records/material';
import type { Allergen, SafetyTables, Standard } from './safety-tables';

/**
 * The only fields that screening reads. Built-in and custom materials are both linked by CAS number,
 * so a copy of a material has the results of its original.
 */
export type MaterialIdentity = Pick<
  Material,
  'casNumber' | 'constituents' | 'isSingleChemical' | 'isFurocoumarinFree'
>;

/** What a material brings of one table entry. */
export interface Link<Entry> {
  entry: Entry;
  /** Of the material's mass. */
  massPercent: number;
  /** The material itself is the substance, as opposed to one of its constituents. */
  isDirect: boolean;
}

export function findStandardLinks(
  material: MaterialIdentity,
  tables: SafetyTables,
): Link<Standard>[] {
  // Furocoumarin-free and distilled grades share their CAS numbers with the expressed oils.
  return findLinks(material, tables.findStandards).filter(
    ({ entry }) => !(material.isFurocoumarinFree && entry.sumGroupId === 'furocoumarin-oils'),
  );
}

export function findAllergenLinks(
  material: MaterialIdentity,
  tables: SafetyTables,
): Link<Allergen>[] {
  return findLinks(material, tables.findAllergens);
}

/** A natural's CAS number says nothing of what it contains, so it needs constituents. */
export function isMaterialChecked(material: MaterialIdentity): boolean {
  if (material.constituents.length > 0) return true;
  return material.isSingleChemical && isValidCasNumber(material.casNumber);
}

function findLinks<Entry>(
  material: MaterialIdentity,
  findEntries: (casNumber: string) => readonly Entry[],
): Link<Entry>[] {
  const links = findEntries(material.casNumber).map((entry) => ({
    entry,
    massPercent: 100,
    isDirect: true,
  }));
  for (const { casNumber, massPercent } of material.constituents) {
    if (massPercent === 0) continue;
    for (const entry of findEntries(casNumber)) links.push({ entry, massPercent, isDirect: false });
  }
  return links;
}
