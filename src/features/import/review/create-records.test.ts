import { reviewImport } from '@test/review-import';
import { chooseMaterial, editFormula, editRows, NO_DECISIONS } from './decisions';
import { createRecords } from './create-records';

function createTestRecords(text: string, decisions = NO_DECISIONS) {
  let idCount = 0;
  const services = { createId: () => `id-${(idCount += 1)}`, getCurrentTime: () => new Date(0) };
  return createRecords(reviewImport(text, { decisions }), decisions.pricedGrams, services);
}

const createFormula = (text: string, decisions = NO_DECISIONS) =>
  createTestRecords(text, decisions).formulas[0];

test('creates one estimated material for every spelling of a new name', () => {
  const { materials } = createTestRecords('Top:\nCalone 1\nCALONE® 10% 2');
  expect(materials).toMatchObject([
    { name: 'Calone', defaultTier: 'Top', volatilityIndex: 75, family: 'Other', isEstimated: true },
  ]);
});

test.each([
  [0.5, 100],
  [540, 100],
  [560, 1000],
])('keeps %d parts as written, with a target total of %d', (parts, targetTotal) => {
  expect(createFormula(`Hedione ${parts}`)).toMatchObject({ targetTotal, items: [{ parts }] });
});

test.each([
  ['Hedione 50\nEthanol 50', { grade: 'Pure', strengthPercent: 100, carrier: 'Alcohol96' }],
  ['Hedione 20\nJojoba 80', { grade: 'Pure', carrier: 'Jojoba' }],
  ['Hedione 51\nEthanol 49', { grade: 'EDP' }],
  ['Hedione 20\nDPG 80', { grade: 'EDP' }],
])('preselects whether %j is a finished perfume', (text, expectedFields) => {
  expect(createFormula(text)).toMatchObject(expectedFields);
});

test("follows the user's answer about a finished perfume", () => {
  const decisions = editFormula(NO_DECISIONS, '0', { isFinishedPerfume: true });
  expect(createFormula('Hedione 70\nEthanol 30', decisions).grade).toBe('Pure');
});

test('makes versions the trials of one family, in the order of their numbers', () => {
  const { formulas } = createTestRecords(
    'Formula,Version,Material,Grams\nRose,v3,Hedione,3\nRose,v1,Hedione,1',
  );
  const [first, second] = formulas;
  expect([first, second]).toMatchObject([
    { trialNumber: 1, rootId: first.id, parentId: null },
    { trialNumber: 3, rootId: first.id, parentId: first.id },
  ]);
});

test("keeps a version's own label in the notes", () => {
  expect(createFormula('Formula,Version,Material,Grams\nRose,less sweet,Hedione,3').notes).toBe(
    'Version: less sweet',
  );
});

test('keeps a title of more than 60 characters in the notes', () => {
  const title = 'Rose '.repeat(15).trim();
  expect(createFormula(`${title}\nHedione 1`)).toMatchObject({
    name: title.slice(0, 60),
    notes: title,
  });
});

test('gives expressed bergamot the CAS number that carries its limit', () => {
  const { materials } = createTestRecords(
    'Bergamot 30',
    chooseMaterial(NO_DECISIONS, 'bergamot', null),
  );
  expect(materials).toMatchObject([{ casNumber: '8007-75-8', isFurocoumarinFree: false }]);
});

test('converts millilitres and drops to grams when asked', () => {
  const decisions = editFormula(NO_DECISIONS, '0', { convertsToGrams: true });
  const { items } = createFormula('Hedione 1 g\nCalone 10 drops\nEthanol 10 mL', decisions);
  expect(items.map(({ parts }) => parts)).toEqual([1, 0.21, 8]);
});

test('moves a line that the user keeps as a note out of the rows', () => {
  const text = 'Hedione 1\nRest for a month';
  const decisions = editRows(NO_DECISIONS, [reviewImport(text).formulas[0].rows[1].key], {
    disposal: 'note',
  });
  expect(createFormula(text, decisions)).toMatchObject({
    notes: 'Rest for a month',
    items: [{ parts: 1 }],
  });
});

test('applies the chosen quantity to prices that name none', () => {
  const { inventory } = createTestRecords('Name,Price\nHedione,12', {
    ...NO_DECISIONS,
    pricedGrams: 100,
  });
  expect(inventory).toEqual([{ materialId: 'hedione', price: { amount: 12, grams: 100 } }]);
});
