import { screen } from 'expo-router/testing-library';
import { selectEvaluation } from '@/data/repositories/evaluation-repository';
import { selectFamilyTrials } from '@/data/repositories/formula-repository';
import { buildEvaluation, buildFormula, buildMaterial } from '@test/builders';
import { pressControl, renderApp } from '@test/render-app';

const materials = [
  ...['A', 'B', 'C'].map((id) => buildMaterial(id)),
  buildMaterial('Limited', { ceilingPercent: 5 }),
];

test('check 2: Normalize keeps a locked row and rescales the others', async () => {
  const formula = buildFormula('blend', [
    { materialId: 'A', parts: 30, locked: true },
    { materialId: 'B', parts: 20 },
    { materialId: 'C', parts: 20 },
  ]);
  await renderApp('/formulas/blend', { materials, formulas: [formula] });

  await pressControl('Normalize');

  expect(screen.getByLabelText('Parts of A')).toHaveDisplayValue('30.00');
  expect(screen.getByLabelText('Parts of B')).toHaveDisplayValue('35.00');
  expect(screen.getByLabelText('Parts of C')).toHaveDisplayValue('35.00');
});

test('check 3: Clamp sets a row to its ceiling at a total of 100', async () => {
  const formula = buildFormula('blend', [
    { materialId: 'Limited', parts: 12 },
    { materialId: 'A', parts: 88 },
  ]);
  await renderApp('/formulas/blend', { materials, formulas: [formula] });
  expect(screen.getByText('Over its 5% ceiling')).toBeOnTheScreen();

  await pressControl(/^Clamp Limited/);

  expect(screen.getByText('5.00%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /total 100\.00$/ })).toBeOnTheScreen();
  expect(screen.queryByText('Over its 5% ceiling')).not.toBeOnTheScreen();
});

test('check 7: cloning twice makes trials 2 and 3 with the same rows and no evaluation', async () => {
  const formula = buildFormula('blend', [
    { materialId: 'A', parts: 30, locked: true },
    { materialId: 'B', parts: 70, dilutionPercent: 10 },
  ]);
  const evaluations = [buildEvaluation('blend', { notes0m: 'Sharp' })];
  const { database, readFormula } = await renderApp('/formulas/blend', {
    materials,
    formulas: [formula],
    evaluations,
  });

  await pressControl('Clone trial');
  await pressControl('Clone trial');

  expect(screen.getByRole('checkbox', { name: 'Trial 3' })).toBeChecked();
  const clones = selectFamilyTrials(database, 'blend').slice(1);
  expect(clones.map((clone) => clone.trialNumber)).toEqual([2, 3]);
  for (const { id } of clones) {
    const expectedItems = formula.items.map((item) => ({
      ...item,
      id: expect.any(String),
      formulaId: id,
    }));
    expect(readFormula(id)?.items).toEqual(expectedItems);
    expect(selectEvaluation(database, id)).toBeUndefined();
  }
});
