import { screen } from 'expo-router/testing-library';
import { buildFormula } from '@test/builders';
import { pressControl, renderApp } from '@test/render-app';
import { buildPerfume, BY_WEIGHT_AT_20_PERCENT, SAFETY_MATERIALS } from '@test/safety-fixtures';
import { selectFamilyTrials } from '@/data/repositories/formula-repository';

const topHeavyPerfume = buildFormula(
  'perfume',
  [
    { materialId: 'dihydromyrcenol', parts: 50 },
    { materialId: 'hedione', parts: 25 },
    { materialId: 'galaxolide', parts: 25 },
  ],
  BY_WEIGHT_AT_20_PERCENT,
);

const getParts = (formula) => formula.items.map(({ parts }) => Number(parts.toFixed(4)));

async function openBalance(formula) {
  const app = await renderApp('/formulas/perfume', {
    materials: SAFETY_MATERIALS,
    formulas: [formula],
  });
  await pressControl('Balance');
  return app;
}

test('previews the changes without saving them', async () => {
  const { readFormula } = await openBalance(topHeavyPerfume);
  expect(screen.getByLabelText('Dihydromyrcenol, from 50.00 to 30.00')).toBeOnTheScreen();
  expect(getParts(readFormula('perfume'))).toEqual([50, 25, 25]);
});

test('applies them as one undo step', async () => {
  const { readFormula } = await openBalance(topHeavyPerfume);
  await pressControl('Apply');
  expect(getParts(readFormula('perfume'))).toEqual([30, 35, 35]);
  await pressControl('Undo');
  expect(getParts(readFormula('perfume'))).toEqual([50, 25, 25]);
});

test('saves them as the next trial and opens it', async () => {
  const { database, readFormula } = await openBalance(topHeavyPerfume);
  await pressControl('Save as trial 2');
  const trials = selectFamilyTrials(database, 'perfume');
  expect(trials.map(({ id }) => getParts(readFormula(id)))).toEqual([
    [50, 25, 25],
    [30, 35, 35],
  ]);
  expect(screen.getPathname()).toBe(`/formulas/${trials[1].id}`);
});

test('stays open and changes nothing when the write fails', async () => {
  const { services, readFormula } = await openBalance(topHeavyPerfume);
  services.databaseDriver.failNextWrite();
  await pressControl('Apply');
  expect(screen.getPathname()).toBe('/sheets/balance');
  expect(getParts(readFormula('perfume'))).toEqual([50, 25, 25]);
});

test('has nothing to change once the only unmet switch is off', async () => {
  await openBalance(topHeavyPerfume);
  await pressControl('Tier targets', 'switch');
  expect(screen.getByText('There is nothing to change.')).toBeOnTheScreen();
});

test('offers to normalize a formula that fits but for its total', async () => {
  const formula = buildFormula('perfume', [{ materialId: 'filler', parts: 7 }]);
  const { readFormula } = await openBalance(formula);
  await pressControl('Tier targets', 'switch');
  await pressControl('Apply');
  expect(getParts(readFormula('perfume'))).toEqual([100]);
});

test('marks a row that falls to zero', async () => {
  await openBalance(buildPerfume([{ materialId: 'lilial', parts: 1 }]));
  await pressControl('Tier targets', 'switch');
  expect(screen.getByLabelText(/^lilial, from/)).toHaveTextContent(/Falls to zero/);
});

test('names the obstacle and cannot be applied without a solution', async () => {
  await openBalance(buildPerfume([{ materialId: 'lemongrass', parts: 5 }]));
  expect(screen.getByText(/has no Top or Base material/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

describe('with many changes', () => {
  const listChanges = () => screen.getAllByLabelText(/, from .* to /);
  const repeatRows = (rows) => rows.flatMap((row) => Array.from({ length: 5 }, () => row));

  test('lists the twelve largest, and the others on request', async () => {
    const rows = topHeavyPerfume.items.map(({ materialId, parts }) => ({ materialId, parts }));
    await openBalance(buildFormula('perfume', repeatRows(rows), BY_WEIGHT_AT_20_PERCENT));
    expect(listChanges()).toHaveLength(12);
    await pressControl('Show 3 smaller changes');
    expect(listChanges()).toHaveLength(15);
  });

  test('never hides a row that falls to zero', async () => {
    await openBalance(
      buildPerfume(Array.from({ length: 15 }, () => ({ materialId: 'lilial', parts: 1 }))),
    );
    await pressControl('Tier targets', 'switch');
    expect(screen.getAllByText('Falls to zero')).toHaveLength(15);
  });
});
