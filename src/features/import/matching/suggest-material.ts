import type { Material } from '@/shared/formulation/records/material';
import { listNameWords } from './name-words';

const MIN_SIMILARITY = 0.62;
const PREFIX_LENGTH = 3;

function createBigramSet(words: string[]): Set<string> {
  const key = words.join('');
  return new Set(Array.from({ length: key.length - 1 }, (_, index) => key.slice(index, index + 2)));
}

function listPrefixes(words: string[]): Set<string> {
  return new Set(words.map((word) => word.slice(0, PREFIX_LENGTH)));
}

/** The Sørensen–Dice coefficient. */
function calculateSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return (2 * sharedCount) / (first.size + second.size);
}

export type SuggestMaterial = (name: string) => Material | undefined;

/**
 * Finds the most similar name or alias among those with a word that starts alike. Only the user may
 * accept it.
 */
export function createMaterialSuggester(materials: Material[]): SuggestMaterial {
  const entriesByPrefix = new Map<string, { material: Material; bigrams: Set<string> }[]>();
  for (const material of materials) {
    for (const words of [material.name, ...material.aliases].map(listNameWords)) {
      const entry = { material, bigrams: createBigramSet(words) };
      for (const prefix of listPrefixes(words)) {
        const entries = entriesByPrefix.get(prefix) ?? [];
        entries.push(entry);
        entriesByPrefix.set(prefix, entries);
      }
    }
  }
  return (name) => {
    const words = listNameWords(name);
    const bigrams = createBigramSet(words);
    const entries = [...listPrefixes(words)].flatMap((prefix) => entriesByPrefix.get(prefix) ?? []);
    let best: { material?: Material; similarity: number } = { similarity: MIN_SIMILARITY };
    for (const entry of entries) {
      const similarity = calculateSimilarity(bigrams, entry.bigrams);
      if (similarity > best.similarity) best = { material: entry.material, similarity };
    }
    return best.material;
  };
}
