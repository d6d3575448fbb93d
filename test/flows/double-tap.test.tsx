import { fireEvent, screen } from 'expo-router/testing-library';
import { selectFamilyTrials } from '@/data/repositories/formula-repository';
import { buildFormula, buildMaterial } from '@test/builders';
import { doubleTapButton, pressControl, renderApp } from '@test/render-app';

const RECORDS = {
  materials: [buildMaterial('Iris'), buildMaterial('Moss'), buildMaterial('Cedar')],
  formulas: [
    buildFormula('fig', [
      { materialId: 'Iris', parts: 50 },
      { materialId: 'Moss', parts: 10 },
      { materialId: 'Cedar', parts: 40 },
    ]),
  ],
};

describe('a double tap', () => {
  test('opens a screen once', async () => {
    await renderApp('/settings');
    await doubleTapButton('About');
    await pressControl('Back');
    expect(screen).toHavePathname('/settings');
  });

  test('clones a trial once', async () => {
    const { database } = await renderApp('/formulas/fig', RECORDS);
    await doubleTapButton('Clone trial');
    expect(selectFamilyTrials(database, 'fig')).toHaveLength(2);
  });

  test('marks one material as poured', async () => {
    await renderApp('/formulas/fig/weighing', RECORDS);
    await doubleTapButton('Next material');
    expect(screen.getByRole('heading', { name: 'Moss' })).toBeOnTheScreen();
  });

  test('on Scale up does not mark the first top-up as poured', async () => {
    await renderApp('/formulas/fig/weighing', RECORDS);
    await pressControl('Next material');
    fireEvent.changeText(screen.getByLabelText('Poured'), '1');
    await pressControl('Confirm amount');
    await doubleTapButton('Scale up');
    expect(screen.getByRole('heading', { name: 'Iris' })).toBeOnTheScreen();
  });
});
