import { buildEvaluation, buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { selectEvaluation } from '../repositories/evaluation-repository';
import { selectFormula } from '../repositories/formula-repository';
import { selectMaceration } from '../repositories/maceration-repository';
import { cloneTrial } from './clone-trial';
import { deleteFormula } from './delete-formula';
import { undeleteFormula } from './undelete-formula';

const parent = buildFormula('parent', [{ materialId: 'hedione' }]);
const child = buildFormula('child', [], { rootId: 'parent', parentId: 'parent', trialNumber: 2 });
const evaluation = buildEvaluation('parent', { notes0m: 'Bright' });
const maceration = { formulaId: 'parent', startDate: '2027-01-07', targetDays: 21 };

async function createFamily() {
  const workspace = await createTestWorkspace({
    formulas: [parent, child],
    evaluations: [evaluation],
    macerations: [maceration],
  });
  const { database } = workspace.store.getState();
  const readRecords = () => [
    selectFormula(database, 'parent'),
    selectEvaluation(database, 'parent'),
    selectMaceration(database, 'parent'),
  ];
  return { workspace, database, readRecords };
}

test('deletion removes the evaluation and the maceration', async () => {
  const { workspace, readRecords } = await createFamily();
  deleteFormula(workspace, 'parent');
  expect(readRecords()).toEqual([undefined, undefined, undefined]);
});

test('deletion keeps a child trial, without its parent', async () => {
  const { workspace, database } = await createFamily();
  deleteFormula(workspace, 'parent');
  expect(selectFormula(database, 'child')).toEqual({ ...child, parentId: null });
});

test('undo restores the formula and its records', async () => {
  const { workspace, readRecords } = await createFamily();
  undeleteFormula(workspace, deleteFormula(workspace, 'parent'));
  expect(readRecords()).toEqual([parent, evaluation, maceration]);
});

test("undo restores a child trial's link", async () => {
  const { workspace, database } = await createFamily();
  undeleteFormula(workspace, deleteFormula(workspace, 'parent'));
  expect(selectFormula(database, 'child')).toEqual(child);
});

test('undo takes the next trial number when a clone has taken its own', async () => {
  const { workspace, database } = await createFamily();
  const deleted = deleteFormula(workspace, 'child');
  cloneTrial(workspace, 'parent');
  undeleteFormula(workspace, deleted);
  expect(selectFormula(database, 'child')?.trialNumber).toBe(3);
});
