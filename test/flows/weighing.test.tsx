import { fireEvent, screen } from 'expo-router/testing-library';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { deleteMaterial } from '@/data/actions/delete-material';
import { removeRow } from '@/data/actions/remove-row';
import { updateFormulaFields } from '@/data/actions/update-formula-fields';
import { selectBatchRecords } from '@/data/repositories/batch-record-repository';
import { selectFamilyTrials } from '@/data/repositories/formula-repository';
import { selectInventory } from '@/data/repositories/inventory-repository';
import { selectMaceration } from '@/data/repositories/maceration-repository';
import { buildFormula, buildInventoryEntry, buildMaterial } from '../builders';
import { createTestWorkspace } from '../create-test-workspace';
import { launchApp, pressControl, renderApp } from '../render-app';
import { buildPerfume, SAFETY_MATERIALS } from '../safety-fixtures';

const URL = '/formulas/fig/weighing';
const materials = [buildMaterial('Iris'), buildMaterial('Moss'), buildMaterial('Cedar')];
// Targets of 0.500, 0.100 and 0.400 g, then 9 g of alcohol.
const formula = buildFormula(
  'fig',
  [
    { materialId: 'Iris', parts: 50, dilutionPercent: 10, diluent: 'DPG' },
    { materialId: 'Moss', parts: 10 },
    { materialId: 'Cedar', parts: 40 },
  ],
  { partsBasis: 'weight', batchMode: 'mass', strengthPercent: 10 },
);
const inventory = [buildInventoryEntry('Iris', { stockGrams: 1 })];
const RECORDS = { materials, formulas: [formula], inventory };

async function confirmAmount(text: string, label = 'Poured') {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('Confirm amount');
}

async function acceptTargets(lineCount: number) {
  for (let index = 0; index < lineCount; index += 1) await pressControl(/^(Next material|Done)$/);
}

function expectStep(name: string, figure: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByLabelText(`${figure} grams`)).toBeOnTheScreen();
}

describe('a step', () => {
  test('shows one material with its dilution', async () => {
    await renderApp('/formulas/fig/batch', RECORDS);
    await pressControl('Start weighing');
    expectStep('Iris', '0.500');
    expect(screen.getByText('10% in DPG')).toBeOnTheScreen();
  });

  test('accepts the target in one tap, and adds it to the scale reading', async () => {
    await renderApp(URL, RECORDS);
    await acceptTargets(1);
    expectStep('Moss', '0.100');
    expect(screen.getByText('Scale should read 0.600 g')).toBeOnTheScreen();
  });

  test('comes back after a skip, before the carrier', async () => {
    await renderApp(URL, RECORDS);
    await pressControl('Skip');
    await acceptTargets(2);
    expectStep('Iris', '0.500');
    await acceptTargets(1);
    expectStep('Alcohol 96%', '9.000');
  });

  test('can be left out once it has been skipped', async () => {
    await renderApp(URL, RECORDS);
    await pressControl('Skip');
    await acceptTargets(2);
    await pressControl('Leave out');
    expect(screen.getByRole('button', { name: 'Iris' })).toHaveTextContent(/Left out/);
  });

  test('can be revisited and corrected', async () => {
    await renderApp(URL, RECORDS);
    await acceptTargets(2);
    await pressControl(/Iris/);
    await confirmAmount('0.45');
    expectStep('Iris', '+0.050');
  });

  test('can be undone', async () => {
    await renderApp(URL, RECORDS);
    await acceptTargets(2);
    await pressControl('Undo last step');
    expectStep('Moss', '0.100');
    expect(screen.getByText('Scale should read 0.600 g')).toBeOnTheScreen();
  });

  test('explains an amount that is not a number, and saves nothing', async () => {
    const { database } = await renderApp(URL, RECORDS);
    await confirmAmount('0.5.0');
    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(selectBatchRecords(database, 'fig')).toEqual([]);
  });

  test('cannot be skipped while an amount is typed', async () => {
    await renderApp(URL, RECORDS);
    fireEvent.changeText(screen.getByLabelText('Poured'), '0.4');
    expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
  });

  test('keeps the typed amount when the write fails', async () => {
    const { services } = await renderApp(URL, RECORDS);
    services.databaseDriver.failNextWrite();
    await confirmAmount('0.52');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Poured')).toHaveDisplayValue('0.52');
  });
});

describe('an amount off target', () => {
  async function overPourSecondLine() {
    await renderApp(URL, RECORDS);
    await acceptTargets(1);
    await confirmAmount('0.130');
  }

  test('lists the exact top-ups before scaling up', async () => {
    await overPourSecondLine();
    expect(screen.getByText('0.030 g over (30%)')).toBeOnTheScreen();
    expect(screen.getByText(/^Scale the batch to 13 g and top up 1 material/)).toBeOnTheScreen();
    expect(screen.getByText('+0.150 g')).toBeOnTheScreen();
  });

  test('leads through the top-ups, then on at the new scale', async () => {
    await overPourSecondLine();
    await pressControl('Scale up');
    expectStep('Iris', '+0.150');
    await acceptTargets(1);
    expectStep('Cedar', '0.520');
  });

  test('can be corrected when it was mistyped', async () => {
    await overPourSecondLine();
    await confirmAmount('0.103');
    expect(screen.getByText('0.003 g over (3%)')).toBeOnTheScreen();
  });

  test('can be kept as poured', async () => {
    await overPourSecondLine();
    await pressControl('Keep as poured');
    expectStep('Cedar', '0.400');
    expect(screen.getByText('Scale should read 1.030 g')).toBeOnTheScreen();
  });

  test('warns before and after scaling past the bottle', async () => {
    await renderApp(URL, { materials, formulas: [{ ...formula, batchMode: 'bottle' }] });
    await confirmAmount('6');
    expect(screen.getByText(/won't fit the 50 mL bottle/)).toBeOnTheScreen();
    await pressControl('Scale up');
    expect(screen.getByText('That is more than the 50 mL bottle holds.')).toBeOnTheScreen();
  });

  test('cannot be kept while a further amount is typed', async () => {
    await renderApp(URL, RECORDS);
    await confirmAmount('0.4');
    fireEvent.changeText(screen.getByLabelText('Added'), '0.05');
    expect(screen.queryByRole('button', { name: 'Keep as poured' })).toBeNull();
  });

  test('warns when it takes the batch over a safety limit', async () => {
    const perfume = buildPerfume([{ materialId: 'eugenol', parts: 10 }]);
    await renderApp('/formulas/perfume/weighing', {
      materials: SAFETY_MATERIALS,
      formulas: [perfume],
    });
    await confirmAmount('0.3');
    expect(screen.getByText('As poured, over 1 safety limit')).toBeOnTheScreen();
  });

  test('shows what is left after each under-pour', async () => {
    await renderApp(URL, RECORDS);
    await confirmAmount('0,4');
    expect(screen.getByText('0.100 g left to add')).toBeOnTheScreen();
    await confirmAmount('0.07', 'Added');
    expect(screen.getByText('0.030 g left to add')).toBeOnTheScreen();
  });
});

describe('a weighing', () => {
  test('keeps the screen awake until it is left', async () => {
    const { services } = await renderApp(URL, RECORDS);
    expect(services.device.isScreenKeptAwake).toBe(true);
    await pressControl('Back');
    expect(services.device.isScreenKeptAwake).toBe(false);
  });

  test('starts with a warning when the batch is over a safety limit', async () => {
    await renderApp(URL, { formulas: [buildFormula('fig', [{ materialId: 'cinnamon-bark' }])] });
    expect(screen.getByText(/over (its|their) limit/)).toBeOnTheScreen();
  });

  test('resumes at an undecided over-pour after a restart', async () => {
    const { services } = await renderApp(URL, RECORDS);
    await acceptTargets(1);
    await confirmAmount('0.130');
    screen.unmount();
    await launchApp(services, '/formulas/fig/batch');
    await pressControl('Resume weighing');
    expect(screen.getByText('0.030 g over (30%)')).toBeOnTheScreen();
  });

  test('keeps its amounts when the formula changes', async () => {
    const batchRecords = [buildBatchRecord(formula, { materials, pouredLineCount: 1 })];
    const workspace = await createTestWorkspace({ ...RECORDS, batchRecords });
    updateFormulaFields(workspace, 'fig', { batchGrams: 500 });
    await launchApp(workspace.services, URL);
    expectStep('Moss', '0.100');
  });

  test('can be discarded, which leaves the stock alone', async () => {
    const { database } = await renderApp(URL, RECORDS);
    await acceptTargets(1);
    await pressControl('Discard weighing');
    await pressControl('Discard');
    expect(selectBatchRecords(database, 'fig')).toEqual([]);
    expect(selectInventory(database)).toEqual(inventory);
  });
});

describe('a finished weighing', () => {
  async function finishBatch(firstAmount?: string) {
    const app = await renderApp(URL, RECORDS);
    if (firstAmount) {
      await confirmAmount(firstAmount);
      await pressControl('Keep as poured');
    }
    await acceptTargets(firstAmount ? 3 : 4);
    await pressControl('Finish weighing');
    return app;
  }

  test('shows the target beside an amount that differs', async () => {
    await finishBatch('0.6');
    expect(screen.getByText('10% in DPG · Target 0.500 g')).toBeOnTheScreen();
    expect(screen.getByText('0.600 g')).toBeOnTheScreen();
  });

  test('offers to start maceration', async () => {
    const { database } = await finishBatch();
    await pressControl(/^Start maceration/);
    await pressControl(/^Start maceration$/);
    expect(selectMaceration(database, 'fig')).toMatchObject({ targetDays: 21 });
  });

  test('offers no new trial when every amount is on target', async () => {
    await finishBatch();
    expect(screen.getByText('10.000 g')).toBeOnTheScreen();
    expect(screen.queryByText('Save as poured')).toBeNull();
  });

  test('saves amounts that differ as the next trial, and opens it', async () => {
    const { database, readFormula } = await finishBatch('1.5');
    await pressControl(/^Save as poured/);
    const trialId = selectFamilyTrials(database, 'fig')[1]!.id;
    expect(screen).toHavePathname(`/formulas/${trialId}`);
    expect(readFormula(trialId)?.items.map(({ parts }) => parts)).toEqual([75, 5, 20]);
  });

  test.each([
    ['Delete and put stock back', 1],
    ['Delete only', 0.95],
  ])('"%s" leaves %s g in stock', async (choice, stockGrams) => {
    const { database } = await finishBatch();
    await pressControl('Delete record');
    await pressControl(choice);
    expect(selectBatchRecords(database, 'fig')).toEqual([]);
    expect(selectInventory(database)).toMatchObject([{ stockGrams }]);
  });

  test('still names a material that has been deleted', async () => {
    const record = buildBatchRecord(formula, { materials, finishedAt: '2027-01-06T12:00:00Z' });
    const workspace = await createTestWorkspace({ ...RECORDS, batchRecords: [record] });
    removeRow(workspace, 'fig', 'fig-1');
    deleteMaterial(workspace, 'Moss');
    await launchApp(workspace.services, '/batches/fig-batch');
    expect(screen.getByText('Moss')).toBeOnTheScreen();
  });
});
