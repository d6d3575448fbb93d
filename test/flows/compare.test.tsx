import { screen } from 'expo-router/testing-library';
import type { Evaluation } from '@/shared/formulation/records/evaluation';
import type { Formula } from '@/shared/formulation/records/formula';
import type { FormulaItem } from '@/shared/formulation/records/formula-item';
import { buildEvaluation, buildFormula, buildMaterial } from '@test/builders';
import { pressControl, renderApp } from '@test/render-app';

const materials = ['Fig', 'Iris', 'Musk', 'Rose'].map((id) =>
  buildMaterial(id, { volatilityIndex: 10 }),
);
const RADAR = { freshness: 8, sweetness: 3, warmth: 6, intensity: 7, longevity: 6 };

const createRows = (partsByMaterialId: Record<string, number>) =>
  Object.entries(partsByMaterialId).map(([materialId, parts]) => ({ materialId, parts }));

function buildTrial(trialNumber: number, rows: Partial<FormulaItem>[], fields?: Partial<Formula>) {
  const parentId = trialNumber > 1 ? 't1' : null;
  return buildFormula(`t${trialNumber}`, rows, {
    name: 'Fig',
    rootId: 't1',
    parentId,
    trialNumber,
    ...fields,
  });
}

const first = buildTrial(1, createRows({ Fig: 20, Iris: 30, Musk: 40, Rose: 10 }));
const second = buildTrial(2, createRows({ Fig: 25, Iris: 45, Musk: 20, Rose: 10 }));

function renderCompare(formulas: Formula[], evaluations: Evaluation[] = []) {
  return renderApp(`/formulas/${formulas.at(-1)?.id}/compare`, {
    materials,
    formulas,
    evaluations,
  });
}

const getDeltaLabels = () =>
  screen.queryAllByLabelText(/ points, /).map((row) => row.props['aria-label']);

describe('choosing trials', () => {
  const third = buildTrial(3, createRows({ Fig: 1 }));

  test('starts with the parent as A and this trial as B', async () => {
    await renderCompare([first, second, third]);
    expect(screen.getByRole('button', { name: 'A: Trial 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'B: Trial 3' })).toBeOnTheScreen();
  });

  test('offers only the trials of this family', async () => {
    await renderCompare([buildFormula('other'), first, second]);
    await pressControl('A: Trial 1');
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('compares the chosen trial', async () => {
    await renderCompare([first, second, third]);
    await pressControl('A: Trial 1');
    await pressControl('Trial 2', 'radio');
    expect(screen.getByText('25.00 → 100.00%')).toBeOnTheScreen();
  });

  test('swapping reverses the differences', async () => {
    await renderCompare([first, second]);
    await pressControl('Swap A and B');
    expect(screen.getByLabelText('Musk: +20.00 points, 20.00 → 40.00%')).toBeOnTheScreen();
  });

  test('a family of one offers Clone trial, and opens the clone', async () => {
    const { readFormula } = await renderCompare([first]);
    await pressControl('Clone trial');
    const cloneId = screen.getPathname().replace('/formulas/', '');
    expect(readFormula(cloneId)).toMatchObject({ trialNumber: 2, parentId: 't1' });
  });

  test('says so when the formula does not exist', async () => {
    await renderApp('/formulas/deleted/compare');
    expect(screen.getByText('Formula not found')).toBeOnTheScreen();
  });
});

describe('differences', () => {
  test('lists the changed materials, largest first', async () => {
    await renderCompare([first, second]);
    expect(getDeltaLabels()).toEqual([
      'Musk: −20.00 points, 40.00 → 20.00%',
      'Iris: +15.00 points, 30.00 → 45.00%',
      'Fig: +5.00 points, 20.00 → 25.00%',
    ]);
  });

  test('folds the unchanged materials away until asked', async () => {
    await renderCompare([first, second]);
    expect(screen.queryByText('Rose')).toBeNull();
    await pressControl('1 unchanged');
    expect(screen.getByText('Rose')).toBeOnTheScreen();
  });

  test("keeps a trace material's digits", async () => {
    await renderCompare([
      buildTrial(1, createRows({ Fig: 0.01, Musk: 99.99 })),
      buildTrial(2, createRows({ Fig: 0.025, Musk: 99.975 })),
    ]);
    expect(screen.getByLabelText('Fig: +0.015 points, 0.01 → 0.025%')).toBeOnTheScreen();
  });

  test('shows a move between tiers', async () => {
    await renderCompare([
      buildTrial(1, [{ materialId: 'Fig', tier: 'Top' }]),
      buildTrial(2, [{ materialId: 'Fig', tier: 'Heart' }]),
    ]);
    expect(screen.getByText('Top → Heart')).toBeOnTheScreen();
  });

  test('sees through an accord', async () => {
    const accord = buildFormula('accord', createRows({ Fig: 2, Iris: 3, Musk: 4, Rose: 1 }));
    await renderCompare([accord, first, buildTrial(2, [{ accordFormulaId: 'accord' }])]);
    expect(screen.getByText('Same materials, same shares')).toBeOnTheScreen();
  });

  test('gives each longevity in its own carrier', async () => {
    await renderCompare([first, { ...second, carrier: 'Jojoba' }]);
    expect(screen.getByLabelText('Longevity: A 28.8 h, B 48.0 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Carrier: A Alcohol 96%, B Jojoba')).toBeOnTheScreen();
  });

  test('names an empty side and draws only the other curve', async () => {
    await renderCompare([buildTrial(1, []), second]);
    expect(screen.getByText('Trial 1 has no materials')).toBeOnTheScreen();
    expect(screen.getByTestId(/^curve-/)).toHaveProp('testID', 'curve-B');
  });

  test('draws no chart when both sides are empty', async () => {
    await renderCompare([buildTrial(1, []), buildTrial(2, [])]);
    expect(screen.getByText('Trial 1 and Trial 2 have no materials')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });
});

describe('evaluations', () => {
  test('overlays both radars', async () => {
    await renderCompare(
      [first, second],
      [
        buildEvaluation('t1', { radar: RADAR }),
        buildEvaluation('t2', { radar: { ...RADAR, warmth: 9 } }),
      ],
    );
    expect(screen.getAllByTestId(/^radar-/)).toHaveLength(2);
    expect(screen.getByLabelText('Warmth: A 6, B 9')).toBeOnTheScreen();
  });

  test('draws no radar for an unrated side', async () => {
    await renderCompare([first, second], [buildEvaluation('t2', { radar: RADAR })]);
    expect(screen.getByTestId(/^radar-/)).toHaveProp('testID', 'radar-B');
    expect(screen.getByText('Trial 1 · not rated')).toBeOnTheScreen();
  });

  test('shows the blotter notes of both trials', async () => {
    await renderCompare(
      [first, second],
      [buildEvaluation('t1', { notes4h: 'Soapy' }), buildEvaluation('t2', { notes4h: 'Powdery' })],
    );
    expect(screen.getAllByText(/Soapy|Powdery/)).toHaveLength(2);
  });

  test('has neither section when nothing is recorded', async () => {
    await renderCompare([first, second]);
    expect(screen.queryByText(/Ratings|Blotter/)).toBeNull();
  });
});
