import { sumBy } from '../arithmetic';
import type { Material } from '../records/material';
import { createSafetyLines, type SafetyLine } from '../safety/assess-safety';
import type { SafetyTables } from '../safety/safety-tables';
import {
  calculateDeviationGrams,
  type LineProgress,
  type WeighingProgress,
} from './weighing-progress';

/**
 * Returns the limits that the batch exceeds once every remainder has been added, with the amounts
 * that are off target as they were poured. A deleted material cannot be screened and is ignored.
 */
export function findExceededLimits(
  { lines, scaleFactor }: WeighingProgress,
  materialsById: ReadonlyMap<string, Material>,
  tables: SafetyTables,
): SafetyLine[] {
  const pouredLines = lines
    .map((progress) => ({ line: progress.line, grams: getFinalGrams(progress, scaleFactor) }))
    .filter(({ grams }) => grams > 0);
  const totalGrams = sumBy(pouredLines, ({ grams }) => grams);
  const materialLevels = pouredLines.flatMap(({ line, grams }) =>
    line.components.flatMap(({ materialId, massFraction }) => {
      const material = materialsById.get(materialId);
      const levelPercent = ((grams * massFraction) / totalGrams) * 100;
      return material && levelPercent > 0 ? { material, levelPercent } : [];
    }),
  );
  return createSafetyLines(materialLevels, tables).filter((line) => line.isExceeded);
}

/** A line on target counts unrounded, or the scale's last digit would tip a balanced formula over. */
function getFinalGrams(progress: LineProgress, scaleFactor: number): number {
  const isOffTarget = progress.remainingGrams === 0 && calculateDeviationGrams(progress) !== 0;
  return isOffTarget ? progress.pouredGrams : progress.line.targetGrams * scaleFactor;
}
