import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildFormula } from '@test/builders';
import { fillField, launchApp, pressControl, renderApp } from '@test/render-app';

const ROWS = [{ materialId: 'hedione', parts: 40 }];
const family = [1, 2, 3].map((trialNumber) =>
  buildFormula(`fig-${trialNumber}`, ROWS, { name: 'Fig', rootId: 'fig-1', trialNumber }),
);

function requestDeletion(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

describe('new formula', () => {
  test('opens the editor on a formula with the typed name and the chosen basis', async () => {
    const { readFormula } = await renderApp('/sheets/new-formula');
    fillField('Name', 'Fig & Cedar');
    await pressControl(/By weight/, 'radio');
    await pressControl('Create formula');
    const formulaId = screen.getPathname().replace('/formulas/', '');
    expect(readFormula(formulaId)).toMatchObject({ name: 'Fig & Cedar', partsBasis: 'weight' });
  });

  test('preselects volume at first', async () => {
    await renderApp('/sheets/new-formula');
    expect(screen.getByRole('radio', { name: /By volume/ })).toBeChecked();
  });

  test('preselects the last chosen basis after a restart', async () => {
    const { services } = await renderApp('/sheets/new-formula');
    fillField('Name', 'Fig');
    await pressControl(/By weight/, 'radio');
    await pressControl('Create formula');
    screen.unmount();
    await launchApp(services, '/sheets/new-formula');
    expect(screen.getByRole('radio', { name: /By weight/ })).toBeChecked();
  });

  test('asks before discarding a typed name', async () => {
    await renderApp('/');
    await pressControl('New formula');
    fillField('Name', 'Fig');
    act(() => router.back());
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks for a name', async () => {
    await renderApp('/sheets/new-formula');
    await pressControl('Create formula');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });
});

describe('search', () => {
  const formulas = [buildFormula('Été à Capri'), buildFormula('100% moss')];

  test('ignores case and accents', async () => {
    await renderApp('/', { formulas });
    fillField('Search formulas', 'ETE A');
    expect(screen.getByText('Été à Capri')).toBeOnTheScreen();
  });

  test('treats a percent sign as text', async () => {
    await renderApp('/', { formulas });
    fillField('Search formulas', '%');
    expect(screen.queryByText('Été à Capri')).not.toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderApp('/', { formulas });
    fillField('Search formulas', 'oud');
    expect(screen.getByText('No formula found')).toBeOnTheScreen();
  });

  test('finds an older trial by its own name', async () => {
    const renamed = { ...family[0], name: 'First sketch' };
    await renderApp('/', { formulas: [renamed, ...family.slice(1)] });
    fillField('Search formulas', 'sketch');
    expect(screen.getByText('First sketch')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test('a family has one card, for its latest trial', async () => {
    await renderApp('/', { formulas: family });
    expect(screen.getByText(/^Trial \d/)).toHaveTextContent('Trial 3');
  });

  test('a card expands to the other trials', async () => {
    await renderApp('/', { formulas: family });
    await pressControl('2 other trials of Fig');
    expect(screen.getAllByText(/^Trial \d/)).toHaveLength(3);
  });

  test.each([
    ['2027-01-07', '18 days left'],
    ['2026-12-21', '1 day left'],
    ['2026-12-20', 'Ready'],
    ['2027-01-12', 'Starts in 2 days'],
  ])('a 21-day maceration from %s reads "%s"', async (startDate, expected) => {
    await renderApp('/', {
      formulas: family,
      macerations: [{ formulaId: 'fig-3', startDate, targetDays: 21 }],
    });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('waits for the confirmation', async () => {
    const { readFormula } = await renderApp('/', { formulas: family });
    requestDeletion(/Trial 3/);
    await pressControl('Cancel');
    expect(readFormula('fig-3')).toBeDefined();
  });

  test('removes an older trial', async () => {
    const { readFormula } = await renderApp('/', { formulas: family });
    await pressControl('2 other trials of Fig');
    requestDeletion(/Trial 1/);
    await pressControl('Delete');
    expect(readFormula('fig-1')).toBeUndefined();
  });

  test('Undo in the toast brings the card back', async () => {
    await renderApp('/', { formulas: [buildFormula('Moss', ROWS)] });
    requestDeletion(/Moss/);
    await pressControl('Delete');
    await pressControl('Undo');
    expect(screen.getByText('Moss')).toBeOnTheScreen();
  });

  test('of an accord in use names the formula that uses it', async () => {
    const formulas = [
      buildFormula('Rose', ROWS),
      buildFormula('Chypre', [{ accordFormulaId: 'Rose' }]),
    ];
    await renderApp('/', { formulas });
    requestDeletion(/Rose/);
    expect(screen.getByText(/It is an accord in “Chypre”/)).toBeOnTheScreen();
  });

  test("that fails shows Couldn't save", async () => {
    const { services } = await renderApp('/', { formulas: family });
    requestDeletion(/Trial 3/);
    services.databaseDriver.failNextWrite();
    await pressControl('Delete');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });
});
