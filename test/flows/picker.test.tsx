import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { WorkspaceRecords } from '@dev/workspaces/workspace-records';
import { selectCustomMaterials } from '@/data/repositories/material-repository';
import { buildFormula, buildInventoryEntry } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/render-app';

const SEARCH_LABEL = 'Name, CAS or smell';

async function openPicker({ formulas = [], inventory }: WorkspaceRecords = {}) {
  const { database, readFormula } = await renderApp('/formulas/Eau', {
    formulas: [buildFormula('Eau', [{ materialId: 'lemon' }]), ...formulas],
    inventory,
  });
  await pressControl('Add material');
  return { database, readAddedItems: () => readFormula('Eau')?.items.slice(1) };
}

test('adds materials from several searches, in the order of selection', async () => {
  const { readAddedItems } = await openPicker();
  fillField(SEARCH_LABEL, 'vetiver');
  await pressControl(/^Vetiver/, 'checkbox');
  fillField(SEARCH_LABEL, 'ambroxan');
  await pressControl(/^Ambroxan/, 'checkbox');
  await pressControl('Add 2 materials');
  expect(readAddedItems()).toMatchObject([{ materialId: 'vetiver' }, { materialId: 'ambroxan' }]);
  expect(screen).toHavePathname('/formulas/Eau');
});

test('a second press deselects', async () => {
  await openPicker();
  await pressControl(/^Vetiver/, 'checkbox');
  await pressControl(/^Vetiver/, 'checkbox');
  expect(screen.getByRole('button', { name: 'Select to add' })).toBeDisabled();
});

test('a double press on the footer adds the rows once', async () => {
  const { readAddedItems } = await openPicker();
  await pressControl(/^Vetiver/, 'checkbox');
  const button = screen.getByRole('button', { name: 'Add 1 material' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(readAddedItems()).toHaveLength(1);
});

test('asks before a selection is abandoned', async () => {
  await openPicker();
  await pressControl(/^Vetiver/, 'checkbox');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('marks what the formula already holds', async () => {
  await openPicker();
  expect(screen.getByRole('checkbox', { name: /In formula/ })).toHaveTextContent(/^Lemon Oil/);
});

test('suggests the pairings of the formula’s materials', async () => {
  const { readAddedItems } = await openPicker();
  await pressControl('Suggested: Hedione', 'checkbox');
  await pressControl('Add 1 material');
  expect(readAddedItems()).toMatchObject([{ materialId: 'hedione' }]);
});

test('filters by stock', async () => {
  await openPicker({ inventory: [buildInventoryEntry('vetiver', { stockGrams: 3 })] });
  await pressControl('In stock', 'checkbox');
  expect(screen.getByText(/^Vetiver/)).toBeOnTheScreen();
  expect(screen.queryByText(/Hedione/)).toBeNull();
});

test('lists the other formulas as accords, marked accords first', async () => {
  await openPicker({
    formulas: [buildFormula('Amber'), buildFormula('Rose', [], { isAccord: true })],
  });
  await pressControl('Accords', 'radio');
  const names = screen.getAllByText(/^(Amber|Eau|Rose)$/).map(({ props }) => props.children);
  expect(names).toEqual(['Rose', 'Amber']);
});

test('finds an accord beyond the first page', async () => {
  const formulas = Array.from({ length: 200 }, (_, index) => buildFormula(`Base ${index}`));
  await openPicker({ formulas: [...formulas, buildFormula('Zeste')] });
  await pressControl('Accords', 'radio');
  expect(screen.queryByText('Zeste')).toBeNull();
  fillField('Accord or formula name', 'zest');
  expect(screen.getByText('Zeste')).toBeOnTheScreen();
});

test('adds an accord and a solvent in one visit', async () => {
  const { readAddedItems } = await openPicker({
    formulas: [buildFormula('Rose', [{ materialId: 'geranium' }])],
  });
  await pressControl('Accords', 'radio');
  await pressControl(/^Rose/, 'checkbox');
  await pressControl('Solvents', 'radio');
  await pressControl(/^DPG/, 'checkbox');
  await pressControl('Add 2 rows');
  expect(readAddedItems()).toMatchObject([{ accordFormulaId: 'Rose' }, { solvent: 'DPG' }]);
});

test('stays open and names the cycle when an accord is refused', async () => {
  await openPicker({ formulas: [buildFormula('Rose', [{ accordFormulaId: 'Eau' }])] });
  await pressControl('Accords', 'radio');
  await pressControl(/^Rose/, 'checkbox');
  await pressControl('Add 1 row');
  expect(screen.getByText(/“Eau” → “Rose” → “Eau”/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/picker');
});

test('a new material takes the search text and joins the selection', async () => {
  const { database, readAddedItems } = await openPicker();
  await pressControl(/^Vetiver/, 'checkbox');
  fillField(SEARCH_LABEL, 'Calone');
  await pressControl('New material');
  await pressControl('Save material');
  expect(screen.getByRole('checkbox', { name: /^Calone/ })).toBeChecked();
  await pressControl('Add 2 materials');
  expect(readAddedItems()?.[1]).toMatchObject({
    materialId: selectCustomMaterials(database)[0]?.id,
  });
});

describe('a single choice', () => {
  async function openSwapPicker() {
    const app = await renderApp('/formulas/Eau', {
      formulas: [buildFormula('Eau', [{ materialId: 'lemon' }])],
    });
    await pressControl(/^Lemon Oil/);
    await pressControl('Swap');
    return app;
  }

  test('is answered by one press', async () => {
    const { readFormula } = await openSwapPicker();
    await pressControl(/^Vetiver/);
    expect(readFormula('Eau')?.items).toMatchObject([{ materialId: 'vetiver' }]);
  });

  test('is answered by saving a new material', async () => {
    const { database, readFormula } = await openSwapPicker();
    await pressControl('New material');
    await act(async () => fillField('Name', 'Calone'));
    await pressControl('Save material');
    expect(readFormula('Eau')?.items).toMatchObject([
      { materialId: selectCustomMaterials(database)[0]?.id },
    ]);
    expect(screen).toHavePathname('/formulas/Eau');
  });
});
