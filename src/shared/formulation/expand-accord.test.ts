import fc from 'fast-check';
import { buildAccordChain, buildComposition, buildFormula } from '@test/builders';
import { editorCaseArbitrary, PROPERTY_OPTIONS } from '@test/editor-arbitraries';
import { expandAccord } from './expand-accord';
import type { Formula } from './records/formula';
import type { FormulaItem } from './records/formula-item';

const BY_WEIGHT = { partsBasis: 'weight' } as const;

function expandRow(row: Partial<FormulaItem>, formulas: Formula[]) {
  const { rows } = buildComposition(buildFormula('formula', [row], BY_WEIGHT), { formulas });
  return rows.flatMap((composedRow) => expandAccord(composedRow, 'weight'));
}

const accord = buildFormula(
  'accord',
  [
    { materialId: 'vanillin', tier: 'Heart', parts: 60, dilutionPercent: 10 },
    { solvent: 'IPM', parts: 40 },
  ],
  BY_WEIGHT,
);

test("keeps the accord's tiers, dilutions and solvents", () => {
  expect(expandRow({ accordFormulaId: 'accord', parts: 10 }, [accord])).toMatchObject([
    { materialId: 'vanillin', tier: 'Heart', parts: 6, dilutionPercent: 10 },
    { solvent: 'IPM', parts: 4 },
  ]);
});

test('turns the diluent of a diluted accord into a solvent row', () => {
  const row = {
    accordFormulaId: 'accord',
    parts: 10,
    dilutionPercent: 20,
    diluent: 'DPG',
  } as const;
  expect(expandRow(row, [accord]).at(-1)).toMatchObject({ solvent: 'DPG', parts: 8 });
});

test('merges the rows of accords that reuse one another at every level', () => {
  const formulas = buildAccordChain(7, 50);
  expect(expandRow({ accordFormulaId: 'level-0', parts: 10 }, formulas)).toMatchObject([
    { materialId: 'hedione', parts: 10 },
  ]);
});

test('refuses an accord without amounts', () => {
  expect(() => expandRow({ accordFormulaId: 'blank' }, [buildFormula('blank')])).toThrow(
    '“blank” has no amounts to expand',
  );
});

test('preserves the neat mass of every material, in any two bases', () => {
  const property = fc.property(editorCaseArbitrary, ({ formula, records, composition }) => {
    const accordRow = composition.rows.find((row) => row.neatShare > 0 && row.accord);
    fc.pre(accordRow !== undefined && accordRow.item.parts >= 1);
    const rows = [
      ...formula.items.filter((item) => item !== accordRow.item),
      ...expandAccord(accordRow, formula.partsBasis),
    ];
    const expanded = buildFormula('formula', rows, { partsBasis: formula.partsBasis });
    const { neatMaterials } = buildComposition(expanded, records);
    for (const { material, massFraction } of composition.neatMaterials) {
      const neat = neatMaterials.find((candidate) => candidate.material === material);
      expect(neat?.massFraction).toBeCloseTo(massFraction, 4);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
