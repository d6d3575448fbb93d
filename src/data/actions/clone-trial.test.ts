import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { selectFamilyTrials } from '../repositories/formula-repository';
import { cloneTrial } from './clone-trial';

const source = buildFormula('fig', [{ materialId: 'hedione', parts: 30, dilutionPercent: 10 }]);

test('numbers a clone after the highest trial of its family', async () => {
  const workspace = await createTestWorkspace({ formulas: [source] });
  cloneTrial(workspace, 'fig');
  expect(cloneTrial(workspace, 'fig')).toMatchObject({ trialNumber: 3, parentId: 'fig' });
});

test('copies every row under a new id', async () => {
  const workspace = await createTestWorkspace({ formulas: [source] });
  const trial = cloneTrial(workspace, 'fig');
  expect(trial.items).toEqual([{ ...source.items[0], id: 'id-2', formulaId: trial.id }]);
});

test('stores nothing when the write fails', async () => {
  const workspace = await createTestWorkspace({ formulas: [source] });
  workspace.services.databaseDriver.failNextWrite();
  expect(() => cloneTrial(workspace, 'fig')).toThrow('disk I/O error');
  expect(selectFamilyTrials(workspace.store.getState().database, 'fig')).toHaveLength(1);
});
