import type { Material } from '@/shared/formulation/records/material';
import { createNameKey } from './name-words';

const MIN_SIMILARITY = 0.62;

function createBigramSet(name: string): Set<string> {
  const key = createNameKey(name);
  return new Set(Array.from({ length: key.length - 1 }, (_, index) => key.slice(index, index + 2)));
}

/** The Sørensen–Dice coefficient. */
function calculateSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return (2 * sharedCount) / (first.size + second.size);
}

export type SuggestMaterial = (name: string) => Material | undefined;

/** Finds the material with the most similar name or alias. Only the user may accept it. */
export function createMaterialSuggester(materials: Material[]): SuggestMaterial {
  const entries = materials.flatMap((material) =>
    [material.name, ...material.aliases].map((name) => ({
      material,
      bigrams: createBigramSet(name),
    })),
  );
  return (name) => {
    const bigrams = createBigramSet(name);
    let best: { material?: Material; similarity: number } = { similarity: MIN_SIMILARITY };
    for (const entry of entries) {
      const similarity = calculateSimilarity(bigrams, entry.bigrams);
      if (similarity > best.similarity) best = { material: entry.material, similarity };
    }
    return best.material;
  };
}
