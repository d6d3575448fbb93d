import fc from 'fast-check';
import { PARTS_BASES } from '@/shared/formulation/vocabulary';
import { buildComposition, buildFormula, buildMaterial } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 400 };

const materials = [0.05, 2, 5, 12, 40, 100].map((ceilingPercent, index) =>
  buildMaterial(`material-${index}`, { ceilingPercent, specificGravity: 0.8 + index * 0.07 }),
);

const partsArbitrary = fc
  .oneof(fc.nat(20), fc.nat(5_000_000), fc.nat(90_000_000), fc.nat(90_000_000))
  .map((millionths) => millionths / 1_000_000);

const materialArbitrary = fc.constantFrom(...materials.map(({ id }) => ({ materialId: id })));
const solventArbitrary = fc.constant({ solvent: 'DPG' as const });

function createRowsArbitrary(sourceArbitrary: fc.Arbitrary<object>) {
  const fieldsArbitrary = fc.record({
    parts: partsArbitrary,
    locked: fc.constantFrom(false, false, false, true),
    dilutionPercent: fc.constantFrom(100, 100, 50, 1),
  });
  const rowArbitrary = fc
    .tuple(sourceArbitrary, fieldsArbitrary)
    .map(([source, fields]) => ({ ...source, ...fields }));
  return fc.array(rowArbitrary, { minLength: 2, maxLength: 10 });
}

/** Formulas with trace amounts, locks, dilutions, solvents and an accord, in either basis. */
export const editorCaseArbitrary = fc
  .record({
    accordRows: createRowsArbitrary(
      fc.oneof(materialArbitrary, materialArbitrary, solventArbitrary),
    ),
    accordBasis: fc.constantFrom(...PARTS_BASES),
    rows: createRowsArbitrary(
      fc.oneof(
        { arbitrary: materialArbitrary, weight: 4 },
        solventArbitrary,
        fc.constant({ accordFormulaId: 'accord' }),
      ),
    ),
    partsBasis: fc.constantFrom(...PARTS_BASES),
    targetTotal: fc.constantFrom(100 as const, 1000 as const),
  })
  .map(({ accordRows, accordBasis, rows, ...fields }) => {
    const accord = buildFormula('accord', accordRows, { partsBasis: accordBasis });
    const records = { materials, formulas: [accord] };
    const formula = buildFormula('formula', rows, fields);
    return { formula, records, composition: buildComposition(formula, records) };
  });

/** Skips the generated case when `calculate` refuses it. */
export function skipRefusal<Result>(calculate: () => Result): Result {
  try {
    return calculate();
  } catch (error) {
    fc.pre((error as Error).name !== 'RefusalError');
    throw error;
  }
}
