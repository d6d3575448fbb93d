import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { editFormula } from '../actions/edit-formula';

test('refuses a 501st row', async () => {
  const workspace = await createTestWorkspace({ formulas: [buildFormula('f')] });
  const oversized = buildFormula('f', Array(501).fill({ materialId: 'hedione' }));
  expect(() => editFormula(workspace, 'f', () => oversized)).toThrow('at most 500 rows');
});

test('refuses an accord row that would nest a containing formula too deep', async () => {
  const chain = Array.from({ length: 9 }, (_, level) =>
    buildFormula(`level-${level}`, level === 0 ? [] : [{ accordFormulaId: `level-${level - 1}` }]),
  );
  const workspace = await createTestWorkspace({ formulas: [buildFormula('leaf'), ...chain] });
  const deeper = buildFormula('level-0', [{ accordFormulaId: 'leaf' }]);
  expect(() => editFormula(workspace, 'level-0', () => deeper)).toThrow('at most 8 deep');
});
