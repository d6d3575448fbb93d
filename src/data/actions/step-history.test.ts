import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { requireFormula } from '../workspace/load-composition';
import { deleteFormula } from './delete-formula';
import { stepHistory } from './step-history';
import { updateFormulaFields } from './update-formula-fields';

async function createRenamedTrial() {
  const trial = buildFormula('trial', [], { rootId: 'root', parentId: 'root', trialNumber: 2 });
  const workspace = await createTestWorkspace({ formulas: [buildFormula('root'), trial] });
  updateFormulaFields(workspace, 'trial', { name: 'Renamed' }, 'first-visit');
  return { workspace, readTrial: () => requireFormula(workspace.store.getState(), 'trial') };
}

test('does not restore the link to a parent that was deleted since', async () => {
  const { workspace, readTrial } = await createRenamedTrial();
  deleteFormula(workspace, 'root');
  stepHistory(workspace, 'trial', 'undo');
  expect(readTrial()).toMatchObject({ name: 'trial', parentId: null });
});

test('discards the redo steps after a new edit', async () => {
  const { workspace, readTrial } = await createRenamedTrial();
  stepHistory(workspace, 'trial', 'undo');
  updateFormulaFields(workspace, 'trial', { name: 'Other' });
  stepHistory(workspace, 'trial', 'redo');
  expect(readTrial().name).toBe('Other');
});

test('keeps the step when the write fails', async () => {
  const { workspace, readTrial } = await createRenamedTrial();
  workspace.services.databaseDriver.failNextWrite();
  expect(() => stepHistory(workspace, 'trial', 'undo')).toThrow('disk I/O error');
  stepHistory(workspace, 'trial', 'undo');
  expect(readTrial().name).toBe('trial');
});

test('has no step for a visit to a field that ends at its first value', async () => {
  const { workspace, readTrial } = await createRenamedTrial();
  updateFormulaFields(workspace, 'trial', { name: 'Rename' }, 'second-visit');
  updateFormulaFields(workspace, 'trial', { name: 'Renamed' }, 'second-visit');
  stepHistory(workspace, 'trial', 'undo');
  expect(readTrial().name).toBe('trial');
});
