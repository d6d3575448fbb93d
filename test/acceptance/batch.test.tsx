import { screen } from 'expo-router/testing-library';
import { buildFormula, buildMaterial } from '@test/builders';
import { pressControl, renderApp } from '@test/render-app';

test('check 4: 50 mL of EDP at SG 0.90 is 8.100 g, 405 drops and 32.80 g of alcohol', async () => {
  await renderApp('/formulas/single/batch', {
    materials: [buildMaterial('Iris', { specificGravity: 0.9, dropMassMg: 20 })],
    formulas: [buildFormula('single', [{ materialId: 'Iris' }], { bottleMl: 45, grade: 'EDT' })],
  });
  await pressControl('Larger bottle');
  await pressControl(/^EDP/, 'radio');

  expect(screen.getByLabelText('Concentrate: 8.100 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Iris, Share 100.00%, Grams 8.100, Drops 405')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alcohol 96%: 32.80 g')).toBeOnTheScreen();
});

test('check 5: Pure Concentrate hides the solvent and fills the bottle at the average SG', async () => {
  await renderApp('/formulas/blend/batch', {
    materials: [
      buildMaterial('Light', { specificGravity: 0.8 }),
      buildMaterial('Heavy', { specificGravity: 1.1 }),
    ],
    formulas: [buildFormula('blend', [{ materialId: 'Light' }, { materialId: 'Heavy' }])],
  });
  expect(screen.getByLabelText(/^Alcohol 96%: /)).toBeOnTheScreen();
  await pressControl(/^Pure/, 'radio');

  expect(screen.queryByText('Alcohol 96%')).toBeNull();
  expect(screen.getByLabelText('Concentrate: 47.500 g')).toBeOnTheScreen();
});
