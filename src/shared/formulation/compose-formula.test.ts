import { buildAccordChain, buildComposition, buildFormula, buildMaterial } from '@test/builders';
import { findOverCeilingMaterials } from './ceilings';
import { calculateTierRatios, getBandStatus } from './tier-ratios';

const materials = [buildMaterial('a', { ceilingPercent: 5 }), buildMaterial('b')];
const BY_WEIGHT = { partsBasis: 'weight' } as const;

test('by weight, the neat share is the share times the dilution', () => {
  const formula = buildFormula(
    'f',
    [
      { materialId: 'a', parts: 20, dilutionPercent: 10 },
      { materialId: 'b', parts: 80 },
    ],
    BY_WEIGHT,
  );
  expect(buildComposition(formula, { materials }).rows[0].neatShare).toBeCloseTo(2);
});

test("by volume, the neat share follows the diluted stock's density", () => {
  const formula = buildFormula('f', [{ materialId: 'a', dilutionPercent: 10 }]);
  const stockSpecificGravity = 1 / (0.1 / 0.9 + 0.9 / 0.8);
  expect(buildComposition(formula, { materials }).totalNeatShare).toBeCloseTo(
    (10 * stockSpecificGravity) / 0.9,
  );
});

test('a solvent row takes a share and brings no material', () => {
  const formula = buildFormula('f', [{ materialId: 'a' }, { solvent: 'DPG', parts: 3 }], BY_WEIGHT);
  expect(buildComposition(formula, { materials }).totalNeatShare).toBeCloseTo(25);
});

test("an accord's materials keep the tier that they have in it", () => {
  const accord = buildFormula('accord', [
    { materialId: 'a', tier: 'Top' },
    { materialId: 'a', tier: 'Base', parts: 3 },
  ]);
  const composition = buildComposition(buildFormula('f', [{ accordFormulaId: 'accord' }]), {
    materials,
    formulas: [accord],
  });
  expect(calculateTierRatios(composition)).toEqual({
    Top: expect.closeTo(25),
    Heart: 0,
    Base: expect.closeTo(75),
  });
});

test('a ceiling applies to the sum over all rows', () => {
  const formula = buildFormula('f', [
    { materialId: 'a', parts: 4 },
    { materialId: 'a', parts: 4 },
    { materialId: 'b', parts: 92 },
  ]);
  expect(findOverCeilingMaterials(buildComposition(formula, { materials }))).toEqual([
    materials[0],
  ]);
});

test('a band is judged at the displayed decimal', () => {
  expect([14.94, 14.95, 30.04, 30.05].map((ratio) => getBandStatus(ratio, [15, 30]))).toEqual([
    'below',
    'inside',
    'inside',
    'above',
  ]);
});

test('a cycle is refused by name', () => {
  const formulas = [
    buildFormula('Rose', [{ accordFormulaId: 'Moss' }]),
    buildFormula('Moss', [{ accordFormulaId: 'Rose' }]),
  ];
  expect(() => buildComposition(formulas[0], { formulas })).toThrow('“Rose” → “Moss” → “Rose”');
});

test('accords that reuse one another 100 times at each of 8 levels are composed', () => {
  const formulas = buildAccordChain(8, 100);
  expect(buildComposition(formulas[0], { formulas }).totalNeatShare).toBeCloseTo(100);
});

test('a ninth level of accords is refused', () => {
  const formulas = buildAccordChain(9, 1);
  expect(() => buildComposition(formulas[0], { formulas })).toThrow('at most 8 deep');
});
