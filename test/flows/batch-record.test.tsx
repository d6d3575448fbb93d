import { screen } from 'expo-router/testing-library';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { deleteMaterial } from '@/data/actions/delete-material';
import { removeRow } from '@/data/actions/remove-row';
import { selectBatchRecords } from '@/data/repositories/batch-record-repository';
import { selectFamilyTrials } from '@/data/repositories/formula-repository';
import { selectInventory } from '@/data/repositories/inventory-repository';
import { selectMaceration } from '@/data/repositories/maceration-repository';
import { createTestWorkspace } from '@test/create-test-workspace';
import { launchApp, pressControl, renderApp } from '@test/render-app';
import {
  acceptTargets,
  confirmAmount,
  formula,
  materials,
  RECORDS,
  URL,
} from '@test/weighing-fixture';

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
