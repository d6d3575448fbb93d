import { buildComposition, buildFormula, buildInventoryEntry } from '@test/builders';
import { calculateBatch } from './batch';
import { calculateCost, findShortages } from './batch-cost';
import type { FormulaItem } from './records/formula-item';
import type { InventoryEntry } from './records/inventory-entry';

const accord = buildFormula(
  'accord',
  [{ materialId: 'hedione', dilutionPercent: 50 }, { materialId: 'linalool' }],
  { partsBasis: 'weight' },
);

/** 10 g of concentrate. */
function calculateForRows(rows: Partial<FormulaItem>[]) {
  const fields = { partsBasis: 'weight', batchMode: 'mass', strengthPercent: 100 } as const;
  const formula = buildFormula('formula', rows, fields);
  return calculateBatch(buildComposition(formula, { formulas: [accord] }));
}

function createInventory(fields: Partial<InventoryEntry>) {
  return new Map([['hedione', buildInventoryEntry('hedione', fields)]]);
}

const PRICED = createInventory({ price: { amount: 20, grams: 10 } });

test('prices only the neat part of a dilution', () => {
  const { lines } = calculateForRows([{ materialId: 'hedione', dilutionPercent: 10 }]);
  expect(calculateCost(lines, PRICED).amount).toBeCloseTo(2);
});

test('prices a material through a diluted accord', () => {
  const { lines } = calculateForRows([{ accordFormulaId: 'accord', dilutionPercent: 20 }]);
  expect(calculateCost(lines, PRICED).amount).toBeCloseTo(1);
});

test('lists an unpriced material once, however many rows bring it', () => {
  const { lines } = calculateForRows([{ accordFormulaId: 'accord' }, { materialId: 'linalool' }]);
  expect(calculateCost(lines, PRICED).unpricedMaterials).toMatchObject([{ id: 'linalool' }]);
});

test('has no amount when no material has a price', () => {
  expect(
    calculateCost(calculateForRows([{ materialId: 'linalool' }]).lines, PRICED).amount,
  ).toBeNull();
});

test('counts a price of zero as a price', () => {
  const inventory = createInventory({ price: { amount: 0, grams: 10 } });
  const { lines } = calculateForRows([{ materialId: 'hedione' }]);
  expect(calculateCost(lines, inventory)).toEqual({ amount: 0, unpricedMaterials: [] });
});

test('needs no price for a solvent or a row of zero parts', () => {
  const { lines } = calculateForRows([
    { materialId: 'hedione' },
    { solvent: 'DPG' },
    { materialId: 'linalool', parts: 0 },
  ]);
  expect(calculateCost(lines, PRICED).unpricedMaterials).toEqual([]);
});

test('sums a material over its rows and accords to find a shortage', () => {
  const batch = calculateForRows([{ materialId: 'hedione' }, { accordFormulaId: 'accord' }]);
  expect(findShortages(batch, createInventory({ stockGrams: 6 }))).toMatchObject([
    { material: { id: 'hedione' }, neededGrams: expect.closeTo(6.25), stockGrams: 6 },
  ]);
});

test.each([10, null])('finds no shortage of 10 g with a stock of %s', (stockGrams) => {
  const batch = calculateForRows([{ materialId: 'hedione' }]);
  expect(findShortages(batch, createInventory({ stockGrams }))).toEqual([]);
});
