import fc from 'fast-check';
import { buildComposition, buildFormula } from '@test/builders';
import { calculateBatch } from './batch';
import { calculateEquivalentParts } from './dilute-row';
import type { Formula } from './records/formula';
import type { FormulaItem } from './records/formula-item';
import { CARRIERS, GRADES, PARTS_BASES } from './vocabulary';
import { findWeighableStock, isTooSmallToWeigh } from './weaker-stock';

/** The first row is a trace beside 1,000 parts; by default the concentrate weighs 1 g. */
function findStock(traceRow: Partial<FormulaItem>, fields: Partial<Formula> = {}) {
  const formula = buildFormula('formula', [traceRow, { materialId: 'hedione', parts: 1000 }], {
    partsBasis: 'weight',
    batchMode: 'mass',
    strengthPercent: 10,
    ...fields,
  });
  const batch = calculateBatch(buildComposition(formula));
  const line = batch.lines[0]!;
  return { line, stock: findWeighableStock(line, batch, formula) };
}

test.each([
  [0, false],
  [0.0094, true],
  [0.0095, false],
])('judges %s g by the milligram that is shown', (grams, isTooSmall) => {
  expect(isTooSmallToWeigh(grams)).toBe(isTooSmall);
});

test.each([
  [5, 10],
  [0.5, 1],
  [0.05, 0.1],
])('offers %s parts the strongest stock that is enough, %s%%', (parts, dilutionPercent) => {
  expect(findStock({ materialId: 'linalool', parts }).stock).toMatchObject({ dilutionPercent });
});

test('allows for the added diluent, which shrinks the row', () => {
  const { stock } = findStock({ materialId: 'linalool', parts: 0.955 });
  expect(stock).toMatchObject({ dilutionPercent: 1 });
});

test('dilutes a neat row in the carrier', () => {
  const { stock } = findStock({ materialId: 'linalool', parts: 5 }, { carrier: 'Jojoba' });
  expect(stock).toMatchObject({ diluent: 'Jojoba' });
});

test('keeps the diluent of a row that has one', () => {
  const row = { materialId: 'linalool', parts: 5, dilutionPercent: 10, diluent: 'DPG' } as const;
  expect(findStock(row).stock).toEqual({ dilutionPercent: 1, diluent: 'DPG' });
});

test.each<Partial<FormulaItem>>([{ materialId: 'linalool', parts: 0.001 }, { solvent: 'DPG' }])(
  'offers no stock for %j',
  (row) => {
    expect(findStock(row).stock).toBeUndefined();
  },
);

test('every offered stock makes its row weighable', () => {
  const rowArbitrary = fc.record({
    materialId: fc.constantFrom('linalool', 'vanillin'),
    parts: fc.integer({ min: 1, max: 9000 }).map((thousandths) => thousandths / 1000),
    dilutionPercent: fc.constantFrom(100, 50, 10, 1),
  });
  const fieldsArbitrary = fc.record({
    partsBasis: fc.constantFrom(...PARTS_BASES),
    batchMode: fc.constantFrom('bottle' as const, 'mass' as const),
    grade: fc.constantFrom(...GRADES),
    carrier: fc.constantFrom(...CARRIERS),
    bottleMl: fc.constant(10),
    batchGrams: fc.constantFrom(0.5, 2, 10),
  });
  fc.assert(
    fc.property(rowArbitrary, fieldsArbitrary, (row, fields) => {
      const { line, stock } = findStock(row, fields);
      fc.pre(isTooSmallToWeigh(line.grams) && stock !== undefined);
      const parts = calculateEquivalentParts(line.row, stock!, fields.partsBasis);
      const switchedLine = findStock({ ...row, ...stock, parts }, fields).line;
      expect(isTooSmallToWeigh(switchedLine.grams)).toBe(false);
    }),
    { seed: 1, numRuns: 300 },
  );
});
