import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { buildBackup, buildBackupText } from '@test/backup-builders';
import {
  buildAccordChain,
  buildEvaluation,
  buildFormula,
  buildInventoryEntry,
  buildMaterial,
} from '@test/builders';
import { isBackupText, readBackup } from './read-backup';

const iris = buildFormula('Iris', [{ materialId: 'hedione' }, { materialId: 'hedione' }]);

function replaceSecondRow(fields: object) {
  return { ...iris, items: [iris.items[0], { ...iris.items[1], ...fields }] };
}

test('fills in the defaults of omitted fields and sections', () => {
  const { id, name, rootId, parentId, trialNumber, carrier, bottleMl, grade } = iris;
  const { createdAt, updatedAt } = iris;
  const header = { id, name, rootId, parentId, trialNumber, carrier, bottleMl, grade };
  const items = iris.items.map(({ dilutionPercent, diluent, ...item }) => item);

  const backup = buildBackup({}, { formulas: [{ ...header, createdAt, updatedAt }], items });

  expect(backup).toMatchObject({ formulas: [iris], inventory: [], batchRecords: [] });
});

test('accepts a family whose first trial was deleted', () => {
  const formulas = [{ ...iris, rootId: 'deleted', trialNumber: 2 }];

  expect(buildBackup({ formulas }).formulas).toEqual(formulas);
});

test('drops a pairing with a missing material', () => {
  const materials = [buildMaterial('orris', { pairingIds: ['missing', 'hedione'] })];

  expect(buildBackup({ materials }).materials[0].pairingIds).toEqual(['hedione']);
});

test("moves a custom material with a built-in's id to a new id, with every reference", () => {
  const materials = [
    buildMaterial('hedione', { name: 'My Hedione' }),
    buildMaterial('hedione-custom-1', { pairingIds: ['hedione'] }),
  ];
  const inventory = [buildInventoryEntry('hedione', { stockGrams: 5 })];
  const deductions = [{ materialId: 'hedione', grams: 1 }];
  const batchRecords = [buildBatchRecord(iris, { materials, deductions })];

  const backup = buildBackup({ materials, formulas: [iris], inventory, batchRecords });

  expect(backup.materials[0]).toMatchObject({ id: 'hedione-custom-2', name: 'My Hedione' });
  expect(JSON.stringify(backup)).not.toMatch(/"(id|materialId)":"hedione"|\["hedione"\]/);
});

test('accepts 20,000 trials in one parent chain', () => {
  const formulas = Array.from({ length: 20_000 }, (_, index) => ({
    ...iris,
    id: `trial-${index}`,
    parentId: index < 19_999 ? `trial-${index + 1}` : null,
    items: [],
  }));

  expect(buildBackup({ formulas }).formulas).toHaveLength(20_000);
});

test('accepts accords that reuse one another 100 times at each of 8 levels', () => {
  expect(buildBackup({ formulas: buildAccordChain(8, 100) }).formulas).toHaveLength(9);
});

test.each(
  [
    ['', 'This file is empty.'],
    ['name,parts', "This file isn't a Mouillette backup."],
    ['['.repeat(100_000), "This file isn't a Mouillette backup."],
    [buildBackupText().slice(0, 60), 'cut short or damaged'],
    [buildBackupText({}, { schemaVersion: 2 }), 'from a newer version of Mouillette (format 2)'],
    [buildBackupText({}, { schemaVersion: '1' }), 'format version is missing or unknown'],
    [
      buildBackupText({}, { items: undefined }),
      'This backup: the list of formula rows is missing.',
    ],
    [buildBackupText({}, { settings: undefined }), 'This backup: the settings are missing.'],
    [buildBackupText({}, { formulas: [null] }), 'Formula 1: this entry is not readable.'],
    [buildBackupText({}, { formulas: Array(20_001).fill(0) }), 'at most 20,000 formulas'],
    [buildBackupText({}, { materials: Array(20_001).fill(0) }), 'at most 20,000 materials'],
    [buildBackupText({}, { items: Array(300_001).fill(0) }), 'at most 300,000 rows'],
    [
      buildBackupText({}, { materials: 'NESTED' }).replace(
        '"NESTED"',
        '['.repeat(100_000) + ']'.repeat(100_000),
      ),
      'Material 1: this entry is not readable.',
    ],
    [
      buildBackupText(
        {},
        {
          settings: {
            unitsFirst: 'grams',
            targets: { top: [9, 1], heart: [0, 99], base: [0, 99] },
          },
        },
      ),
      'Settings: the minimum is above the maximum.',
    ],
  ].map(([text, message]) => ({ text, message })),
)('refuses a file with: $message', ({ text, message }) => {
  expect(() => readBackup(text)).toThrow(message);
});

test.each([
  [
    'Material “orris”: the specific gravity is above 1.3.',
    { materials: [buildMaterial('orris', { specificGravity: 2 })] },
  ],
  [
    'Material “orris”: it is in the backup twice.',
    { materials: [buildMaterial('orris'), buildMaterial('orris')] },
  ],
  ['Formula 1: the name is missing.', { formulas: [{ ...iris, name: '' }] }],
  ['the name is not valid.', { formulas: [{ ...iris, name: '\0Iris' }] }],
  ['Formula “Iris”: the identifier is not valid.', { formulas: [{ ...iris, id: 'a\0b' }] }],
  [
    'Formula “Iris”: the bottle volume is not a whole number.',
    { formulas: [{ ...iris, bottleMl: 12.5 }] },
  ],
  [
    'Formula “Iris”: its parent trial is not in the backup.',
    { formulas: [{ ...iris, parentId: 'missing' }] },
  ],
  ['Formula “Iris”: it is a later trial of itself.', { formulas: [{ ...iris, parentId: 'Iris' }] }],
  [
    'Row 2 of “Iris”: the number of parts is below 0.',
    { formulas: [replaceSecondRow({ parts: -1 })] },
  ],
  [
    'Row 2 of “Iris”: the number of parts is above 1,000,000.',
    { formulas: [replaceSecondRow({ parts: 1e7 })] },
  ],
  [
    'Row 2 of “Iris”: the number of parts is not a number.',
    { formulas: [replaceSecondRow({ parts: '5' })] },
  ],
  [
    'Row 2 of “Iris”: the tier is not one of Top, Heart, Base.',
    { formulas: [replaceSecondRow({ tier: 'heart' })] },
  ],
  [
    'Row 2 of “Iris”: it is in the backup twice.',
    { formulas: [replaceSecondRow({ id: 'Iris-0' })] },
  ],
  [
    'Row 2 of “Iris”: its material is not in the backup.',
    { formulas: [replaceSecondRow({ materialId: 'missing' })] },
  ],
  [
    'Row 2 of “Iris”: a row needs exactly one of',
    { formulas: [replaceSecondRow({ solvent: 'DPG' })] },
  ],
  [
    'Formula row 2: its formula is not in the backup.',
    { formulas: [replaceSecondRow({ formulaId: 'missing' })] },
  ],
  [
    'Row 501 of “Long”: a formula can have at most 500 rows.',
    { formulas: [buildFormula('Long', Array(501).fill({ solvent: 'DPG' }))] },
  ],
  [
    'Row 1 of “Fig”: its accord is not in the backup.',
    { formulas: [buildFormula('Fig', [{ accordFormulaId: 'missing' }])] },
  ],
  [
    'Formula “Fig”: it contains itself as an accord.',
    { formulas: [buildFormula('Fig', [{ accordFormulaId: 'Fig' }])] },
  ],
  ['Formula “level-0”: its accords nest more than 8 deep.', { formulas: buildAccordChain(9) }],
  [
    'Formula “level-0”: its accords nest more than 8 deep.',
    { formulas: buildAccordChain(9).reverse() },
  ],
  [
    'Evaluation 1: its formula is not in the backup.',
    { evaluations: [buildEvaluation('missing', {})] },
  ],
  [
    'Maceration of “Iris”: the start date is not valid.',
    {
      formulas: [iris],
      macerations: [{ formulaId: 'Iris', startDate: '2027-02-30', targetDays: 21 }],
    },
  ],
  [
    'Price and stock 1: its material is not in the backup.',
    { inventory: [buildInventoryEntry('missing', {})] },
  ],
  [
    'Batch of “Iris”: this formula already has a weighing in progress.',
    {
      formulas: [iris],
      batchRecords: [buildBatchRecord(iris), buildBatchRecord(iris, { id: 'second' })],
    },
  ],
])('names the faulty record: %s', (message, records) => {
  expect(() => buildBackup(records)).toThrow(message);
});

test('recognizes a truncated backup as a backup', () => {
  expect(isBackupText(buildBackupText().slice(0, 30))).toBe(true);
});

test("does not take another app's JSON for a backup", () => {
  expect(isBackupText('{"version":1,"formulas":[]}')).toBe(false);
});
