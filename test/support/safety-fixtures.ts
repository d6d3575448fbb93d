import fc from 'fast-check';
import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import type { Formula } from '@/shared/formulation/records/formula';
import type { FormulaItem } from '@/shared/formulation/records/formula-item';
import { CARRIERS, GRADES, PARTS_BASES, TIERS } from '@/shared/formulation/vocabulary';
import { buildFormula, buildMaterial } from './builders';

const buildChemical = (id: string, casNumber: string) =>
  buildMaterial(id, { casNumber, isSingleChemical: true });
const buildCitralOil = (id: string, massPercent: number) =>
  buildMaterial(id, { constituents: [{ name: 'Citral', casNumber: '5392-40-5', massPercent }] });

export const SAFETY_MATERIALS = [
  buildChemical('filler', '24851-98-7'),
  buildChemical('eugenol', '97-53-0'),
  buildChemical('lilial', '80-54-6'),
  buildChemical('safrole', '94-59-7'),
  buildChemical('heptine', '111-12-6'),
  buildChemical('octine', '111-80-8'),
  buildCitralOil('lemongrass', 73),
  buildCitralOil('litsea', 69),
  buildMaterial('treemoss', { casNumber: '90028-67-4' }),
  buildMaterial('birch-tar', { casNumber: '8001-88-5' }),
  buildMaterial('house-base'),
];

export const BY_WEIGHT_AT_20_PERCENT = {
  partsBasis: 'weight',
  batchMode: 'mass',
  strengthPercent: 20,
} as const;

/** `rows` and then unrestricted filler up to 100 parts, so one part is 0.2% of the perfume. */
export function buildPerfume(rows: Partial<FormulaItem>[], fields: Partial<Formula> = {}) {
  const fillerParts = rows.reduce((remaining, row) => remaining - (row.parts ?? 1), 100);
  return buildFormula('perfume', [...rows, { materialId: 'filler', parts: fillerParts }], {
    ...BY_WEIGHT_AT_20_PERCENT,
    ...fields,
  });
}

const amountArbitrary = fc.record({
  parts: fc.integer({ min: 1, max: 5000 }).map((hundredths) => hundredths / 100),
  dilutionPercent: fc.constantFrom(100, 100, 50, 10, 1),
  locked: fc.constantFrom(true, ...Array<boolean>(11).fill(false)),
});

function createRowArbitrary(sourceArbitrary: fc.Arbitrary<object>) {
  return fc.tuple(sourceArbitrary, amountArbitrary).map(([source, amount]) => ({
    ...source,
    ...amount,
  }));
}

const materialRowArbitrary = createRowArbitrary(
  fc.record({
    materialId: fc.constantFrom(
      ...[...BUILT_IN_MATERIALS, ...SAFETY_MATERIALS].map(({ id }) => id),
    ),
    tier: fc.constantFrom(...TIERS),
  }),
);
const rowArbitrary = fc.oneof(
  { arbitrary: materialRowArbitrary, weight: 12 },
  createRowArbitrary(fc.constant({ solvent: 'DPG' })),
);

/** Formulas in either basis and batch mode, with locks, dilutions, solvents and an accord as row 0. */
export const safetyCaseArbitrary = fc
  .record({
    accordRows: fc.array(rowArbitrary, { minLength: 2, maxLength: 5 }),
    accordBasis: fc.constantFrom(...PARTS_BASES),
    accordRow: createRowArbitrary(fc.constant({ accordFormulaId: 'accord' })),
    rows: fc.array(rowArbitrary, { minLength: 8, maxLength: 20 }),
    partsBasis: fc.constantFrom(...PARTS_BASES),
    targetTotal: fc.constantFrom(100 as const, 1000 as const),
    batchMode: fc.constantFrom('bottle' as const, 'mass' as const),
    grade: fc.constantFrom(...GRADES),
    carrier: fc.constantFrom(...CARRIERS),
  })
  .map(({ accordRows, accordBasis, accordRow, rows, ...fields }) => ({
    formula: buildFormula('formula', [accordRow, ...rows], fields),
    records: {
      materials: SAFETY_MATERIALS,
      formulas: [buildFormula('accord', accordRows, { partsBasis: accordBasis })],
    },
  }));
