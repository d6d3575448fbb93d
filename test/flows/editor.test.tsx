import { fireEvent, screen } from 'expo-router/testing-library';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { buildFormula, buildInventoryEntry } from '@test/builders';
import { DEFAULT_ROWS, getPartsField, renderEditor } from '@test/editor-fixture';
import { fillField, pressControl, renderApp } from '@test/render-app';

/** Focuses the field, and enters `text` one character at a time over its selected value. */
function typeParts(name: string, text: string) {
  fireEvent(getPartsField(name), 'focus');
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(getPartsField(name), text.slice(0, length));
  }
}

describe('parts field', () => {
  test('saves each keystroke and updates the shares', async () => {
    const { readParts } = await renderEditor();
    typeParts('Fig', '10');
    expect(readParts()).toEqual([30, 10]);
    expect(screen.getByText('75.00%')).toBeOnTheScreen();
  });

  test.each(['0.05', '0,05'])('keeps %s as typed and stores 0.05', async (text) => {
    const { readParts } = await renderEditor();
    typeParts('Fig', text);
    expect(getPartsField('Fig')).toHaveDisplayValue(text);
    expect(readParts()).toEqual([30, 0.05]);
  });

  test('shows and selects the full value while focused', async () => {
    await renderEditor([{ materialId: 'Fig', parts: 33.333334 }]);
    expect(getPartsField('Fig')).toHaveDisplayValue('33.33');
    fireEvent(getPartsField('Fig'), 'focus');
    expect(getPartsField('Fig')).toHaveDisplayValue('33.333334');
    expect(getPartsField('Fig')).toHaveProp('selection', { start: 0, end: 9 });
  });

  test.each([
    ['1,000', /could be read two ways/],
    ['-4', /can't be negative/],
    ['2000000', /from 0 to/],
    ['0.0000001', /at most 6 decimals/],
  ])('explains %s, and restores the value held at focus on blur', async (text, message) => {
    const { readParts } = await renderEditor();
    typeParts('Fig', text);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    fireEvent(getPartsField('Fig'), 'blur');
    expect(readParts()).toEqual([30, 20]);
  });

  test('shows "Couldn\'t save" and the stored value after a failed write', async () => {
    const { services } = await renderEditor();
    services.databaseDriver.failNextWrite();
    fillField('Parts of Fig', '7');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getPartsField('Fig')).toHaveDisplayValue('20.00');
  });
});

describe('name and notes', () => {
  test('saves a pasted name on one line', async () => {
    const { readFormula } = await renderEditor();
    fillField('Formula name', ' Fig\nand moss ');
    expect(readFormula('blend')?.name).toBe('Fig and moss');
  });

  test('keeps the name when the field is left empty', async () => {
    await renderEditor();
    fillField('Formula name', '');
    expect(screen.getByLabelText('Formula name')).toHaveDisplayValue('blend');
  });

  test('saves the notes', async () => {
    const { readFormula } = await renderEditor();
    fillField('Notes', 'Less moss next time');
    expect(readFormula('blend')?.notes).toBe('Less moss next time');
  });
});

describe('Undo and Redo', () => {
  test('treats one visit to a field as one step', async () => {
    const { readParts } = await renderEditor();
    typeParts('Fig', '12.5');
    fireEvent(getPartsField('Fig'), 'blur');
    await pressControl('Undo');
    expect(readParts()).toEqual([30, 20]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('redoes an undone edit', async () => {
    const { readParts } = await renderEditor();
    await pressControl('Normalize');
    await pressControl('Undo');
    await pressControl('Redo');
    expect(readParts()).toEqual([60, 40]);
  });
});

describe('rows', () => {
  test('lists the rows by tier, then accords and solvents', async () => {
    await renderEditor([{ solvent: 'DPG' }, { accordFormulaId: 'Spice' }, ...DEFAULT_ROWS]);
    const labels = screen.getAllByLabelText(/^Parts of/).map((field) => field.props['aria-label']);
    expect(labels).toEqual(['Fig', 'Moss', 'Spice', 'DPG'].map((name) => `Parts of ${name}`));
  });

  test('shows the strength and neat share of a diluted row', async () => {
    await renderEditor([...DEFAULT_ROWS, { materialId: 'Clove', parts: 50, dilutionPercent: 1 }]);
    expect(screen.getByText('1%')).toBeOnTheScreen();
    expect(screen.getByText('50.00% · 0.50% neat')).toBeOnTheScreen();
  });

  test('locks a row with a haptic', async () => {
    const { readItems, services } = await renderEditor();
    await pressControl('Lock Moss');
    expect(readItems()[0]?.locked).toBe(true);
    expect(services.device.hapticCount).toBe(1);
  });

  test('shows why Normalize is refused', async () => {
    await renderEditor([...DEFAULT_ROWS, { materialId: 'Clove', parts: 101, locked: true }]);
    await pressControl('Normalize');
    expect(screen.getByText('Locked parts exceed 100')).toBeOnTheScreen();
  });

  test('adds several materials in one visit, each at its usual dilution', async () => {
    const inventory = [buildInventoryEntry('Fig', { usualDilutionPercent: 10 })];
    const { readItems } = await renderEditor([], {}, { inventory });
    await pressControl('Add material');
    await pressControl(/^Fig/, 'checkbox');
    await pressControl(/^Moss/, 'checkbox');
    await pressControl('Add 2 materials');
    expect(readItems()).toMatchObject([
      { materialId: 'Fig', parts: 1, dilutionPercent: 10 },
      { materialId: 'Moss', parts: 1, dilutionPercent: 100 },
    ]);
  });

  test('refuses by name an accord that would contain itself', async () => {
    const formulas = [buildFormula('Chypre', [{ accordFormulaId: 'blend' }])];
    const { readItems } = await renderEditor(DEFAULT_ROWS, {}, { formulas });
    await pressControl('Add material');
    await pressControl('Accords', 'radio');
    await pressControl(/^Chypre/, 'checkbox');
    await pressControl(/^Add 1/);
    expect(screen.getByRole('alert')).toHaveTextContent(/“blend” → “Chypre” → “blend”/);
    expect(readItems()).toHaveLength(2);
  });

  test('opens an accord row to show what it brings', async () => {
    await renderEditor([...DEFAULT_ROWS, { accordFormulaId: 'Spice', parts: 50 }]);
    await pressControl('Show what Spice brings');
    expect(screen.getByLabelText('Clove, Heart, 12.50%')).toBeOnTheScreen();
  });
});

describe('ceilings', () => {
  test('marks every row that contributes to a material over its ceiling', async () => {
    await renderEditor([
      { materialId: 'Fig', parts: 80 },
      { materialId: 'Clove', parts: 4 },
      { accordFormulaId: 'Spice', parts: 16 },
    ]);
    expect(screen.getByText('Over its 5% ceiling')).toBeOnTheScreen();
    expect(screen.getByText('Clove: over its 5% ceiling')).toBeOnTheScreen();
  });

  test('reads a ceiling of 0 as not allowed', async () => {
    await renderEditor([...DEFAULT_ROWS, { materialId: 'Banned' }]);
    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  });

  test('hides the badges and tier targets of an accord', async () => {
    await renderEditor([{ materialId: 'Clove' }], { isAccord: true });
    expect(screen.queryByText('Clamp')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Heart 100.0%')).toBeOnTheScreen();
  });
});

describe('overview', () => {
  test('compares each tier with its target', async () => {
    await renderEditor();
    expect(screen.getByLabelText('Top 40.0%, above its target of 15–30%')).toBeOnTheScreen();
    expect(screen.getByText('Top is heavy, Heart is light, Base is heavy')).toBeOnTheScreen();
  });

  test('marks Safety when a limit is exceeded', async () => {
    await renderEditor([{ materialId: 'cinnamon-bark' }]);
    expect(screen.getByRole('button', { name: 'Safety, over a limit' })).toBeOnTheScreen();
  });

  test('names the formulas that use this one as an accord', async () => {
    await renderEditor(
      DEFAULT_ROWS,
      {},
      { formulas: [buildFormula('Chypre', [{ accordFormulaId: 'blend' }])] },
    );
    expect(screen.getByText(/also changes “Chypre”/)).toBeOnTheScreen();
  });

  test('resumes a weighing in progress', async () => {
    const rows = [{ materialId: 'hedione' }];
    const batchRecords = [buildBatchRecord(buildFormula('blend', rows), { pouredLineCount: 1 })];
    await renderEditor(rows, {}, { batchRecords });
    await pressControl('Resume');
    expect(screen).toHavePathname('/formulas/blend/weighing');
  });

  test('switches to another trial', async () => {
    const trial = buildFormula('second', [{ materialId: 'Fig', parts: 7 }], {
      rootId: 'blend',
      trialNumber: 2,
    });
    await renderEditor(DEFAULT_ROWS, {}, { formulas: [trial] });
    await pressControl('Trial 2', 'checkbox');
    expect(screen).toHavePathname('/formulas/second');
    expect(getPartsField('Fig')).toHaveDisplayValue('7.00');
  });

  test.each([
    ['Bench', '/formulas/blend/bench'],
    ['Batch', '/formulas/blend/batch'],
    ['Safety', '/formulas/blend/safety'],
    ['Evaluations', '/formulas/blend/evaluations'],
    ['Compare', '/formulas/blend/compare'],
    ['Balance', '/sheets/balance?formulaId=blend'],
    ['Export PDF', '/sheets/export?formulaId=blend'],
    ['Share', '/sheets/export?formulaId=blend'],
  ])('opens %s', async (name, url) => {
    await renderEditor();
    await pressControl(name);
    expect(screen).toHavePathnameWithParams(url);
  });

  test('shows the empty state of a formula without rows', async () => {
    await renderEditor([]);
    expect(screen.getByText('No materials yet')).toBeOnTheScreen();
  });

  test('shows not found for an unknown formula', async () => {
    await renderApp('/formulas/unknown');
    expect(screen.getByText('Formula not found')).toBeOnTheScreen();
  });
});
