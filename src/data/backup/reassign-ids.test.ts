import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { buildBackup } from '@test/backup-builders';
import { buildEvaluation, buildFormula, buildInventoryEntry, buildMaterial } from '@test/builders';

const STATIC_ROUTE_NAMES = readdirSync(join(__dirname, '../../app/materials'))
  .map((fileName) => parse(fileName).name)
  .filter((name) => !name.startsWith('['));

/** Every kind of record and of reference uses `id`. */
function buildRecords(id: string) {
  const materials = [
    buildMaterial(id, { name: 'Orris' }),
    buildMaterial('other', { pairingIds: [id] }),
  ];
  const accord = buildFormula(id, [{ id, materialId: id }], { name: 'Accord' });
  const child = buildFormula('child', [{ accordFormulaId: id }], { rootId: id, parentId: id });
  const deductions = [{ materialId: id, grams: 1 }];
  return {
    materials,
    formulas: [accord, child],
    inventory: [buildInventoryEntry(id, {})],
    evaluations: [buildEvaluation(id, {})],
    macerations: [{ formulaId: id, startDate: '2027-01-07', targetDays: 21 }],
    batchRecords: [
      buildBatchRecord(accord, { id, materials, deductions }),
      buildBatchRecord(child, { materials, formulas: [accord] }),
    ],
  };
}

test.each(['100%25', '.', '..', '\ud83c', ...STATIC_ROUTE_NAMES])(
  'replaces the id %j in every record and reference',
  (id) => {
    expect(buildBackup(buildRecords(id))).toEqual(buildBackup(buildRecords('imported-1-1')));
  },
);

test('never assigns an id that the backup already uses', () => {
  const { formulas } = buildBackup({
    formulas: [buildFormula('..'), buildFormula('imported-1-1')],
  });

  expect(formulas.map(({ id }) => id)).toEqual(['imported-1-2', 'imported-1-1']);
});

test('keeps an id that a URL can encode', () => {
  expect(buildBackup(buildRecords('a/b?ω')).formulas[0].id).toBe('a/b?ω');
});
