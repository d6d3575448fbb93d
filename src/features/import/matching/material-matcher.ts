import { foldText } from '@/shared/format/fold-text';
import type { Material } from '@/shared/formulation/records/material';
import { findCasNumber } from '../reading/find-cas-number';
import { createNameKey, listNameWords } from './name-words';

export interface Match {
  /** Shared by every spelling of the name. */
  nameKey: string;
  material?: Material;
  /** The name does not say that the oil is the FCF grade, which `material` is. */
  isGradeAssumed: boolean;
}

export type MatchMaterial = (name: string, casText?: string) => Match;

const BERGAMOT_FCF_ID = 'bergamot-fcf';
const FCF_PATTERN = /fcf|bergapten|furo?coumarin|furanocoumarin/;
const BERGAMOT_FCF_KEY_PATTERN =
  /^bergamote?(?:fcf|bf|bergaptene?(?:free|less)|furocoumarinfree)+$/;

/** Naturals from another part of the plant, or by another process, share one CAS number. */
const DISTINGUISHING_WORDS = new Set(
  'leaf leaves bark bud stem root seed flower absolute concrete resinoid co2 tincture distilled expressed terpeneless folded fold fcf bitter blood'.split(
    ' ',
  ),
);

function sortWords(name: string): string {
  return listNameWords(name).sort().join(' ');
}

/** "Oakmoss Absolute (low atranol)" is also "Oakmoss Absolute", because "Oakmoss" is its alias. */
function listNames({ name, aliases }: Material): string[] {
  const shortName = name.replace(/ \(.*\)$/, '');
  const hasShortName = aliases.some((alias) => shortName.startsWith(alias));
  return [...aliases, ...(hasShortName ? [shortName] : [])];
}

function isSameSubstance(name: string, material: Material): boolean {
  if (material.isSingleChemical) return true;
  const materialWords = [material.name, ...material.aliases].flatMap(listNameWords);
  return listNameWords(name).every(
    (word) => !DISTINGUISHING_WORDS.has(word) || materialWords.includes(word),
  );
}

/**
 * Matches by name, then by alias, then by a CAS number that only one material has. Among equal
 * names the last of `materials` wins, which is the user's own. Nothing matches approximately.
 */
export function createMaterialMatcher(materials: Material[]): MatchMaterial {
  const aliasEntries = materials.flatMap((material) =>
    listNames(material).map((name) => ({ name, material })),
  );
  const entries = [
    ...aliasEntries,
    ...materials.map((material) => ({ name: material.name, material })),
  ];
  const byExactName = new Map(materials.map((material) => [foldText(material.name), material]));
  const byNameKey = new Map(entries.map(({ name, material }) => [createNameKey(name), material]));
  // Word order is free in "Orange, sweet", but not in "2-Methyl-3-pentanol".
  const bySortedWords = new Map(
    entries
      .filter(({ name }) => !/\d/.test(name))
      .map(({ name, material }) => [sortWords(name), material]),
  );
  const byCasNumber = new Map<string, Material | undefined>();
  for (const material of materials) {
    const isRepeated = byCasNumber.has(material.casNumber);
    byCasNumber.set(material.casNumber, isRepeated ? undefined : material);
  }

  function findMaterial(name: string, nameKey: string, casText: string): Material | undefined {
    const namedMaterial =
      byExactName.get(foldText(name)) ??
      byNameKey.get(nameKey) ??
      bySortedWords.get(sortWords(name));
    if (namedMaterial) return namedMaterial;
    if (BERGAMOT_FCF_KEY_PATTERN.test(nameKey))
      return materials.find(({ id }) => id === BERGAMOT_FCF_ID);
    const casNumber = findCasNumber(casText || name);
    const casMaterial = casNumber === undefined ? undefined : byCasNumber.get(casNumber);
    return casMaterial && isSameSubstance(name, casMaterial) ? casMaterial : undefined;
  }

  // Hundreds of formulas repeat the same few hundred names.
  const matchesByInput = new Map<string, Match>();
  return (name, casText = '') => {
    const input = `${casText}\n${name}`;
    const cachedMatch = matchesByInput.get(input);
    if (cachedMatch) return cachedMatch;
    const nameKey = createNameKey(name);
    const material = findMaterial(name, nameKey, casText);
    const namesGrade = FCF_PATTERN.test(nameKey) || BERGAMOT_FCF_KEY_PATTERN.test(nameKey);
    const match = {
      nameKey,
      material,
      isGradeAssumed: material?.id === BERGAMOT_FCF_ID && !namesGrade,
    };
    matchesByInput.set(input, match);
    return match;
  };
}
