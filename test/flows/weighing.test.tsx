import { fireEvent, screen } from 'expo-router/testing-library';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { updateFormulaFields } from '@/data/actions/update-formula-fields';
import { selectBatchRecords } from '@/data/repositories/batch-record-repository';
import { selectInventory } from '@/data/repositories/inventory-repository';
import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { launchApp, pressControl, renderApp } from '@test/render-app';
import { buildPerfume, SAFETY_MATERIALS } from '@test/safety-fixtures';
import {
  acceptTargets,
  confirmAmount,
  formula,
  inventory,
  materials,
  RECORDS,
  URL,
} from '@test/weighing-fixture';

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
