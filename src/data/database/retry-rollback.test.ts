import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { updateFormulaFields } from '../actions/update-formula-fields';
import { selectFormula } from '../repositories/formula-repository';
import { runTransaction } from './transaction';

/** Renames a formula in a transaction whose COMMIT and ROLLBACK both fail, and keep failing. */
async function abandonRename() {
  const workspace = await createTestWorkspace({ formulas: [buildFormula('iris')] });
  const driver = workspace.services.databaseDriver;
  driver.injectFault({ matches: ({ sql }) => /^(COMMIT|ROLLBACK)/.test(sql), isPersistent: true });
  expect(() => updateFormulaFields(workspace, 'iris', { name: 'Abandoned' })).toThrow('I/O');
  return { workspace, driver, database: workspace.store.getState().database };
}

test('a query fails while ROLLBACK does, instead of returning uncommitted data', async () => {
  const { database } = await abandonRename();

  expect(() => selectFormula(database, 'iris')).toThrow('disk I/O error');
});

test('a query returns the committed data once ROLLBACK works', async () => {
  const { driver, database } = await abandonRename();
  driver.clearFault();

  expect(selectFormula(database, 'iris')?.name).toBe('iris');
});

test('the next write commits without the abandoned one', async () => {
  const { workspace, driver, database } = await abandonRename();
  driver.clearFault();
  updateFormulaFields(workspace, 'iris', { notes: 'Saved' });

  expect(selectFormula(database, 'iris')).toMatchObject({ name: 'iris', notes: 'Saved' });
});

test('the connection stays usable when SQLite has already rolled back', async () => {
  const { store } = await createTestWorkspace({ formulas: [buildFormula('iris')] });
  const { database } = store.getState();
  const insertDuplicate = () =>
    database.run('INSERT OR ROLLBACK INTO backup_status (id) VALUES (1)');

  expect(() => runTransaction(database, insertDuplicate)).toThrow('UNIQUE constraint failed');
  expect(selectFormula(database, 'iris')?.name).toBe('iris');
});
