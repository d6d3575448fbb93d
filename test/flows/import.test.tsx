import { act, screen, waitFor } from 'expo-router/testing-library';
import { selectFormulaCounts } from '@/data/repositories/formula-repository';
import { selectCustomMaterials } from '@/data/repositories/material-repository';
import { selectInventory } from '@/data/repositories/inventory-repository';
import { fillField, pressControl, renderApp } from '@test/render-app';

async function reviewText(text: string) {
  const app = await renderApp('/import');
  app.services.device.clipboardText = text;
  await pressControl(/^Paste/);
  await pressControl('Review');
  return app;
}

async function chooseFile(file: { name: string; content: string; byteCount?: number }) {
  const app = await renderApp('/import');
  app.services.device.fileToPick = file;
  await pressControl(/^Choose a file/);
  return app;
}

async function confirmImport(label: string) {
  await pressControl(label);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('adds a pasted formula once its unread line has an amount', async () => {
  await reviewText('Rose\nHedione 40\nRose oxide - traces');
  await pressControl('Fix 1 thing to continue');
  fillField('Amount', '0.5');
  await pressControl('Save');
  await confirmImport('Add formula and 1 material');
  expect(await screen.findByLabelText('Parts of Rose oxide')).toHaveDisplayValue('0.50');
});

test('asks before typed text is left behind', async () => {
  await renderApp('/import');
  fillField('Text to import', 'Hedione 40');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Text to import')).toHaveDisplayValue('Hedione 40');
});

test('asks before the answers of a review are left behind', async () => {
  await reviewText('Bergamot 30\nHedione 70');
  await pressControl(/the FCF grade/);
  await pressControl('Yes, it is FCF');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByRole('button', { name: 'Add formula' })).toBeOnTheScreen();
});

test('writes nothing during the review', async () => {
  const { database } = await reviewText('Calone 40');
  await screen.findByRole('button', { name: 'Add formula and 1 material' });
  expect([selectFormulaCounts(database).formulaCount, selectCustomMaterials(database)]).toEqual([
    0,
    [],
  ]);
});

test('reads an ambiguous number as the user answers', async () => {
  await reviewText('Hedione 1,250\nLinalool 2');
  await pressControl(/can be read two ways/);
  await pressControl('Decimals: 1.25');
  expect(screen.getByText('2 rows · total 3.25')).toBeOnTheScreen();
});

test('uses the built-in material once bergamot is confirmed as FCF', async () => {
  await reviewText('Bergamot 30\nHedione 70');
  await pressControl(/the FCF grade/);
  await pressControl('Yes, it is FCF');
  expect(screen.getByRole('button', { name: 'Add formula' })).toBeOnTheScreen();
});

test('changes a match through the picker', async () => {
  await reviewText('Zest 30');
  await pressControl(/^Zest/);
  await pressControl(/^Added as a new material/);
  await pressControl(/^Bergamot Oil FCF/);
  expect(await screen.findByText('Top · from “Zest”')).toBeOnTheScreen();
});

test('reads a table again with a reassigned column', async () => {
  await reviewText('Material,Grams,Spare\nHedione,4,10');
  await pressControl(/^Columns/);
  await pressControl(/^Spare/);
  await pressControl('Dilution', 'radio');
  await pressControl('Use these columns');
  expect(screen.getByText(/^10% in Alcohol 96%/)).toBeOnTheScreen();
});

test('adds a list of materials with its inventory', async () => {
  const { database } = await chooseFile({
    name: 'a.csv',
    content: 'Name,Cost per gram,Stock,Supplier\nCalone,0.4,25,Acme',
  });
  await confirmImport('Add 1 material');
  expect(screen).toHavePathname('/materials');
  expect(selectInventory(database)).toMatchObject([
    { price: { amount: 0.4, grams: 1 }, stockGrams: 25, supplier: 'Acme' },
  ]);
});

test('stays on the review when the write fails', async () => {
  const { services } = await reviewText('Calone 40');
  services.databaseDriver.failNextWrite();
  await confirmImport('Add formula and 1 material');
  expect(screen.getAllByText(/Couldn't save/).length).toBeGreaterThan(0);
  expect(screen).toHavePathname('/import/review');
});

test('refuses a file of more than 10 MB', async () => {
  await chooseFile({ name: 'a.csv', content: 'Calone 1', byteCount: 10_000_001 });
  expect(await screen.findByText('A file to import can be at most 10 MB')).toBeOnTheScreen();
});

test('hands a backup to the backup import', async () => {
  await chooseFile({ name: 'backup.json', content: '{"schemaVersion": 1}' });
  await waitFor(() => expect(screen).toHavePathname('/backup-import'));
});

test('shares the materials as CSV', async () => {
  const { services } = await renderApp('/sheets/export-materials');
  await pressControl('Share CSV');
  expect(services.device.sharedFiles).toMatchObject([
    { mimeType: 'text/csv', content: expect.stringContaining('Hedione,24851-98-7') },
  ]);
});

test('uses a near match once the user accepts it', async () => {
  await reviewText('Hedione 40\nCinnamon leaf 2');
  await pressControl(/^Cinnamon leaf/);
  await pressControl(/^Cinnamon Bark Oil/, 'radio');
  await pressControl('Save');
  await confirmImport('Add formula');
  expect(await screen.findByLabelText('Parts of Cinnamon Bark Oil')).toHaveDisplayValue('2.00');
});
