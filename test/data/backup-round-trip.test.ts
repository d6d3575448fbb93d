import fc from 'fast-check';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import type { WorkspaceRecords } from '@dev/workspaces/workspace-records';
import { cloneTrial } from '@/data/actions/clone-trial';
import { deleteFormula } from '@/data/actions/delete-formula';
import { updateSettings } from '@/data/actions/update-settings';
import type { Workspace } from '@/data/workspace/workspace';
import { CARRIERS, FAMILIES, GRADES, SOLVENTS, TIERS } from '@/shared/formulation/vocabulary';
import { expectBackupRoundTrip } from '@test/backup-transfer';
import { buildEvaluation, buildFormula, buildInventoryEntry, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';

const RUN_OPTIONS = { seed: 11, numRuns: 25 };
const MATERIAL_IDS = ['orris', '__proto__', `it's "ω" {"parts":`];

const generateNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const generateText = fc.string({
  unit: fc.constantFrom(...'aZé α香🌹"\'\\\n\t\u2028[]{},;%'),
  maxLength: 12,
});
const generateName = generateText.map((text) => `N${text}`);

const generateMaterialFields = fc.record({
  name: generateName,
  family: fc.constantFrom(...FAMILIES),
  specificGravity: generateNumber(0.7, 1.3),
  pairingIds: fc.subarray([...MATERIAL_IDS, 'hedione']),
  aliases: fc.array(generateName, { maxLength: 2 }),
  notes: generateText,
  constituents: fc.array(
    fc.record({
      name: generateName,
      casNumber: fc.constant('78-70-6'),
      massPercent: generateNumber(0, 40),
    }),
    { maxLength: 2 },
  ),
});

const generateRow = fc
  .tuple(
    fc.oneof(
      fc.record({
        materialId: fc.constantFrom(...MATERIAL_IDS, 'hedione'),
        tier: fc.constantFrom(...TIERS),
      }),
      fc.record({ solvent: fc.constantFrom(...SOLVENTS) }),
      fc.constant({ accordFormulaId: 'accord' }),
    ),
    fc.record({
      parts: fc.nat(2_000_000_000).map((millionths) => millionths / 1e6),
      locked: fc.boolean(),
      dilutionPercent: generateNumber(0.001, 100),
      diluent: fc.constantFrom(...SOLVENTS),
    }),
  )
  .map(([source, fields]) => ({ ...source, ...fields }));

const generateFormula = fc.record({
  rows: fc.array(generateRow, { maxLength: 6 }),
  fields: fc.record({
    name: generateName,
    notes: generateText,
    carrier: fc.constantFrom(...CARRIERS),
    grade: fc.constantFrom(...GRADES),
    partsBasis: fc.constantFrom('volume', 'weight'),
    targetTotal: fc.constantFrom(100, 1000),
    batchMode: fc.constantFrom('bottle', 'mass'),
    batchGrams: generateNumber(0.5, 50_000),
    strengthPercent: generateNumber(0.1, 100),
    isAccord: fc.boolean(),
  }),
});

const generateRecords = fc
  .record({
    materialFields: fc.array(generateMaterialFields, { minLength: 3, maxLength: 3 }),
    formulas: fc.array(generateFormula, { minLength: 1, maxLength: 4 }),
    note: generateText,
    stockGrams: fc.option(generateNumber(0, 5000)),
  })
  .map(({ materialFields, formulas, note, stockGrams }) => {
    const accord = buildFormula('accord', [{ materialId: 'hedione' }]);
    return {
      materials: materialFields.map((fields, index) => buildMaterial(MATERIAL_IDS[index], fields)),
      formulas: [
        accord,
        ...formulas.map(({ rows, fields }, index) => buildFormula(`f${index}`, rows, fields)),
      ],
      inventory: ['orris', 'hedione'].map((id) => buildInventoryEntry(id, { stockGrams })),
      evaluations: [buildEvaluation('f0', { notes4h: note })],
      macerations: [{ formulaId: 'f0', startDate: '2027-01-07', targetDays: 21 }],
      batchRecords: [
        buildBatchRecord(accord),
        buildBatchRecord(accord, { id: 'finished', finishedAt: '2027-01-06T09:00:00.000Z' }),
      ],
    };
  });

async function expectRoundTrip(records: WorkspaceRecords, change: (source: Workspace) => void) {
  const source = await createTestWorkspace(records);
  change(source);
  await expectBackupRoundTrip(source);
}

test('export then import gives an identical workspace', async () => {
  await fc.assert(
    fc.asyncProperty(generateRecords, (records) =>
      expectRoundTrip(records, (source) =>
        updateSettings(source, { unitsFirst: 'drops', currencyCode: 'CHF' }),
      ),
    ),
    RUN_OPTIONS,
  );
});

test("export then import gives an identical workspace after a family's first trial is deleted", async () => {
  await fc.assert(
    fc.asyncProperty(generateRecords, (records) =>
      expectRoundTrip(records, (source) => {
        cloneTrial(source, cloneTrial(source, 'f0').id);
        deleteFormula(source, 'f0');
      }),
    ),
    RUN_OPTIONS,
  );
});

test('an empty workspace exports and imports', () => expectRoundTrip({}, () => undefined));
