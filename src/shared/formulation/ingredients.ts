import { sumBy } from './arithmetic';
import type { ComposedRow, Composition } from './composition';
import type { Dilution } from './dilute-row';
import { getItemSource, type ItemSource } from './records/formula-item';
import { SOLVENT_PROPERTIES, type Solvent } from './vocabulary';

/** What is poured, at its dilution. */
export type Stock = ItemSource & Dilution;

interface Ingredient {
  name: string;
  stock: Stock;
  specificGravity: number;
  /** Of the mass of the row that was listed. */
  massFraction: number;
}

/** Each accord is listed once, so accords that reuse one another cost linear time. */
type IngredientsByAccordId = Map<string, Ingredient[]>;

/**
 * Returns the material and solvent stocks that make up `row`, through nested accords. A diluted
 * accord's diluent is a stock of its own. An accord without amounts is listed as itself.
 */
export function listIngredients(row: ComposedRow): Ingredient[] {
  return mergeIngredients(listRowIngredients(row, new Map()));
}

function listRowIngredients(row: ComposedRow, cache: IngredientsByAccordId): Ingredient[] {
  const { id, formulaId, parts, locked, ...stock } = row.item;
  if (!row.accord || row.accord.totalParts === 0) {
    return [{ name: row.name, stock, specificGravity: row.specificGravity, massFraction: 1 }];
  }
  const strength = stock.dilutionPercent / 100;
  const ingredients = scaleIngredients(listAccordIngredients(row.accord, cache), strength);
  return strength < 1 ? [...ingredients, createDiluent(stock.diluent, 1 - strength)] : ingredients;
}

function listAccordIngredients(accord: Composition, cache: IngredientsByAccordId): Ingredient[] {
  const cachedIngredients = cache.get(accord.formula.id);
  if (cachedIngredients) return cachedIngredients;

  const rows = accord.rows.filter((row) => row.relativeMass > 0);
  const totalMass = sumBy(rows, (row) => row.relativeMass);
  const ingredients = mergeIngredients(
    rows.flatMap((row) =>
      scaleIngredients(listRowIngredients(row, cache), row.relativeMass / totalMass),
    ),
  );
  cache.set(accord.formula.id, ingredients);
  return ingredients;
}

function createDiluent(solvent: Solvent, massFraction: number): Ingredient {
  const stock = { solvent, dilutionPercent: 100, diluent: solvent };
  return { ...SOLVENT_PROPERTIES[solvent], stock, massFraction };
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

/** A neat stock's `diluent` has no meaning, so it is not part of the key. */
function getStockKey(stock: Stock): string {
  const diluent = stock.dilutionPercent < 100 ? stock.diluent : null;
  return JSON.stringify([getItemSource(stock), stock.dilutionPercent, diluent]);
}
