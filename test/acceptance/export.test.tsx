import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { buildFormula, buildMaterial } from '@test/builders';
import { readPdf } from '@test/read-pdf';
import { pressControl, renderApp } from '@test/render-app';

const SHEET_URL = '/sheets/export?formulaId=study';

function buildRecords(materialNames = ['Rose'], fields = {}) {
  const materials = materialNames.map((name, index) =>
    buildMaterial(`material-${index}`, { name }),
  );
  const rows = materials.map(({ id }) => ({ materialId: id }));
  return { materials, formulas: [buildFormula('study', rows, { name: 'Rose study', ...fields })] };
}

/** Presses "Export PDF" on the screen, then in the sheet that this opens. */
async function exportPdfFromScreen() {
  await pressControl('Export PDF');
  const sheet = within(screen.getByLabelText('Export'));
  await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Export PDF' })));
}

function readSharedPdf(services) {
  return readPdf(services.device.sharedFiles[0].content).pages;
}

test('check 12: Export PDF shares a PDF with the table, grams, drops, grade and carrier', async () => {
  const { services } = await renderApp('/formulas/study/batch', buildRecords());
  await exportPdfFromScreen();

  expect(services.device.sharedFiles).toMatchObject([
    { uri: 'Rose study - Trial 1.pdf', mimeType: 'application/pdf' },
  ]);
  expect(readSharedPdf(services)).toEqual([
    expect.arrayContaining([
      'Rose study',
      'Eau de Parfum',
      'MATERIAL DILUTION PARTS SHARE GRAMS DROPS',
      'Rose Neat 1.00 100.00% 8.100 405',
      'Alcohol 96% (carrier) 32.80',
    ]),
  ]);
});

test('the sheet closes once the file has been shared', async () => {
  await renderApp('/formulas/study/batch', buildRecords());
  await exportPdfFromScreen();
  expect(screen).toHavePathname('/formulas/study/batch');
});

test('a 150-row formula continues on further pages, with every row and repeated headers', async () => {
  const names = Array.from({ length: 150 }, (_, index) => `Material ${index + 1}`);
  const { services } = await renderApp('/formulas/study', buildRecords(names));
  await exportPdfFromScreen();

  const pages = readSharedPdf(services);
  expect(pages.flat().filter((line) => /^Material \d/.test(line))).toEqual(
    names.map((name) => `${name} Neat 1.00 0.667% 0.054 3`),
  );
  expect(pages.map((lines) => lines.find((line) => line.startsWith('MATERIAL')))).toEqual(
    Array(4).fill('MATERIAL DILUTION PARTS SHARE GRAMS DROPS'),
  );
});

test('a name that Helvetica lacks is printed by the platform', async () => {
  const { services } = await renderApp(SHEET_URL, buildRecords(['α-Ionone']));
  await pressControl('Export PDF');
  expect(services.device.printedHtml).toEqual([expect.stringContaining('>α-Ionone<')]);
  expect(new TextDecoder().decode(services.device.sharedFiles[0].content)).toBe('%PDF-printed');
});

test('the switch adds the safety summary and the label', async () => {
  const formulas = [buildFormula('study', [{ materialId: 'linalool' }])];
  const { services } = await renderApp(SHEET_URL, { formulas });
  await pressControl(/^Safety summary/, 'switch');
  await pressControl('Export PDF');
  expect(readSharedPdf(services).flat()).toEqual(
    expect.arrayContaining([
      'Safety summary',
      'Within limits',
      'Allergen label (draft)',
      'Linalool',
    ]),
  );
});

test('the safety parameter turns the switch on', async () => {
  await renderApp(`${SHEET_URL}&safety=1`, buildRecords());
  expect(screen.getByRole('switch', { name: /^Safety summary/ })).toBeChecked();
});

test('without sharing, the app says so and keeps the file', async () => {
  const { services } = await renderApp(SHEET_URL, buildRecords());
  services.device.isSharingAvailable = false;
  await pressControl('Export PDF');
  expect(screen.getByText(/^Sharing isn't available/)).toBeOnTheScreen();
  expect([...services.device.exportedFiles.keys()]).toEqual(['Rose study - Trial 1.pdf']);
});

test('a full disk is named as the cause of a failed export', async () => {
  const { services } = await renderApp(SHEET_URL, buildRecords());
  services.exportStorage.writeFile = () => Promise.reject(new Error('ENOSPC'));
  await pressControl('Export PDF');
  expect(screen.getByText("Couldn't export: your phone's storage is full")).toBeOnTheScreen();
});

test('a second export waits until the share sheet has closed', async () => {
  const { services } = await renderApp(SHEET_URL, buildRecords());
  services.shareSheet.shareFile = jest.fn(() => new Promise(() => undefined));
  await pressControl('Export PDF');
  await pressControl(/^Export CSV/);
  expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

test('Export CSV shares the rows under a safe file name', async () => {
  const { services } = await renderApp(SHEET_URL, buildRecords(['Oud'], { name: 'Rose/Oud' }));
  await pressControl(/^Export CSV/);
  expect(services.device.sharedFiles).toEqual([
    {
      uri: 'Rose Oud - Trial 1.csv',
      mimeType: 'text/csv',
      content: expect.stringContaining(',Oud,'),
    },
  ]);
});

test('Copy as text fills the clipboard and says so', async () => {
  const { services } = await renderApp(SHEET_URL, buildRecords(['Oud']));
  await pressControl(/^Copy as text/);
  expect(services.device.clipboardText).toContain('Oud – 1');
  expect(screen.getByText('Formula copied')).toBeOnTheScreen();
});

test('a formula without materials cannot be exported', async () => {
  await renderApp(SHEET_URL, buildRecords([]));
  expect(screen.getByText('Add at least one material')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});
