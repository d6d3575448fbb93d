import { RefusalError } from '../refusal-error';
import { allocateParts } from './allocate-parts';
import { sumBy } from './arithmetic';
import type { ComposedRow, Composition } from './composition';
import type { Dilution } from './dilute-row';
import type { ItemSource } from './records/formula-item';
import { SOLVENT_PROPERTIES, type PartsBasis, type Solvent } from './vocabulary';

/** A material or solvent as it is poured. */
type Stock = ItemSource & Dilution;

interface Ingredient {
  stock: Stock;
  specificGravity: number;
  massFraction: number;
}

/** Each accord is listed once, so accords that reuse one another cost linear time. */
type IngredientsByAccordId = Map<string, Ingredient[]>;

/**
 * Returns the material and solvent rows that pour the same mixture as an accord row, through
 * nested accords. Their parts add up to the row's. A diluted accord's diluent becomes a row.
 */
export function expandAccord(
  row: ComposedRow,
  partsBasis: PartsBasis,
): (Stock & { parts: number })[] {
  const ingredients = mergeIngredients(listRowIngredients(row, new Map()));
  const amounts = ingredients.map(({ massFraction, specificGravity }) =>
    partsBasis === 'volume' ? massFraction / specificGravity : massFraction,
  );
  const parts = allocateParts(amounts, row.item.parts);
  return ingredients.map(({ stock }, index) => ({ ...stock, parts: parts[index] ?? 0 }));
}

function listRowIngredients(row: ComposedRow, cache: IngredientsByAccordId): Ingredient[] {
  const { id, formulaId, parts, locked, ...stock } = row.item;
  if (!row.accord) return [{ stock, specificGravity: row.specificGravity, massFraction: 1 }];

  const strength = stock.dilutionPercent / 100;
  const ingredients = scaleIngredients(listAccordIngredients(row.accord, cache), strength);
  return strength < 1 ? [...ingredients, createDiluent(stock.diluent, 1 - strength)] : ingredients;
}

function listAccordIngredients(accord: Composition, cache: IngredientsByAccordId): Ingredient[] {
  const { id, name } = accord.formula;
  const cachedIngredients = cache.get(id);
  if (cachedIngredients) return cachedIngredients;

  const rows = accord.rows.filter((row) => row.item.parts > 0);
  if (rows.length === 0) throw new RefusalError(`“${name}” has no amounts to expand`);
  const totalMass = sumBy(rows, (row) => row.item.parts * row.massPerPart);
  const ingredients = mergeIngredients(
    rows.flatMap((row) => {
      const massFraction = (row.item.parts * row.massPerPart) / totalMass;
      return scaleIngredients(listRowIngredients(row, cache), massFraction);
    }),
  );
  cache.set(id, ingredients);
  return ingredients;
}

function createDiluent(solvent: Solvent, massFraction: number): Ingredient {
  const stock = { solvent, dilutionPercent: 100, diluent: solvent };
  return { stock, specificGravity: SOLVENT_PROPERTIES[solvent].specificGravity, massFraction };
}

function scaleIngredients(ingredients: Ingredient[], factor: number): Ingredient[] {
  return ingredients.map((ingredient) => ({
    ...ingredient,
    massFraction: ingredient.massFraction * factor,
  }));
}

/** Adds up the ingredients that are poured from the same bottle into the same tier. */
function mergeIngredients(ingredients: Ingredient[]): Ingredient[] {
  const ingredientsByKey = new Map<string, Ingredient>();
  for (const ingredient of ingredients) {
    const key = getStockKey(ingredient.stock);
    const massFraction = ingredient.massFraction + (ingredientsByKey.get(key)?.massFraction ?? 0);
    ingredientsByKey.set(key, { ...ingredient, massFraction });
  }
  return [...ingredientsByKey.values()];
}

function getStockKey({ dilutionPercent, diluent, ...source }: Stock): string {
  return JSON.stringify([source, dilutionPercent < 100 && [dilutionPercent, diluent]]);
}
