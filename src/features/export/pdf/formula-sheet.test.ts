import fc from 'fast-check';
import { A4_PAGE_SIZE } from '@modules/pdf-writer/document';
import { helveticaPdfWriter } from '@modules/pdf-writer/helvetica-pdf-writer';
import { measureText } from '@modules/pdf-writer/measure-text';
import { buildComposition, buildFormula, buildMaterial } from '@test/builders';
import { createFakePdfWriter, FAKE_PDF_BYTES } from '@test/fake-pdf-writer';
import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { createDateFormatter } from '@/shared/format/date-formatter';
import { createNumberFormatter } from '@/shared/format/number-formatter';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { createFormulaSheet } from './create-formula-sheet';
import { layOutSheet } from './lay-out-sheet';
import { renderSheetPdf } from './render-sheet-pdf';

const LOCALE = { languageTag: 'en-GB', decimalSeparator: '.', groupingSeparator: ',' };
const RECORDS = {
  materials: [buildMaterial('Rose'), buildMaterial('Musk', { physicalState: 'solid' })],
  formulas: [
    buildFormula('Bouquet', [{ materialId: 'Rose' }, { solvent: 'DPG', parts: 3 }], {
      partsBasis: 'weight',
    }),
  ],
};
const ROSE_ROW = { materialId: 'Rose' };
const TEN_GRAMS = { partsBasis: 'weight', batchMode: 'mass', batchGrams: 10, strengthPercent: 20 };

function buildSheet(rows, fields = {}, options = {}, records = RECORDS) {
  const composition = buildComposition(buildFormula('Study', rows, fields), records);
  return createFormulaSheet(composition, {
    assessment: assessSafety(composition, SAFETY_TABLES),
    includesSafetySummary: false,
    unitsFirst: 'grams',
    date: new Date(2027, 0, 10),
    format: { ...createNumberFormatter(LOCALE), ...createDateFormatter(LOCALE) },
    ...options,
  });
}

function listTableLines({ blocks: [table] }) {
  return table.rows.map(({ label, cells }) =>
    [label, ...cells.map(({ text }) => text)].filter(Boolean).join(' | '),
  );
}

function listPageTexts(sheet) {
  return layOutSheet(sheet).pages.map((shapes) => shapes.flatMap(({ text }) => text ?? []));
}

describe('content', () => {
  test('a mass batch lists dilutions, accords and solvents under their groups', () => {
    const rows = [
      { solvent: 'DPG', parts: 20 },
      { accordFormulaId: 'Bouquet', parts: 30 },
      { ...ROSE_ROW, parts: 50, dilutionPercent: 10, diluent: 'DPG' },
    ];
    expect(listTableLines(buildSheet(rows, TEN_GRAMS))).toEqual([
      'Heart',
      'Rose | 10% in DPG | 50.00 | 50.00% | 1.000 | 44',
      'Accords',
      'Bouquet | Neat | 30.00 | 30.00% | 0.600 | 27',
      'Solvents',
      'DPG | 20.00 | 20.00% | 0.400 | 17',
      'Concentrate | 100.00 | 100.00% | 2.000',
      'Alcohol 96% (carrier) | 8.000',
      'Finished batch | 10.00',
    ]);
  });

  test('a mass batch states its strength and mass in place of grade and bottle', () => {
    const values = buildSheet([ROSE_ROW], TEN_GRAMS).facts.map(({ value }) => value);
    expect(values).toEqual(['20%', '10 g', 'Alcohol 96%', 'Parts by weight']);
  });

  test('an accord is followed by the neat materials that it holds', () => {
    expect(listPageTexts(buildSheet([{ accordFormulaId: 'Bouquet' }]))[0]).toContain('Rose 25.00%');
  });

  test('Pure Concentrate has no carrier row', () => {
    expect(listTableLines(buildSheet([ROSE_ROW], { grade: 'Pure' })).at(-1)).toMatch(
      /^Concentrate/,
    );
  });

  test('drops come before grams when the setting says so', () => {
    const sheet = buildSheet([ROSE_ROW], {}, { unitsFirst: 'drops' });
    expect(sheet.blocks[0].columns.slice(-2).map(({ title }) => title)).toEqual(['Drops', 'Grams']);
    expect(listTableLines(sheet)[1]).toMatch(/405 \| 8\.100$/);
  });

  test('a neat solid has no drops', () => {
    expect(listTableLines(buildSheet([{ materialId: 'Musk' }]))[1]).toMatch(/8\.100 \| solid$/);
  });

  test('a row under 0.010 g names the stock to use', () => {
    const sheet = buildSheet(
      [
        { ...ROSE_ROW, parts: 0.1 },
        { materialId: 'Musk', parts: 99.9 },
      ],
      TEN_GRAMS,
    );
    expect(sheet.blocks[0].rows[1].note).toMatch(/^Too small to weigh.* 10% in Alcohol 96%/);
  });

  test('a material with default properties is named as estimated', () => {
    const records = { materials: [buildMaterial('Rose', { isEstimated: true })] };
    const [texts] = listPageTexts(buildSheet([ROSE_ROW], {}, {}, records));
    expect(texts).toContain('Density and drop mass are estimated for Rose.');
  });

  test('an exceeded limit is on every page, also without the summary', () => {
    const pages = listPageTexts(buildSheet(Array(60).fill({ materialId: 'clove-bud' })));
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.filter((texts) => !texts.some((text) => text.startsWith('Safety: ')))).toEqual([]);
  });

  test('the summary names an unchecked material and never calls the batch within limits', () => {
    const [texts] = listPageTexts(buildSheet([ROSE_ROW], {}, { includesSafetySummary: true }));
    expect(texts).toContain('Not checked: Rose.');
    expect(texts).not.toContain('Within limits');
  });

  test('a sheet of every built-in material, with its summary, needs no HTML printing', () => {
    const rows = BUILT_IN_MATERIALS.map(({ id }) => ({ materialId: id }));
    const sheet = buildSheet(rows, {}, { includesSafetySummary: true });
    expect(helveticaPdfWriter.canWrite(layOutSheet(sheet))).toBe(true);
  });
});

describe('layout', () => {
  test('30 rows fit on one page', () => {
    expect(listPageTexts(buildSheet(Array(30).fill(ROSE_ROW)))).toHaveLength(1);
  });

  test('no text leaves the page or overlaps another, whatever the names and the row count', () => {
    const createTextArbitrary = (maxLength: number) =>
      fc.string({ unit: fc.constantFrom(...'WWmi- \n'), minLength: 1, maxLength, size: 'max' });
    const inputArbitrary = fc.record({
      name: createTextArbitrary(60),
      notes: createTextArbitrary(2000),
      materialName: createTextArbitrary(120),
      rowCount: fc.integer({ min: 1, max: 60 }),
      parts: fc.constantFrom(0.000001, 1, 1_000_000),
    });
    fc.assert(
      fc.property(inputArbitrary, ({ name, notes, materialName, rowCount, parts }) => {
        const records = { materials: [buildMaterial('Rose', { name: materialName })] };
        const rows = [{ materialId: 'clove-bud' }, ...Array(rowCount).fill({ ...ROSE_ROW, parts })];
        const sheet = buildSheet(rows, { name, notes }, { includesSafetySummary: true }, records);
        expect(layOutSheet(sheet).pages.flatMap(findMisplacedTexts)).toEqual([]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

function findMisplacedTexts(shapes) {
  const boxes = shapes
    .filter(({ kind }) => kind === 'text')
    .map((shape) => {
      const width = measureText(shape.text, shape);
      const left = shape.isRightAligned ? shape.x - width : shape.x;
      return {
        text: shape.text,
        left,
        right: left + width,
        top: shape.y - shape.size,
        bottom: shape.y,
      };
    });
  const isOffPage = (box) =>
    box.right > A4_PAGE_SIZE.width - 40 || box.bottom > A4_PAGE_SIZE.height - 12;
  const isOverlapping = (first, second) =>
    first !== second &&
    Math.max(first.left, second.left) < Math.min(first.right, second.right) &&
    Math.max(first.top, second.top) < Math.min(first.bottom, second.bottom);
  return boxes.filter((box) => isOffPage(box) || boxes.some((other) => isOverlapping(box, other)));
}

describe('renderSheetPdf', () => {
  const PRINTED_BYTES = Uint8Array.of(1);
  const renderWith = (pdfWriter) =>
    renderSheetPdf(buildSheet([ROSE_ROW]), pdfWriter, async () => PRINTED_BYTES);

  test('uses the writer when it has every character', async () => {
    expect(await renderWith(createFakePdfWriter({ canWrite: true }))).toBe(FAKE_PDF_BYTES);
  });

  test('prints HTML when the writer lacks a character', async () => {
    expect(await renderWith(createFakePdfWriter({ canWrite: false }))).toBe(PRINTED_BYTES);
  });
});
