import { RefusalError } from '../refusal-error';
import { allocateParts } from './allocate-parts';
import { getMassPerPart } from './compose-row';
import type { ComposedRow } from './composition';
import { listIngredients, type Stock } from './ingredients';
import type { PartsBasis } from './vocabulary';

/**
 * Returns the material and solvent rows that pour the same mixture as an accord row, through
 * nested accords. Their parts add up to the row's. A diluted accord's diluent becomes a row.
 */
export function expandAccord(
  row: ComposedRow,
  partsBasis: PartsBasis,
): (Stock & { parts: number })[] {
  const ingredients = listIngredients(row);
  const emptyAccord = ingredients.find(({ stock }) => 'accordFormulaId' in stock);
  if (emptyAccord) throw new RefusalError(`“${emptyAccord.name}” has no amounts to expand`);

  const amounts = ingredients.map(
    ({ massFraction, specificGravity }) =>
      massFraction / getMassPerPart(specificGravity, partsBasis),
  );
  const parts = allocateParts(amounts, row.item.parts);
  return ingredients.map(({ stock }, index) => ({ ...stock, parts: parts[index] ?? 0 }));
}
