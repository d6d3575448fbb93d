import { buildComposition, buildFormula } from '@test/builders';
import { compareCompositions } from './compare-compositions';
import type { FormulaItem } from './records/formula-item';

type Rows = Partial<FormulaItem>[];

const createRows = (partsByMaterialId: Record<string, number>): Rows =>
  Object.entries(partsByMaterialId).map(([materialId, parts]) => ({ materialId, parts }));

const accord = buildFormula('accord', createRows({ lemon: 1, hedione: 3 }), {
  partsBasis: 'weight',
});

function compareRows(rowsA: Rows, rowsB: Rows) {
  const composeRows = (rows: Rows) =>
    buildComposition(buildFormula('trial', rows, { partsBasis: 'weight' }), { formulas: [accord] });
  return compareCompositions(composeRows(rowsA), composeRows(rowsB)).map((delta) => ({
    ...delta,
    id: delta.material.id,
  }));
}

test('sorts B − A by magnitude', () => {
  const deltas = compareRows(
    createRows({ lemon: 20, hedione: 50, vetiver: 30 }),
    createRows({ lemon: 25, hedione: 30, vetiver: 45 }),
  );
  expect(deltas).toMatchObject([
    { id: 'hedione', points: expect.closeTo(-20) },
    { id: 'vetiver', points: expect.closeTo(15) },
    { id: 'lemon', points: expect.closeTo(5) },
  ]);
});

test('counts a material that one side lacks as 0 there', () => {
  expect(compareRows(createRows({ lemon: 1 }), createRows({ hedione: 1 }))).toMatchObject([
    { id: 'hedione', points: 100 },
    { id: 'lemon', points: -100 },
  ]);
});

test('compares shares, whatever the totals', () => {
  const deltas = compareRows(
    createRows({ lemon: 1, hedione: 2 }),
    createRows({ lemon: 33.333333, hedione: 66.666667 }),
  );
  expect(deltas.filter((delta) => delta.isChanged)).toEqual([]);
});

test('reports an added trace, however small', () => {
  const traceRow = { materialId: 'lemon', parts: 0.001, dilutionPercent: 0.01 };
  const rows = createRows({ hedione: 1000 });
  expect(compareRows(rows, [...rows, traceRow])).toContainEqual(
    expect.objectContaining({ id: 'lemon', isChanged: true }),
  );
});

test('reports a move between tiers at the same share', () => {
  const deltas = compareRows(createRows({ lemon: 1 }), [{ materialId: 'lemon', tier: 'Heart' }]);
  expect(deltas).toMatchObject([
    { isChanged: true, points: 0, a: { tiers: ['Top'] }, b: { tiers: ['Heart'] } },
  ]);
});

test('compares the neat share of a diluted row', () => {
  const deltas = compareRows(createRows({ lemon: 1 }), [
    { materialId: 'lemon', dilutionPercent: 10 },
  ]);
  expect(deltas[0]?.points).toBeCloseTo(-90);
});

test('finds no change between an accord and its materials', () => {
  const deltas = compareRows(
    [{ accordFormulaId: 'accord' }],
    createRows({ lemon: 25, hedione: 75 }),
  );
  expect(deltas.map((delta) => delta.isChanged)).toEqual([false, false]);
});

test('omits a material at zero parts on both sides', () => {
  const rows = createRows({ lemon: 0, hedione: 1 });
  expect(compareRows(rows, rows)).toMatchObject([{ id: 'hedione' }]);
});
