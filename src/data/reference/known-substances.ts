import { createLazyGetter } from '@/shared/create-lazy-getter';
import { foldText } from '@/shared/format/fold-text';
import { getReferenceOils } from './reference-oils';
import { SAFETY_TABLES } from './safety-tables';

export interface KnownSubstance {
  name: string;
  /** The first of a table entry's numbers, which all link to the same limit. */
  casNumber: string;
}

interface IndexedSubstance {
  substance: KnownSubstance;
  /** Match keys of the name, then of its variants and aliases. */
  nameKeys: string[];
  casNumbers: string[];
}

const GREEK_LETTER_NAMES: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
};
const TRAILING_PARENTHESES_PATTERN = /\s+\(([^()]*)\)\s*$/;

const getIndex = createLazyGetter(() => {
  const entries = [
    ...SAFETY_TABLES.standards,
    ...SAFETY_TABLES.allergens.map(({ labelName, casNumbers }) => ({
      name: labelName,
      casNumbers,
    })),
    ...getReferenceOils()
      .flatMap((oil) => oil.constituents)
      .map(({ name, casNumber }) => ({ name, casNumbers: [casNumber] })),
  ];
  const substancesByKey = new Map<string, IndexedSubstance>();
  for (const entry of entries) {
    const key = createMatchKey(entry.name);
    if (!substancesByKey.has(key)) substancesByKey.set(key, indexSubstance(entry));
  }
  return [...substancesByKey.values()].sort((first, second) =>
    first.substance.name.localeCompare(second.substance.name),
  );
});

/** Searches the restricted substances, allergens and constituents by name, trade name or CAS number. */
export function searchKnownSubstances(query: string): KnownSubstance[] {
  const key = createMatchKey(query);
  const matches = getIndex().filter(
    ({ nameKeys, casNumbers }) =>
      nameKeys.some((nameKey) => nameKey.includes(key)) ||
      casNumbers.some((casNumber) => casNumber.startsWith(query.trim())),
  );
  const getRank = ({ nameKeys }: IndexedSubstance): number => {
    if (nameKeys[0] === key) return 0;
    return nameKeys.some((nameKey) => nameKey.startsWith(key)) ? 1 : 2;
  };
  return matches
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ substance }) => substance);
}

/** Matches a whole name or trade name, with or without a maker in parentheses: "Lilial® (Givaudan)". */
export function findSubstanceByName(name: string): KnownSubstance | undefined {
  const keys = [name, name.replace(TRAILING_PARENTHESES_PATTERN, '')].map(createMatchKey);
  const matches = keys.flatMap((key) =>
    getIndex().filter(({ nameKeys }) => nameKeys.includes(key)),
  );
  return matches[0]?.substance;
}

function indexSubstance({
  name,
  aliases = [],
  casNumbers,
}: {
  name: string;
  aliases?: string[];
  casNumbers: string[];
}): IndexedSubstance {
  const nameKeys = [name, ...aliases].flatMap(listNameVariants).map(createMatchKey);
  return { substance: { name, casNumber: casNumbers[0] ?? '' }, nameKeys, casNumbers };
}

/** "Lyral (HMPCC)" is also known as "Lyral" and as "HMPCC". */
function listNameVariants(name: string): string[] {
  const qualifier = TRAILING_PARENTHESES_PATTERN.exec(name)?.[1];
  if (qualifier === undefined) return [name];
  const isAbbreviation = /[A-Z]{4}/.test(qualifier);
  const bareName = name.replace(TRAILING_PARENTHESES_PATTERN, '');
  return isAbbreviation ? [name, bareName, qualifier] : [name, bareName];
}

/** Ignores case, accents, spaces, punctuation and trademark signs, and spells out Greek letters. */
function createMatchKey(name: string): string {
  return foldText(name.replace(/[®™]/g, ''))
    .replace(/[α-δ]/g, (letter) => GREEK_LETTER_NAMES[letter] ?? letter)
    .replace(/[\s,.()/'-]/g, '');
}
