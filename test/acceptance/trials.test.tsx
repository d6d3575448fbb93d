import { lightFormat, subDays } from 'date-fns';
import { screen } from 'expo-router/testing-library';
import { buildFormula, buildMaterial } from '@test/builders';
import { TEST_TIME } from '@test/fake-services';
import { pressControl, renderApp } from '@test/render-app';

test('check 6: switching the carrier from alcohol to jojoba makes longevity later', async () => {
  await renderApp('/formulas/fig/bench', {
    materials: [buildMaterial('musk', { volatilityIndex: 10 })],
    formulas: [buildFormula('fig', [{ materialId: 'musk' }])],
  });
  expect(screen.getByLabelText('Longevity: 28.8 h')).toBeOnTheScreen();

  await pressControl('Jojoba', 'radio');
  expect(screen.getByLabelText('Longevity: 48.0 h')).toBeOnTheScreen();
});

test('check 8: Compare overlays two curves and lists the changed rows', async () => {
  const createRows = (partsOfB: number) => [
    { materialId: 'A', parts: 30 },
    { materialId: 'B', parts: partsOfB },
    { materialId: 'C', parts: 35 },
  ];
  await renderApp('/formulas/second/compare', {
    materials: ['A', 'B', 'C'].map((id) => buildMaterial(id)),
    formulas: [
      buildFormula('first', createRows(35)),
      buildFormula('second', createRows(40), {
        rootId: 'first',
        parentId: 'first',
        trialNumber: 2,
      }),
    ],
  });

  expect(screen.getAllByTestId(/^curve-/)).toHaveLength(2);
  expect(screen.getByLabelText('B: +3.10 points, 35.00 → 38.10%')).toBeOnTheScreen();
  expect(screen.getByLabelText('C: −1.67 points, 35.00 → 33.33%')).toBeOnTheScreen();
  expect(screen.getByLabelText('A: −1.43 points, 30.00 → 28.57%')).toBeOnTheScreen();
});

test('check 9: three days into a 21-day maceration reads "Day 4 of 21"', async () => {
  const startDate = lightFormat(subDays(TEST_TIME, 3), 'yyyy-MM-dd');
  await renderApp('/formulas/fig/evaluations', {
    formulas: [buildFormula('fig')],
    macerations: [{ formulaId: 'fig', startDate, targetDays: 21 }],
  });
  expect(screen.getByText('Day 4 of 21')).toBeOnTheScreen();
});
