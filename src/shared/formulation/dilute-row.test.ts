import { buildComposition, buildFormula, buildMaterial } from '@test/builders';
import { calculateEquivalentParts } from './dilute-row';
import type { PartsBasis } from './vocabulary';

function diluteNeatRow(parts: number, dilutionPercent: number, partsBasis: PartsBasis) {
  const formula = buildFormula('formula', [{ materialId: 'oil', parts }], { partsBasis });
  const materials = [buildMaterial('oil', { specificGravity: 1 })];
  return buildComposition(formula, { materials }).rows.map((row) =>
    calculateEquivalentParts(row, { dilutionPercent, diluent: 'Alcohol96' }, partsBasis),
  );
}

test('needs ten times the parts of a 10% stock by weight', () => {
  expect(diluteNeatRow(2, 10, 'weight')).toEqual([20]);
});

test('adds the volume of the diluent by volume', () => {
  // 2 mL of oil weigh 2 g, and need 18 g of alcohol, which is 22.5 mL.
  expect(diluteNeatRow(2, 10, 'volume')).toEqual([24.5]);
});

test('refuses a result above the limit of parts per row', () => {
  expect(() => diluteNeatRow(20, 0.001, 'weight')).toThrow('at most 1,000,000 parts');
});
