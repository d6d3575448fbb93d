import { buildComposition, buildFormula, buildMaterial } from '@test/builders';
import { calculateBatch, canMeasureInDrops } from './batch';
import type { Formula } from './records/formula';
import type { FormulaItem } from './records/formula-item';

const materials = [
  buildMaterial('plain'),
  buildMaterial('light', { specificGravity: 0.8 }),
  buildMaterial('heavy', { specificGravity: 1.2 }),
  buildMaterial('crystal', { physicalState: 'solid' }),
];

function calculateForRows(rows: Partial<FormulaItem>[], fields: Partial<Formula> = {}) {
  return calculateBatch(buildComposition(buildFormula('formula', rows, fields), { materials }));
}

const getGrams = ({ lines }: ReturnType<typeof calculate>) => lines.map(({ grams }) => grams);
const closeTo = (...values: number[]) => values.map((value) => expect.closeTo(value, 9));
const EQUAL_PARTS = [{ materialId: 'light' }, { materialId: 'heavy' }];

test('fills a bottle to its grade by volume', () => {
  const batch = calculateForRows([{ materialId: 'plain' }]);
  expect([batch.concentrateGrams, batch.lines[0]?.drops, batch.carrierGrams]).toEqual(
    closeTo(8.1, 405, 32.8),
  );
});

test('weighs the carrier at its own specific gravity', () => {
  expect(calculateForRows([{ materialId: 'plain' }], { carrier: 'DPG' }).carrierGrams).toBeCloseTo(
    42.64,
  );
});

test('weighs equal parts by volume in proportion to specific gravity', () => {
  expect(getGrams(calculateForRows(EQUAL_PARTS))).toEqual(closeTo(3.6, 5.4));
});

test('weighs equal parts by weight equally, whatever their specific gravity', () => {
  expect(getGrams(calculateForRows(EQUAL_PARTS, { partsBasis: 'weight' }))).toEqual(
    closeTo(4.32, 4.32),
  );
});

test('splits a finished mass by its strength', () => {
  const batch = calculateForRows(EQUAL_PARTS, {
    batchMode: 'mass',
    batchGrams: 2,
    strengthPercent: 10,
  });
  expect([...getGrams(batch), batch.carrierGrams]).toEqual(closeTo(0.08, 0.12, 1.8));
});

test.each<Partial<Formula>>([{ grade: 'Pure' }, { batchMode: 'mass', strengthPercent: 100 }])(
  'needs no carrier for %j',
  (fields) => {
    expect(calculateForRows(EQUAL_PARTS, fields).carrierGrams).toBe(0);
  },
);

test('leaves diluents and solvent rows out of the neat aromatics', () => {
  const batch = calculateForRows(
    [{ materialId: 'plain', dilutionPercent: 10 }, { solvent: 'DPG' }],
    {
      partsBasis: 'weight',
      batchMode: 'mass',
      strengthPercent: 20,
    },
  );
  expect([batch.concentratePercent, batch.aromaticsPercent]).toEqual(closeTo(20, 1));
});

test('keeps the volume of a drop when a material is diluted', () => {
  const batch = calculateForRows([{ materialId: 'plain', dilutionPercent: 10, diluent: 'DPG' }]);
  expect(batch.lines[0]?.drops).toBeCloseTo(405);
});

test('measures a solid in drops only once it is diluted', () => {
  const batch = calculateForRows([
    { materialId: 'crystal' },
    { materialId: 'crystal', dilutionPercent: 10 },
  ]);
  expect(batch.lines.map(({ row }) => canMeasureInDrops(row))).toEqual([false, true]);
});
