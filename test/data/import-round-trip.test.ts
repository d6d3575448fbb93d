import fc from 'fast-check';
import { importRecords } from '@/data/actions/import-records';
import { selectFormulaCounts } from '@/data/repositories/formula-repository';
import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { loadWorkspaceState, type Workspace } from '@/data/workspace/workspace';
import { formatFormulaCsv } from '@/features/export/formula-csv';
import { formatFormulaText } from '@/features/export/formula-text';
import { formatMaterialsCsv } from '@/features/export/materials-csv';
import { createNameKey } from '@/features/import/matching/name-words';
import { createRecords } from '@/features/import/review/create-records';
import type { FormulaItem } from '@/shared/formulation/records/formula-item';
import { FAMILIES, PARTS_BASES, SOLVENTS, TIERS } from '@/shared/formulation/vocabulary';
import { buildComposition, buildFormula, buildInventoryEntry, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { reviewImport, summarizeImport } from '@test/review-import';

const RUN_OPTIONS = { seed: 6, numRuns: 300 };
const RECORD_SERVICES = { createId: () => 'id', getCurrentTime: () => new Date(0) };
const AWKWARD_NAMES = [
  'Total',
  'DPG',
  'Top:',
  'Name',
  'Ambroxan 10%',
  '=1+1',
  "'-x",
  '1,8-Cineole',
  'a "b"; c',
  '5',
  'N/A',
  '-',
  'A – 5',
  '{x',
  '薔薇',
];

const nameArbitrary = fc.oneof(
  fc.constantFrom(...AWKWARD_NAMES),
  fc.string({ minLength: 1, maxLength: 30 }).map((text) => text.trim() || 'x'),
);
const millionthsArbitrary = (maximum: number) =>
  fc.oneof(
    fc.integer({ min: 0, max: maximum * 1e6 }).map((count) => count / 1e6),
    fc.constantFrom(1.125, 250, 0.000001),
  );
const dilutionArbitrary = fc.oneof(
  fc.constant({ dilutionPercent: 100, diluent: 'Alcohol96' as const }),
  fc.record({
    dilutionPercent: fc.constantFrom(0.001, 0.1, 1, 12.345, 50),
    diluent: fc.constantFrom(...SOLVENTS),
  }),
);

const materialsArbitrary = fc
  .uniqueArray(nameArbitrary, { minLength: 1, maxLength: 6, selector: createNameKey })
  .map((names) => names.map((name, index) => buildMaterial(`custom-${index}`, { name })));

const formulaArbitrary = materialsArbitrary.chain((materials) => {
  const materialIds = [...materials, ...BUILT_IN_MATERIALS].map(({ id }) => id);
  const materialRow = fc
    .tuple(
      fc.record({
        materialId: fc.constantFrom(...materialIds.slice(0, 12)),
        tier: fc.constantFrom(...TIERS),
        parts: millionthsArbitrary(2000),
      }),
      dilutionArbitrary,
    )
    .map(([row, dilution]) => ({ ...row, ...dilution }));
  const solventRow = fc.record({
    solvent: fc.constantFrom(...SOLVENTS),
    parts: millionthsArbitrary(2000),
  });
  return fc
    .tuple(
      fc.array(fc.oneof(materialRow, materialRow, solventRow), { minLength: 1 }),
      fc.record({ name: nameArbitrary, partsBasis: fc.constantFrom(...PARTS_BASES) }),
    )
    .map(([rows, fields]) => ({ materials, formula: buildFormula('formula', rows, fields) }));
});

const omitIds = (items: FormulaItem[]) => items.map(({ id, formulaId, ...fields }) => fields);
const getTierIndex = (item: FormulaItem) =>
  'tier' in item ? TIERS.indexOf(item.tier) : TIERS.length;

test.each([
  ['CSV', formatFormulaCsv, () => 0],
  ['text, in tier order', formatFormulaText, getTierIndex],
])('a formula imports again from its %s', (_, formatFormula, getSortIndex) => {
  fc.assert(
    fc.property(formulaArbitrary, ({ formula, materials }) => {
      const text = formatFormula(buildComposition(formula, { materials }));
      const review = reviewImport(text, { materials: [...BUILT_IN_MATERIALS, ...materials] });
      const [{ name, partsBasis, items }] = createRecords(review, 1, RECORD_SERVICES).formulas;
      const expectedItems = [...formula.items].sort(
        (first, second) => getSortIndex(first) - getSortIndex(second),
      );
      expect({ name, partsBasis, items: omitIds(items), problems: review.problems }).toEqual({
        name: formula.name,
        partsBasis: formula.partsBasis,
        items: omitIds(expectedItems),
        problems: [],
      });
    }),
    RUN_OPTIONS,
  );
});

test('materials import again, with their inventory, into an empty workspace', () => {
  const entryArbitrary = fc.record({
    stockGrams: millionthsArbitrary(2000),
    price: fc.record({ amount: millionthsArbitrary(2000), grams: fc.constantFrom(1, 1.125, 1000) }),
    supplier: nameArbitrary,
  });
  const fieldsArbitrary = fc.record({
    family: fc.constantFrom(...FAMILIES),
    defaultTier: fc.constantFrom(...TIERS),
    specificGravity: fc.constantFrom(0.7, 1.045),
    ceilingPercent: fc.constantFrom(0, 2.125),
    casNumber: fc.constantFrom('', '120-72-9'),
    aliases: fc.constantFrom([], ['Orange, bitter', 'a; b']),
    notes: fc.constantFrom('', '=SUM(A1)', '0,5', 'Two\nlines, "quoted"'),
  });
  fc.assert(
    fc.property(nameArbitrary, fieldsArbitrary, entryArbitrary, (name, fields, entry) => {
      const material = buildMaterial('id', {
        name,
        ...fields,
        createdAt: new Date(0).toISOString(),
      });
      const text = formatMaterialsCsv(
        [material],
        new Map([['id', buildInventoryEntry('id', entry)]]),
      );
      const review = reviewImport(text, { materials: [] });
      const { materials, inventory } = createRecords(review, 1, RECORD_SERVICES);
      expect([materials, inventory, review.problems]).toEqual([
        [material],
        [{ materialId: 'id', ...entry }],
        [],
      ]);
    }),
    RUN_OPTIONS,
  );
});

test('an accord is exported as its materials', () => {
  const accord = buildFormula(
    'accord',
    [
      { materialId: 'hedione', parts: 3 },
      { materialId: 'vanillin', parts: 1, dilutionPercent: 10 },
    ],
    { partsBasis: 'weight' },
  );
  const formula = buildFormula(
    'formula',
    [{ accordFormulaId: 'accord', parts: 20, dilutionPercent: 50, diluent: 'DPG' }],
    { partsBasis: 'weight' },
  );
  const { rows } = summarizeImport(
    formatFormulaCsv(buildComposition(formula, { formulas: [accord] })),
  );
  expect(rows).toEqual(['Hedione = 7.5', 'Vanillin = 2.5 @ 10', '<DPG> = 10']);
});

test('copied text still reads after a line is rewritten by hand', () => {
  const formula = buildFormula('Rose', [
    { materialId: 'vanillin', parts: 2, dilutionPercent: 10 },
    { solvent: 'Alcohol96', parts: 8 },
  ]);
  const text = formatFormulaText(buildComposition(formula)).replace('Total 10', 'Total: 10');
  expect(summarizeImport(text).rows).toEqual(['Vanillin = 2 @ 10', '<Alcohol96> = 8']);
});

test.each(['=1+1', '+x', '-x', '@x'])('the name %j stays text in a spreadsheet', (name) => {
  expect(formatMaterialsCsv([buildMaterial(name)], new Map())).toContain(`\r\n'${name},`);
});

describe('writing', () => {
  async function importText(workspace: Workspace, text: string) {
    const review = reviewImport(text, {
      materials: workspace.store.getState().materialsById.values(),
    });
    await importRecords(workspace, createRecords(review, 1, workspace.services));
  }

  const loadStoredState = ({ services, store }: Workspace) =>
    loadWorkspaceState(services, store.getState().database);

  test('importing the same materials twice makes no duplicates', async () => {
    const workspace = await createTestWorkspace();
    const text = 'Name,CAS\nCalone,28940-11-6\nCALONE®,\nHedione,';
    await importText(workspace, text);
    await importText(workspace, text);
    expect(loadStoredState(workspace).materialsById.size).toBe(BUILT_IN_MATERIALS.length + 1);
  });

  test('fills in unknown inventory values and keeps the known ones', async () => {
    const workspace = await createTestWorkspace({
      inventory: [buildInventoryEntry('hedione', { stockGrams: 5 })],
    });
    await importText(workspace, 'Name,Stock,Supplier\nHedione,100,Acme');
    expect(loadStoredState(workspace).inventoryByMaterialId.get('hedione')).toMatchObject({
      stockGrams: 5,
      supplier: 'Acme',
    });
  });

  test('writes nothing when the last record is refused', async () => {
    const workspace = await createTestWorkspace();
    const formulas = [buildFormula('valid'), buildFormula('invalid', [], { name: '' })];
    const records = { materials: [buildMaterial('Calone')], inventory: [], formulas };
    await expect(importRecords(workspace, records)).rejects.toThrow('Enter a name');
    const { materialsById, database } = loadStoredState(workspace);
    expect([materialsById.has('Calone'), selectFormulaCounts(database).formulaCount]).toEqual([
      false,
      0,
    ]);
  });

  test('refuses to pass the limit on formulas', async () => {
    const workspace = await createTestWorkspace({ formulas: [buildFormula('stored')] });
    const records = {
      materials: [],
      inventory: [],
      formulas: Array(20_000).fill(buildFormula('new')),
    };
    await expect(importRecords(workspace, records)).rejects.toThrow('at most 20,000 formulas');
  });
});
