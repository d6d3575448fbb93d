import { fireEvent, screen } from 'expo-router/testing-library';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import type { WorkspaceRecords } from '@dev/workspaces/workspace-records';
import { updateSettings } from '@/data/actions/update-settings';
import type { Formula } from '@/shared/formulation/records/formula';
import type { FormulaItem } from '@/shared/formulation/records/formula-item';
import { buildFormula, buildInventoryEntry, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { fillField, launchApp, pressControl, renderApp } from '@test/render-app';

const URL = '/formulas/fig/batch';
const materials = [
  buildMaterial('Iris'),
  buildMaterial('Moss'),
  buildMaterial('Guess', { isEstimated: true }),
];
const ONE_GRAM = { partsBasis: 'weight', batchMode: 'mass', strengthPercent: 10 } as const;
const IRIS = { materialId: 'Iris' };
const MOSS = { materialId: 'Moss' };

function renderBatch(
  rows: Partial<FormulaItem>[],
  fields: Partial<Formula> = {},
  records: WorkspaceRecords = {},
) {
  return renderApp(URL, { materials, formulas: [buildFormula('fig', rows, fields)], ...records });
}

describe('the size of the batch', () => {
  test('saves the bottle volume in steps of 5 mL', async () => {
    const { readFormula } = await renderBatch([IRIS], { bottleMl: 32 });
    await pressControl('Smaller bottle');
    await pressControl('Smaller bottle');
    expect(readFormula('fig')?.bottleMl).toBe(25);
  });

  test.each([
    [10, 'Smaller bottle'],
    [100, 'Larger bottle'],
  ])('stops at %s mL', async (bottleMl, name) => {
    await renderBatch([IRIS], { bottleMl });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('weighs the chosen carrier', async () => {
    await renderBatch([IRIS]);
    await pressControl('Jojoba', 'radio');
    expect(screen.getByLabelText('Jojoba: 35.26 g')).toBeOnTheScreen();
  });

  test('weighs any finished mass at any strength', async () => {
    await renderBatch([IRIS]);
    await pressControl('Weigh a batch', 'radio');
    fillField('Finished mass', '2');
    fillField('Strength', '12,5');
    expect(screen.getByLabelText('Concentrate: 0.250 g')).toBeOnTheScreen();
    expect(screen.getByLabelText('Alcohol 96%: 1.750 g')).toBeOnTheScreen();
  });

  test('explains a mass that is out of range, and keeps the saved one', async () => {
    const { readFormula } = await renderBatch([IRIS], ONE_GRAM);
    fireEvent.changeText(screen.getByLabelText('Finished mass'), '0.1');
    expect(screen.getByText(/^Enter a number from 0.5 to/)).toBeOnTheScreen();
    expect(readFormula('fig')?.batchGrams).toBe(10);
  });

  test('gives the concentrate and the aromatics as % by weight', async () => {
    await renderBatch([IRIS]);
    expect(screen.getAllByText('19.8%')).toHaveLength(2);
  });
});

describe('the table', () => {
  test('puts drops first when Settings says so', async () => {
    const workspace = await createTestWorkspace({
      materials,
      formulas: [buildFormula('fig', [IRIS])],
    });
    updateSettings(workspace, { unitsFirst: 'drops' });
    await launchApp(workspace.services, URL);
    expect(screen.getByLabelText(/Drops 405, Grams 8.100/)).toBeOnTheScreen();
  });

  test('gives no drops for a neat solid', async () => {
    await renderBatch([{ materialId: 'vanillin' }]);
    expect(screen.getByLabelText(/^Vanillin.*Drops –, Solid, no drops/)).toBeOnTheScreen();
  });

  test('makes a row that is too small weighable in one tap, at the same neat amount', async () => {
    const { readFormula } = await renderBatch(
      [
        { ...IRIS, parts: 0.2 },
        { ...MOSS, parts: 99.8 },
      ],
      ONE_GRAM,
    );
    expect(screen.getByText('Too small to weigh')).toBeOnTheScreen();
    await pressControl('Use 10% stock of Iris');
    expect(screen.queryByText('Too small to weigh')).toBeNull();
    expect(readFormula('fig')?.items[0]).toMatchObject({ parts: 2, dilutionPercent: 10 });
  });

  test('says so when no stock is weak enough', async () => {
    await renderBatch([{ ...IRIS, parts: 0.000001 }, MOSS], ONE_GRAM);
    expect(screen.getByText('Needs a larger batch')).toBeOnTheScreen();
  });
});

describe('cost and stock', () => {
  const inventory = [
    buildInventoryEntry('Iris', { price: { amount: 40, grams: 10 }, stockGrams: 0.6 }),
  ];

  test('prices the row, the batch and the gram', async () => {
    await renderBatch([{ ...IRIS, dilutionPercent: 50 }], ONE_GRAM, { inventory });
    expect(screen.getByText('50% in Alcohol 96% · €2.00')).toBeOnTheScreen();
    expect(screen.getByText('€2.00')).toBeOnTheScreen();
    expect(screen.getByText('€0.20')).toBeOnTheScreen();
  });

  test('gives a lower bound while a material has no price', async () => {
    await renderBatch([IRIS, MOSS], ONE_GRAM, { inventory });
    expect(screen.getByText('At least €2.00')).toBeOnTheScreen();
  });

  test('leads from the count of unpriced materials to the price of each', async () => {
    await renderBatch([IRIS, MOSS], ONE_GRAM, { inventory });
    await pressControl(/^1 material has no price/);
    await pressControl('Moss');
    expect(screen).toHavePathname('/materials/Moss/inventory');
  });

  test('flags a shortage with both amounts', async () => {
    await renderBatch([IRIS], ONE_GRAM, { inventory });
    expect(screen.getByText('Iris: needs 1.000 g, you have 0.600 g')).toBeOnTheScreen();
  });
});

test('counts the estimated materials', async () => {
  await renderBatch([IRIS, { materialId: 'Guess' }]);
  expect(screen.getByText('1 material estimated')).toBeOnTheScreen();
});

test('warns when the batch is over a safety limit', async () => {
  await renderBatch([{ materialId: 'cinnamon-bark' }]);
  await pressControl('Review');
  expect(screen).toHavePathname('/formulas/fig/safety');
});

test('opens the export sheet', async () => {
  await renderBatch([IRIS]);
  await pressControl('Export PDF');
  expect(screen).toHavePathnameWithParams('/sheets/export?formulaId=fig');
});

test('opens a past batch', async () => {
  const finishedAt = '2027-01-06T12:00:00.000Z';
  const record = buildBatchRecord(buildFormula('fig', [IRIS]), { materials, finishedAt });
  await renderBatch([IRIS], {}, { batchRecords: [record] });
  await pressControl(/50 mL EDP/);
  expect(screen).toHavePathname('/batches/fig-batch');
});

test('is blocked by a formula without materials', async () => {
  await renderBatch([{ solvent: 'DPG' }]);
  expect(screen.getByText('Add at least one material')).toBeOnTheScreen();
});

test.each([
  [URL, 'Formula not found'],
  ['/formulas/fig/weighing', 'Formula not found'],
  ['/batches/unknown', 'Batch not found'],
])('handles the unknown id in %s', async (url, title) => {
  await renderApp(url);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('lists past batches after the formula has been emptied', async () => {
  const weighed = buildFormula('fig', [{ materialId: 'hedione' }]);
  const batchRecords = [buildBatchRecord(weighed, { finishedAt: '2027-01-05T10:00:00.000Z' })];
  await renderApp(URL, { formulas: [buildFormula('fig')], batchRecords });
  expect(screen.getByText('Past batches')).toBeOnTheScreen();
});
