import fc from 'fast-check';
import { buildComposition, buildFormula, buildMaterial } from '@test/builders';
import {
  calculateIntensities,
  calculateLongevityHours,
  createEvaporationModel,
} from './evaporation';
import { rankMaterials } from './rank-materials';
import type { Formula } from './records/formula';
import type { FormulaItem } from './records/formula-item';
import { CARRIERS } from './vocabulary';

const materials = [
  buildMaterial('fast', { volatilityIndex: 80, impactWeight: 3 }),
  buildMaterial('slow', { volatilityIndex: 10, impactWeight: 1 }),
];
const fastRow = { materialId: 'fast', tier: 'Top' } as const;
const slowRow = { materialId: 'slow', tier: 'Base' } as const;
const accord = buildFormula('accord', [fastRow, slowRow], { partsBasis: 'weight' });

function createModel(rows: Partial<FormulaItem>[], fields: Partial<Formula> = {}) {
  const formula = buildFormula('blend', rows, { partsBasis: 'weight', ...fields });
  return createEvaporationModel(buildComposition(formula, { materials, formulas: [accord] }));
}

describe('calculateIntensities', () => {
  test('starts at 100, split by share times impact', () => {
    const intensities = calculateIntensities(createModel([fastRow, slowRow]), 0);
    expect(intensities).toEqual({ Top: 75, Heart: 0, Base: 25, total: 100 });
  });

  test('decays at 0.02 + 0.6 × volatility / 100 per hour', () => {
    expect(calculateIntensities(createModel([fastRow]), 2).Top).toBeCloseTo(100 / Math.E, 9);
  });

  test('counts only the neat part of a dilution', () => {
    const model = createModel([{ ...fastRow, parts: 10, dilutionPercent: 10 }, slowRow]);
    expect(calculateIntensities(model, 0).Top).toBeCloseTo(75, 9);
  });

  test('keeps the tiers that materials have inside an accord', () => {
    const model = createModel([{ accordFormulaId: 'accord' }, { solvent: 'DPG' }]);
    expect(calculateIntensities(model, 0)).toEqual({ Top: 75, Heart: 0, Base: 25, total: 100 });
  });

  test('is zero without aromatics', () => {
    expect(calculateIntensities(createModel([{ ...fastRow, parts: 0 }]), 0).total).toBe(0);
  });
});

describe('calculateLongevityHours', () => {
  test.each([
    ['Alcohol96', 28.8],
    ['DPG', 36.0],
    ['Jojoba', 48.0],
  ] as const)('volatility 10 in %s lasts %d h, beyond the chart', (carrier, expectedHours) => {
    const hours = calculateLongevityHours(createModel([slowRow], { carrier }));
    expect(hours).toBeCloseTo(expectedHours, 1);
  });

  test('is zero without aromatics', () => {
    expect(calculateLongevityHours(createModel([{ solvent: 'DPG' }]))).toBe(0);
  });

  test('is the time at which any blend has fallen to 10%', () => {
    const entryArbitrary = fc.record({
      parts: fc.double({ min: 1e-6, max: 1e6, noNaN: true }),
      volatilityIndex: fc.integer({ min: 1, max: 100 }),
      impactWeight: fc.double({ min: 0.1, max: 10, noNaN: true }),
    });
    const property = fc.property(
      fc.array(entryArbitrary, { minLength: 1 }),
      fc.constantFrom(...CARRIERS),
      (entries, carrier) => {
        const rows = entries.map(({ parts }, index) => ({ materialId: `${index}`, parts }));
        const composition = buildComposition(buildFormula('blend', rows, { carrier }), {
          materials: entries.map(({ parts, ...fields }, index) =>
            buildMaterial(`${index}`, fields),
          ),
        });
        const model = createEvaporationModel(composition);
        expect(calculateIntensities(model, calculateLongevityHours(model)).total).toBeCloseTo(
          10,
          6,
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('rankMaterials', () => {
  test.each([
    [0, ['fast', 'slow']],
    [12, ['slow', 'fast']],
  ])('at %d h the order is %j', (hours, expectedIds) => {
    const strengths = rankMaterials(createModel([fastRow, slowRow]), hours);
    expect(strengths.map(({ material }) => material.id)).toEqual(expectedIds);
  });

  test('gives percentages of what remains, not of the start', () => {
    expect(rankMaterials(createModel([fastRow]), 12)[0]?.percent).toBe(100);
  });

  test('lists a material in two tiers once, under the larger one', () => {
    const model = createModel([fastRow, { ...fastRow, tier: 'Heart', parts: 3 }]);
    expect(rankMaterials(model, 0)).toMatchObject([{ tier: 'Heart', percent: 100 }]);
  });
});
