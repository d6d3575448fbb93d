import { buildFormula } from '@test/builders';
import { calculatePartsForShare } from './set-share';

const formula = buildFormula('formula', [
  { materialId: 'hedione', parts: 10 },
  { materialId: 'lemon', parts: 30 },
  { materialId: 'vetiver', parts: 10 },
  { materialId: 'vanillin', parts: 30, locked: true },
]);

test('rescales the other unlocked rows and keeps the total', () => {
  expect(calculatePartsForShare(formula, 'formula-0', 25)).toEqual([20, 22.5, 7.5, 30]);
});

test('refuses a share that would erase the other unlocked rows', () => {
  expect(() => calculatePartsForShare(formula, 'formula-0', 62.5)).toThrow('leaves nothing');
});

test('refuses when every other row is locked', () => {
  const items = formula.items.map((item) => ({ ...item, locked: true }));
  expect(() => calculatePartsForShare({ ...formula, items }, 'formula-0', 5)).toThrow(
    'No other unlocked row',
  );
});

test('refuses a row that is no longer in the formula', () => {
  expect(() => calculatePartsForShare(formula, 'removed', 25)).toThrow('has been removed');
});
