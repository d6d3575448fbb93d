import { screen } from 'expo-router/testing-library';
import { selectInventory } from '@/data/repositories/inventory-repository';
import { selectCustomMaterials } from '@/data/repositories/material-repository';
import { buildFormula, buildInventoryEntry, buildMaterial } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/render-app';

const queryRow = (name: RegExp) => screen.queryByRole('button', { name });

describe('Materials tab', () => {
  test.each([
    ['name', 'ambrox'],
    ['alias', 'ambroxide'],
    ['CAS number', '6790-58-5'],
    ['smell', 'ambergris'],
  ])('finds a material by %s', async (_field, query) => {
    await renderApp('/materials');
    fillField('Name, CAS or smell', query);
    expect(queryRow(/^Ambroxan/)).toBeOnTheScreen();
    expect(queryRow(/^Hedione/)).toBeNull();
  });

  test('filters by stock', async () => {
    await renderApp('/materials', {
      inventory: [buildInventoryEntry('hedione', { stockGrams: 3 })],
    });
    await pressControl('In stock', 'checkbox');
    expect(queryRow(/^Hedione/)).toBeOnTheScreen();
    expect(queryRow(/^Ambroxan/)).toBeNull();
  });

  test('starts a new material from a search that found nothing', async () => {
    await renderApp('/materials');
    fillField('Name, CAS or smell', 'Calone');
    await pressControl('Add it as my own');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Calone');
  });

  test('lists a new material on return', async () => {
    await renderApp('/materials');
    await pressControl('New material');
    fillField('Name', 'Calone');
    await pressControl('Save material');
    await pressControl('Back');
    expect(queryRow(/^Calone/)).toBeOnTheScreen();
  });

  test.each([
    ['Import materials', '/import'],
    ['Export materials', '/sheets/export-materials'],
  ])('"%s" opens %s', async (name, pathname) => {
    await renderApp('/materials');
    await pressControl(name);
    expect(screen).toHavePathname(pathname);
  });
});

describe('detail', () => {
  test('shows the ceiling and its reason', async () => {
    await renderApp('/materials/lemon');
    expect(screen.getByLabelText('Ceiling: 7.5%')).toBeOnTheScreen();
    expect(screen.getByText(/IFRA limit: Lemon oil cold pressed/)).toBeOnTheScreen();
  });

  test('shows the safety limit and the constituents', async () => {
    await renderApp('/materials/lemon');
    expect(screen.getByText(/Limit in the finished perfume: 2%/)).toBeOnTheScreen();
    expect(screen.getByText('Limonene')).toBeOnTheScreen();
  });

  test('opens a pairing', async () => {
    await renderApp('/materials/lemon');
    await pressControl('Hedione');
    expect(screen).toHavePathname('/materials/hedione');
  });

  test('offers neither edit nor delete on a built-in material', async () => {
    await renderApp('/materials/lemon');
    expect(queryRow(/Edit material|Delete material/)).toBeNull();
  });

  test('says when the id is unknown', async () => {
    await renderApp('/materials/unknown');
    expect(screen.getByText('Material not found')).toBeOnTheScreen();
  });

  test('opens a material whose id has reserved URL characters', async () => {
    await renderApp('/materials', { materials: [buildMaterial('a/b?c 10%', { name: 'Calone' })] });
    await pressControl(/^Calone/);
    expect(screen.getByRole('heading', { name: 'Calone' })).toBeOnTheScreen();
  });

  test('leads to the formulas that use the material', async () => {
    await renderApp('/materials/lemon', {
      formulas: [buildFormula('Eau', [{ materialId: 'lemon' }])],
    });
    await pressControl(/^Used in/);
    await pressControl(/^Eau/);
    expect(screen).toHavePathname('/formulas/Eau');
  });

  test('adds the material to a formula', async () => {
    const { readFormula } = await renderApp('/materials/lemon', {
      formulas: [buildFormula('Eau')],
    });
    await pressControl('Add to a formula');
    await pressControl(/^Eau/);
    expect(readFormula('Eau')?.items).toMatchObject([{ materialId: 'lemon', tier: 'Top' }]);
  });

  test('starts a new formula with the material', async () => {
    await renderApp('/materials/lemon');
    await pressControl('Add to a formula');
    await pressControl('New formula');
    fillField('Name', 'Eau');
    await pressControl('Create formula');
    expect(screen.getByLabelText(/^Parts of Lemon/)).toBeOnTheScreen();
  });

  test('duplicates a built-in material as a custom one', async () => {
    const { database } = await renderApp('/materials/lemon');
    await pressControl('Duplicate as custom');
    await pressControl('Save material');
    expect(selectCustomMaterials(database)).toMatchObject([
      { name: 'Lemon Oil (cold pressed) (copy)', casNumber: '8008-56-8', ceilingPercent: 7.5 },
    ]);
  });
});

describe('deletion', () => {
  const records = {
    materials: [buildMaterial('Calone'), buildMaterial('Helional', { pairingIds: ['Calone'] })],
    inventory: [buildInventoryEntry('Calone', { stockGrams: 5 })],
  };

  async function deleteCalone() {
    const app = await renderApp('/materials', records);
    await pressControl(/^Calone/);
    await pressControl('Delete material');
    await pressControl('Delete');
    return app;
  }

  test('returns to the list without the material', async () => {
    await deleteCalone();
    expect(queryRow(/^Helional/)).toBeOnTheScreen();
    expect(queryRow(/^Calone/)).toBeNull();
  });

  test('Undo in the toast restores everything', async () => {
    const { database } = await deleteCalone();
    await pressControl('Undo');
    expect(selectCustomMaterials(database)).toEqual(records.materials);
    expect(selectInventory(database)).toEqual(records.inventory);
  });
});

describe('My shelf', () => {
  async function openInventory(inventory = [buildInventoryEntry('ambroxan', {})]) {
    const app = await renderApp('/materials/ambroxan', { inventory });
    await pressControl(/^In stock/);
    return app;
  }

  test('saves every field for a built-in material', async () => {
    const { database } = await openInventory([]);
    fillField('In stock', '6,5');
    fillField('Paid', '16');
    fillField('Quantity', '10');
    fillField('Usual dilution', '10');
    await pressControl(/^Diluted in/);
    await pressControl('DPG', 'radio');
    fillField('Supplier', 'Market ');
    fillField('Storage location', 'Drawer 2');
    await pressControl('Save');
    expect(selectInventory(database)).toEqual([
      {
        materialId: 'ambroxan',
        stockGrams: 6.5,
        price: { amount: 16, grams: 10 },
        usualDilutionPercent: 10,
        usualDiluent: 'DPG',
        supplier: 'Market',
        storageLocation: 'Drawer 2',
      },
    ]);
  });

  test('shows the price per gram on return', async () => {
    await openInventory();
    fillField('Paid', '16');
    fillField('Quantity', '10');
    await pressControl('Save');
    expect(screen.getByText('€1.60 / g')).toBeOnTheScreen();
  });

  test('asks for the quantity of a price', async () => {
    await openInventory();
    fillField('Paid', '16');
    await pressControl('Save');
    expect(screen.getByText('Enter how many grams that price bought')).toBeOnTheScreen();
  });

  test('stores a cleared stock as unknown, not as zero', async () => {
    const { database } = await openInventory([buildInventoryEntry('ambroxan', { stockGrams: 5 })]);
    fillField('In stock', '');
    await pressControl('Save');
    expect(selectInventory(database)).toMatchObject([{ stockGrams: null }]);
  });
});

test('a reviewed material leaves the list of estimated materials', async () => {
  await renderApp('/formulas/Eau/bench', {
    materials: ['Calone', 'Helional'].map((id) => buildMaterial(id, { isEstimated: true })),
    formulas: [buildFormula('Eau', [{ materialId: 'Calone' }, { materialId: 'Helional' }])],
  });
  await pressControl('Review');
  await pressControl(/^Calone/);
  await pressControl('Confirm');
  await pressControl('Save material');
  expect(queryRow(/^Helional/)).toBeOnTheScreen();
  expect(queryRow(/^Calone/)).toBeNull();
});
