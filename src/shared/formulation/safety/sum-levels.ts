import type { Material } from '../records/material';
import type { Link } from './material-links';

export interface LevelSource {
  material: Material;
  /** % by weight of the finished product. */
  levelPercent: number;
}

export interface Level {
  /** % by weight of the finished product. */
  levelPercent: number;
  /** One per material, largest first. */
  sources: LevelSource[];
}

interface Contribution<Entry> extends LevelSource {
  entry: Entry;
}

/** Scales each material's links by its own level in the finished product. */
export function listContributions<Entry>(
  materialLevels: readonly LevelSource[],
  findLinks: (material: Material) => Link<Entry>[],
): Contribution<Entry>[] {
  return materialLevels.flatMap(({ material, levelPercent }) =>
    findLinks(material).map(({ entry, massPercent }) => ({
      entry,
      material,
      levelPercent: levelPercent * (massPercent / 100),
    })),
  );
}

/** Sums by entry id, largest first. Where entries share an id, the first supplies the fields. */
export function sumLevels<Entry extends { id: string }>(
  contributions: readonly Contribution<Entry>[],
): (Entry & Level)[] {
  const levelsById = new Map<string, Entry & Level>();
  for (const { entry, material, levelPercent } of contributions) {
    const level: Entry & Level = levelsById.get(entry.id) ?? {
      ...entry,
      levelPercent: 0,
      sources: [],
    };
    level.levelPercent += levelPercent;
    const source = level.sources.find((candidate) => candidate.material === material);
    if (source) source.levelPercent += levelPercent;
    else level.sources.push({ material, levelPercent });
    levelsById.set(entry.id, level);
  }
  const levels = [...levelsById.values()];
  for (const { sources } of levels) sources.sort(compareLevelsDescending);
  return levels.sort(compareLevelsDescending);
}

function compareLevelsDescending(
  first: { levelPercent: number },
  second: { levelPercent: number },
): number {
  return second.levelPercent - first.levelPercent;
}
