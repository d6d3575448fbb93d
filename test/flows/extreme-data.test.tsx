import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { readBackup } from '@/data/backup/read-backup';
import { buildBackup } from '@test/backup-builders';
import { buildAccordChain, buildFormula, buildMaterial } from '@test/builders';
import { accumulateMutations } from '@test/mutate-backup';
import { readPdf } from '@test/read-pdf';
import { pressControl, renderApp } from '@test/render-app';
import {
  expectScreensToOpen,
  findScreenFaults,
  listFormulaUrls,
  listMaterialUrls,
} from '@test/visit-screens';

const SEEDS = Array.from({ length: Number(process.env.SCREEN_SEED_COUNT ?? 1) }, (_, seed) => seed);

test.each(SEEDS)(
  'a backup with many accepted mutations opens on every screen (seed %i)',
  async (seed) => {
    const { formulas, materials, batchRecords, ...records } = readBackup(
      accumulateMutations(seed, 250),
    );
    await renderApp('/toolkit', { formulas, materials, batchRecords, ...records });
    const weighedFormulas = formulas.filter(({ id }) =>
      batchRecords.some(({ formulaId }) => formulaId === id),
    );

    await expectScreensToOpen([
      ...weighedFormulas.slice(-2).flatMap(listFormulaUrls),
      ...listMaterialUrls(materials[seed % materials.length].id),
      ...batchRecords.map(({ id }) => `/batches/${encodeURIComponent(id)}`),
    ]);
    for (const url of ['/', '/materials', '/settings']) {
      await act(async () => router.navigate(url));
      expect(findScreenFaults()).toEqual([]);
    }
  },
);

test('the smallest and the largest amounts open on every screen', async () => {
  const traceRow = { parts: 0.000001, dilutionPercent: 0.001 };
  const chain = buildAccordChain(7).map((formula) =>
    buildFormula(formula.id, [
      { ...formula.items[0], ...traceRow },
      { solvent: 'DPG', parts: 1_000_000 },
    ]),
  );
  const batchFields = { batchMode: 'mass', batchGrams: 50_000, strengthPercent: 100 } as const;
  const trace = buildFormula('trace', [{ accordFormulaId: 'level-0', ...traceRow }], batchFields);
  await renderApp('/toolkit', buildBackup({ formulas: [trace, ...chain] }));

  await expectScreensToOpen(listFormulaUrls(trace));
});

test('dates in the years 0 and 9999 open on every screen that shows one', async () => {
  const times = ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'];
  const formulas = times.map((time, index) =>
    buildFormula(`f${index}`, [{ materialId: 'lemon' }], { createdAt: time, updatedAt: time }),
  );
  const backup = buildBackup({
    formulas,
    macerations: formulas.map(({ id, createdAt }) => ({
      formulaId: id,
      startDate: createdAt.slice(0, 10),
      targetDays: 90,
    })),
    batchRecords: formulas.map((formula) =>
      buildBatchRecord(formula, { finishedAt: formula.createdAt }),
    ),
  });
  await renderApp('/', backup);

  await expectScreensToOpen(
    formulas.flatMap(({ id }) => [
      `/formulas/${id}/evaluations`,
      `/formulas/${id}/batch`,
      `/sheets/maceration?formulaId=${id}`,
      `/batches/${id}-batch`,
    ]),
  );
});

test('batches that no weighing could produce open', async () => {
  const formula = buildFormula('iris', [{ materialId: 'lemon' }]);
  const [line, carrierLine] = buildBatchRecord(formula).lines;
  const unknownComponents = [
    { ...line.components[0], materialId: 'missing', massFraction: 5e-324 },
  ];
  const overPour = { type: 'pour', lineIndex: 0, pouredGrams: 1_000_000 } as const;
  const contents = [
    { lines: [{ ...line, targetGrams: 1e-30 }, carrierLine], steps: [overPour] },
    {
      lines: [{ ...line, targetGrams: 1e-30 }, carrierLine],
      steps: [overPour, { type: 'scaleUp', lineIndex: 0 }],
    },
    {
      lines: [{ ...line, components: unknownComponents }],
      steps: [{ ...overPour, pouredGrams: 5e-324 }],
    },
    { lines: [carrierLine, carrierLine], steps: [] },
  ];
  const formulas = contents.map((_, index) => buildFormula(`f${index}`, [{ materialId: 'lemon' }]));
  const batchRecords = formulas.flatMap((weighed, index) => [
    buildBatchRecord(weighed, { ...contents[index], finishedAt: formula.createdAt }),
    buildBatchRecord(weighed, { ...contents[index], id: `${weighed.id}-in-progress` }),
  ]);
  await renderApp('/toolkit', buildBackup({ formulas, batchRecords }));

  await expectScreensToOpen(
    formulas.flatMap(({ id }) => [
      `/batches/${id}-batch`,
      `/formulas/${id}/weighing`,
      `/formulas/${id}/batch`,
    ]),
  );
});

test('every record opens, whatever its id in the backup', async () => {
  const ids = [
    'a/b?c=d#e&f',
    '__proto__',
    'it\'s "ω" +\\\n',
    '100%25',
    '..',
    'new',
    'index',
    '(tabs)',
    '[formulaId]',
    '\ud83c',
  ];
  const formulas = ids.map((id) =>
    buildFormula(id, [{ id, materialId: 'hedione' }], { name: 'Sketch' }),
  );
  const backup = buildBackup({
    materials: ids.map((id) => buildMaterial(id, { name: 'Orris' })),
    formulas,
    batchRecords: formulas.map((formula) =>
      buildBatchRecord(formula, { id: formula.id, finishedAt: formula.createdAt }),
    ),
  });
  await renderApp('/toolkit', backup);
  const expectedTextsByUrl = backup.formulas.flatMap((formula, index) => [
    [`/formulas/${encodeURIComponent(formula.id)}/bench`, /Sketch/],
    [listFormulaUrls(formula).find((url) => url.includes('itemId')), /Hedione/],
    [`/materials/${encodeURIComponent(backup.materials[index].id)}`, /Orris/],
    [`/batches/${encodeURIComponent(backup.batchRecords[index].id)}`, /Sketch/],
  ]);

  for (const [url, expectedText] of expectedTextsByUrl) {
    await act(async () => router.push(url));
    expect([url, screen.queryAllByText(expectedText).length > 0]).toEqual([url, true]);
    await act(async () => router.back());
  }
});

describe('accords that reuse one another 20 times at each of 8 levels', () => {
  const formulas = buildAccordChain(8, 20);

  test('open on every screen', async () => {
    await renderApp('/', { formulas });

    await expectScreensToOpen([...listFormulaUrls(formulas[0]), ...listMaterialUrls('hedione')]);
  });

  test('export as a PDF', async () => {
    const { services } = await renderApp('/sheets/export?formulaId=level-0&safety=1', { formulas });
    await pressControl('Export PDF');

    const lines = readPdf(services.device.sharedFiles[0].content).pages.flat();
    expect(lines.filter((line) => line === 'level-1 Neat 1.00 5.00% 0.449 20')).toHaveLength(20);
  });
});
