import { buildComposition, buildFormula, buildMaterial } from '@test/builders';
import { BY_WEIGHT_AT_20_PERCENT, SAFETY_MATERIALS } from '@test/safety-fixtures';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { DEFAULT_TIER_TARGETS } from '../records/settings';
import { balanceFormula } from './balance-formula';
import { CONSTRAINT_KINDS } from './build-constraints';

const records = {
  materials: [
    ...SAFETY_MATERIALS,
    buildMaterial('capped', { ceilingPercent: 10 }),
    buildMaterial('forbidden', { ceilingPercent: 0 }),
  ],
  formulas: [buildFormula('blank')],
};

const createRow = (materialId, parts, fields = {}) => ({ materialId, parts, ...fields });
const createPyramid = (top, heart, base) => [
  createRow('filler', top, { tier: 'Top' }),
  createRow('filler', heart, { tier: 'Heart' }),
  createRow('filler', base, { tier: 'Base' }),
];

function balanceRows(rows, kinds = CONSTRAINT_KINDS, targets = DEFAULT_TIER_TARGETS) {
  const composition = buildComposition(
    buildFormula('formula', rows, BY_WEIGHT_AT_20_PERCENT),
    records,
  );
  return balanceFormula(composition, { kinds, targets, tables: SAFETY_TABLES });
}

const matchParts = (...parts) => parts.map((value) => expect.closeTo(value, 4));

describe('the smallest change', () => {
  test('only normalizes a formula that already fits', () => {
    expect(balanceRows(createPyramid(2, 4, 4))).toEqual([20, 40, 40]);
  });

  test('keeps the ratio of the rows that take up the remainder', () => {
    const rows = [createRow('capped', 40), createRow('filler', 20), createRow('filler', 40)];
    expect(balanceRows(rows, ['ceilings'])).toEqual(matchParts(10, 30, 60));
  });

  test('moves a tier to the nearest edge of its band', () => {
    expect(balanceRows(createPyramid(50, 25, 25))).toEqual(matchParts(30, 35, 35));
  });

  test('sums a ceiling over the rows and dilutions of its material', () => {
    const rows = [
      createRow('capped', 20, { dilutionPercent: 50 }),
      createRow('capped', 20, { dilutionPercent: 50 }),
      createRow('filler', 60),
    ];
    expect(balanceRows(rows, ['ceilings'])).toEqual(matchParts(10, 10, 80));
  });

  test('brings a substance to its limit in the finished product', () => {
    const rows = [createRow('eugenol', 50), createRow('filler', 50)];
    expect(balanceRows(rows, ['safety'])).toEqual(matchParts(12.5, 87.5));
  });

  test('leaves locked, solvent and zero rows as they are', () => {
    const fixedRows = [
      createRow('filler', 15, { locked: true }),
      { solvent: 'DPG', parts: 25 },
      createRow('filler', 0),
    ];
    const rows = [...fixedRows, createRow('capped', 30), createRow('filler', 30)];
    expect(balanceRows(rows, ['ceilings'])).toEqual([15, 25, 0, 10, 50]);
  });

  test('ignores the constraints that are switched off', () => {
    expect(balanceRows([createRow('lilial', 1), createRow('capped', 1)], [])).toEqual([50, 50]);
  });
});

describe('degenerate constraints', () => {
  test.each(['lilial', 'safrole', 'forbidden'])('remove even a millionth of %s', (materialId) => {
    const rows = [createRow(materialId, 0.000001), ...createPyramid(20, 40, 39.999999)];
    expect(balanceRows(rows)[0]).toBe(0);
  });

  test.each([
    ['minimums equal maximums', { top: [20, 20], heart: [50, 50], base: [30, 30] }, [20, 50, 30]],
    ['minimums sum to 100', { top: [20, 40], heart: [50, 60], base: [30, 45] }, [20, 50, 30]],
    ['maximums sum to 100', { top: [0, 25], heart: [0, 25], base: [0, 50] }, [25, 25, 50]],
    ['one tier is everything', { top: [0, 0], heart: [100, 100], base: [0, 0] }, [0, 100, 0]],
  ])('are solved when the %s', (_description, targets, expectedParts) => {
    const parts = balanceRows(createPyramid(60, 7, 33), CONSTRAINT_KINDS, targets);
    expect(parts).toEqual(matchParts(...expectedParts));
  });

  test('accept a locked row that is exactly at its limit', () => {
    const rows = [
      createRow('eugenol', 12.5, { locked: true }),
      createRow('clove-bud', 5),
      createRow('filler', 82.5),
    ];
    expect(balanceRows(rows, ['safety'])).toEqual([12.5, 0, 87.5]);
  });
});

describe('the obstacle', () => {
  test('is an empty tier', () => {
    expect(() => balanceRows(createPyramid(0, 50, 0))).toThrow('has no Top or Base material');
  });

  test('is the lock that matters, not the others', () => {
    const rows = [
      createRow('house-base', 5, { locked: true }),
      createRow('eugenol', 15, { locked: true }),
      ...createPyramid(20, 20, 40),
    ];
    expect(() => balanceRows(rows)).toThrow("Safety limits can't be met while eugenol is locked");
  });

  test('is a pair of locks', () => {
    const lockedRows = ['lilial', 'safrole'].map((id) => createRow(id, 1, { locked: true }));
    expect(() => balanceRows([...lockedRows, ...createPyramid(20, 40, 38)])).toThrow(
      'while lilial and safrole are locked',
    );
  });

  test('is one switch', () => {
    const rows = createPyramid(20, 40, 40).map((row) => ({ ...row, materialId: 'capped' }));
    expect(() => balanceRows(rows)).toThrow("Ceilings can't be met with these materials");
  });

  test('is two switches that conflict', () => {
    const rows = [createRow('capped', 20, { tier: 'Top' }), ...createPyramid(0, 40, 40)];
    expect(() => balanceRows(rows)).toThrow("Tier targets and Ceilings can't be met together");
  });

  test('is a locked total that cannot be normalized', () => {
    const rows = [createRow('filler', 120, { locked: true }), createRow('filler', 1)];
    expect(() => balanceRows(rows)).toThrow('Locked parts exceed 100');
  });

  test('is not avoided by giving every part to an empty accord', () => {
    const rows = [createRow('filler', 50), { accordFormulaId: 'blank', parts: 50 }];
    expect(() => balanceRows(rows)).toThrow('has no Top or Base material');
  });
});
