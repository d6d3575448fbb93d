import { fireEvent, screen } from 'expo-router/testing-library';
import { buildFormula } from '@test/builders';
import { DEFAULT_ROWS, renderEditor } from '@test/editor-fixture';
import { pressControl } from '@test/render-app';

describe('row sheet', () => {
  test('moves a row to another tier', async () => {
    const { readItems } = await renderEditor();
    await pressControl(/^Moss/);
    await pressControl('Heart', 'radio');
    expect(readItems()[0]).toMatchObject({ tier: 'Heart' });
  });

  test('keeps the neat amount when the dilution changes', async () => {
    const { readItems } = await renderEditor();
    await pressControl(/^Moss/);
    await pressControl('10%', 'checkbox');
    expect(readItems()[0]).toMatchObject({ dilutionPercent: 10, parts: 300 });
  });

  test('keeps the parts instead when the switch is off', async () => {
    const { readItems } = await renderEditor();
    await pressControl(/^Moss/);
    await pressControl(/^Keep the same neat amount/, 'switch');
    await pressControl('10%', 'checkbox');
    expect(readItems()[0]).toMatchObject({ dilutionPercent: 10, parts: 30 });
  });

  test('saves another dilution only on confirmation', async () => {
    const { readItems } = await renderEditor();
    await pressControl(/^Moss/);
    await pressControl('Other', 'checkbox');
    fireEvent.changeText(screen.getByLabelText('Strength'), '2,5');
    expect(readItems()[0]?.dilutionPercent).toBe(100);
    await pressControl('Apply');
    expect(readItems()[0]?.dilutionPercent).toBe(2.5);
  });

  test('explains a dilution that is out of range', async () => {
    await renderEditor();
    await pressControl(/^Moss/);
    await pressControl('Other', 'checkbox');
    fireEvent.changeText(screen.getByLabelText('Strength'), '0');
    await pressControl('Apply');
    expect(screen.getByRole('alert')).toHaveTextContent(/from 0.001 to 100/);
  });

  test('changes the diluent', async () => {
    const { readItems } = await renderEditor([{ materialId: 'Moss', dilutionPercent: 10 }]);
    await pressControl(/^Moss/);
    await pressControl(/^Diluted in/);
    await pressControl('DPG', 'radio');
    expect(readItems()[0]?.diluent).toBe('DPG');
  });

  test('sets a share', async () => {
    const { readParts } = await renderEditor();
    await pressControl(/^Moss/);
    await pressControl(/^Set share/);
    fireEvent.changeText(screen.getByLabelText('Share', { exact: true }), '10');
    await pressControl('Apply');
    expect(readParts()).toEqual([5, 45]);
  });

  test("swaps the material without passing on the old one's dilution", async () => {
    const row = { materialId: 'Moss', parts: 4, locked: true, dilutionPercent: 10 };
    const { readItems } = await renderEditor([row]);
    await pressControl(/^Moss/);
    await pressControl('Swap');
    await pressControl(/^Fig/);
    expect(readItems()).toMatchObject([{ ...row, materialId: 'Fig', dilutionPercent: 100 }]);
    expect(screen).toHavePathname('/formulas/blend');
  });

  test('expands an accord into rows', async () => {
    const { readItems } = await renderEditor([{ accordFormulaId: 'Spice', parts: 8 }]);
    await pressControl(/^Spice/);
    await pressControl(/^Expand into rows/);
    expect(readItems()).toMatchObject([
      { materialId: 'Clove', tier: 'Heart', parts: 2 },
      { materialId: 'Moss', tier: 'Base', parts: 6 },
    ]);
  });

  test('removes a row', async () => {
    const { readItems } = await renderEditor();
    await pressControl(/^Moss/);
    await pressControl('Remove');
    expect(readItems()).toMatchObject([{ materialId: 'Fig' }]);
  });

  test('stays open and keeps the row when the write fails', async () => {
    const { readItems, services } = await renderEditor();
    await pressControl(/^Moss/);
    services.databaseDriver.failNextWrite();
    await pressControl('Remove');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen).toHavePathname('/sheets/row');
    expect(readItems()).toHaveLength(2);
  });

  test("opens the material's details", async () => {
    await renderEditor();
    await pressControl(/^Moss/);
    await pressControl('About Moss');
    expect(screen).toHavePathname('/materials/Moss');
  });
});

describe('basis', () => {
  test('keeps the numbers by default', async () => {
    const { readFormula } = await renderEditor();
    await pressControl(/^Parts by weight/);
    await pressControl(/^By volume/, 'radio');
    expect(readFormula('blend')).toMatchObject({
      partsBasis: 'volume',
      items: [{ parts: 30 }, { parts: 20 }],
    });
  });

  test('converts the parts to keep the blend', async () => {
    const { readParts } = await renderEditor();
    await pressControl(/^Parts by weight/);
    await pressControl(/^Convert the parts/, 'switch');
    await pressControl(/^By volume/, 'radio');
    // 30 g at SG 1.2 and 20 g at SG 0.8 are 25 mL each.
    expect(readParts()).toEqual([25, 25]);
  });
});

describe('menu', () => {
  test('scales locked rows too, and sets the target total', async () => {
    const rows = [{ materialId: 'Clove', parts: 50, locked: true }, ...DEFAULT_ROWS];
    const { readFormula, readParts } = await renderEditor(rows);
    await pressControl('Formula menu');
    await pressControl('Scale all to 1,000 parts');
    expect(readParts()).toEqual([500, 300, 200]);
    expect(readFormula('blend')?.targetTotal).toBe(1000);
  });

  test('marks the formula as an accord', async () => {
    const { readFormula } = await renderEditor();
    await pressControl('Formula menu');
    await pressControl(/^Mark as an accord/, 'switch');
    expect(readFormula('blend')?.isAccord).toBe(true);
  });

  test('opens a copy as trial 1 of a new family', async () => {
    await renderEditor(DEFAULT_ROWS, { trialNumber: 4 });
    await pressControl('Formula menu');
    await pressControl('New formula from a copy');
    expect(screen.getByLabelText('Formula name')).toHaveDisplayValue('blend copy');
    expect(screen.getByRole('checkbox', { name: /^Trial/ })).toHaveTextContent('Trial 1');
  });

  test('deletes the trial and returns to the list', async () => {
    const { readFormula } = await renderEditor();
    await pressControl('Formula menu');
    await pressControl('Delete this trial');
    await pressControl('Delete');
    expect(readFormula('blend')).toBeUndefined();
    expect(screen).toHavePathname('/');
  });

  test('refuses to delete a formula that another uses as an accord', async () => {
    const formulas = [buildFormula('Chypre', [{ accordFormulaId: 'blend' }])];
    await renderEditor(DEFAULT_ROWS, {}, { formulas });
    await pressControl('Formula menu');
    await pressControl('Delete this trial');
    expect(screen.getByText('“blend” is in use')).toBeOnTheScreen();
  });
});
