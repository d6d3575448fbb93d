import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import type { Formula } from '@/shared/formulation/records/formula';
import type { FormulaItem } from '@/shared/formulation/records/formula-item';
import { buildBatchRecord } from './build-batch-record';
import {
  buildEvaluation,
  buildFormula,
  buildInventoryEntry,
  buildMaterial,
} from './record-builders';
import type { WorkspaceRecords } from './workspace-records';

const MATERIALS = [
  buildMaterial('stemone', {
    name: 'Stemone',
    family: 'Herbal & Green',
    defaultTier: 'Top',
    volatilityIndex: 55,
    impactWeight: 5,
    casNumber: '22457-23-4',
    isSingleChemical: true,
    odorDescriptors: ['fig leaf', 'green', 'earthy'],
  }),
  buildMaterial('litsea', {
    name: 'Litsea Cubeba Oil',
    family: 'Citrus',
    defaultTier: 'Top',
    volatilityIndex: 70,
    odorDescriptors: ['lemon', 'sherbet'],
    constituents: [{ name: 'Citral', casNumber: '5392-40-5', massPercent: 69 }],
  }),
  buildMaterial('house-fig-base', {
    name: 'House fig base',
    isEstimated: true,
    specificGravity: 0.96,
    dropMassMg: 21,
  }),
];

/** Each row is a material id, its parts and any further fields. */
function createRows(...rows: [string, number, Partial<FormulaItem>?][]): Partial<FormulaItem>[] {
  return rows.map(([materialId, parts, fields]) => {
    const tier = MATERIALS.find(({ id }) => id === materialId)?.defaultTier;
    return { materialId, parts, ...(tier && { tier }), ...fields };
  });
}

const FIG = { name: 'Fig & Cedar', rootId: 'fig-1', partsBasis: 'weight' } as const;

const FORMULAS: Formula[] = [
  buildFormula(
    'fig-3',
    createRows(
      ['bergamot-fcf', 14, { locked: true }],
      ['pink-pepper', 3, { dilutionPercent: 10 }],
      ['stemone', 5],
      ['clove-bud', 7],
      ['hedione', 10],
      ['house-fig-base', 5],
      ['iso-e-super', 34],
      ['cedarwood-virginia', 8],
      ['ambroxan', 4],
    ),
    {
      ...FIG,
      trialNumber: 3,
      parentId: 'fig-2',
      notes: 'Drier than trial 2. Try less clove next.',
    },
  ),
  buildFormula(
    'fig-2',
    createRows(
      ['bergamot-fcf', 26],
      ['pink-pepper', 3, { dilutionPercent: 10 }],
      ['stemone', 5],
      ['clove-bud', 7],
      ['hedione', 25],
      ['iso-e-super', 16],
      ['cedarwood-virginia', 8],
    ),
    { ...FIG, trialNumber: 2, parentId: 'fig-1' },
  ),
  buildFormula(
    'fig-1',
    createRows(
      ['bergamot-fcf', 25],
      ['stemone', 5],
      ['hedione', 35],
      ['iso-e-super', 25],
      ['cedarwood-virginia', 10],
    ),
    FIG,
  ),
  buildFormula(
    'cologne',
    createRows(
      ['bergamot-fcf', 28],
      ['lemon', 7],
      ['petitgrain', 14],
      ['lavender', 6],
      ['cis-3-hexenol', 0.2],
      ['hedione', 30],
      ['galaxolide', 14.8],
    ),
    { name: 'Cologne Verte', grade: 'Cologne', bottleMl: 100 },
  ),
  buildFormula(
    'ambre',
    [
      ...createRows(
        ['litsea', 45],
        ['cardamom', 30],
        ['cinnamon-bark', 8],
        ['labdanum-absolute', 120, { dilutionPercent: 50, diluent: 'DPG' }],
        ['benzoin-siam', 130],
        ['vanillin', 70],
        ['patchouli', 90],
        ['iso-e-super', 307],
      ),
      { accordFormulaId: 'rose-accord', parts: 150 },
      { solvent: 'DPG', parts: 50 },
    ],
    { name: 'Ambre Noir', grade: 'Parfum', partsBasis: 'weight', targetTotal: 1000 },
  ),
  buildFormula(
    'rose-accord',
    createRows(
      ['linalool', 10],
      ['phenethyl-alcohol', 58],
      ['geranium', 20],
      ['rose-absolute', 8],
      ['patchouli', 4],
    ),
    { name: 'Rose accord', grade: 'Pure', partsBasis: 'weight', isAccord: true },
  ),
  buildFormula(
    'iris',
    [
      ...createRows(
        ['grapefruit', 12],
        ['dihydromyrcenol', 10],
        ['alpha-isomethyl-ionone', 11],
        ['hedione', 22],
        ['vetiver', 8],
        ['ethylene-brassylate', 12],
        ['iso-e-super', 17],
      ),
      { accordFormulaId: 'rose-accord', parts: 8 },
    ],
    { name: 'Salt Iris', grade: 'EDT', partsBasis: 'weight' },
  ),
  buildFormula('blank', [], { name: 'Winter idea' }),
];

/** `fig-3-batch` is finished, with its clove over-poured; `iris-batch` is in progress. */
function createBatchRecords(now: Date): BatchRecord[] {
  const catalog = { materials: MATERIALS, formulas: FORMULAS };
  return FORMULAS.flatMap((formula) => {
    if (formula.id === 'iris') return buildBatchRecord(formula, { ...catalog, pouredLineCount: 3 });
    if (formula.id !== 'fig-3') return [];
    const record = buildBatchRecord(formula, {
      ...catalog,
      finishedAt: subDays(now, 3).toISOString(),
      deductions: [{ materialId: 'bergamot-fcf', grams: 1.326 }],
    });
    record.steps.push(
      { type: 'pour', lineIndex: 3, pouredGrams: 0.71 },
      { type: 'keep', lineIndex: 3 },
    );
    return record;
  });
}

export function createSampleWorkspace(now: Date): WorkspaceRecords {
  const formatDaysAgo = (dayCount: number): string =>
    lightFormat(subDays(now, dayCount), 'yyyy-MM-dd');
  return {
    materials: MATERIALS,
    formulas: FORMULAS.map((formula, index) => ({
      ...formula,
      updatedAt: subHours(now, index + 1).toISOString(),
    })),
    macerations: [
      { formulaId: 'fig-3', startDate: formatDaysAgo(3), targetDays: 21 },
      { formulaId: 'cologne', startDate: formatDaysAgo(30), targetDays: 14 },
    ],
    evaluations: [
      buildEvaluation('fig-3', {
        notes0m: 'Bright green fig leaf, pepper a little sharp.',
        notes30m: 'Milky, softer. The clove pokes out.',
        radar: { freshness: 8, sweetness: 3, warmth: 6, intensity: 7, longevity: 6 },
      }),
      buildEvaluation('fig-2', {
        notes0m: 'Airy, almost a cologne.',
        notes4h: 'Clean cedar, little fig left.',
        radar: { freshness: 9, sweetness: 5, warmth: 3, intensity: 5, longevity: 4 },
      }),
    ],
    batchRecords: createBatchRecords(now),
    inventory: [
      buildInventoryEntry('bergamot-fcf', {
        price: { amount: 19, grams: 50 },
        stockGrams: 42.6,
        storageLocation: 'Fridge',
      }),
      buildInventoryEntry('hedione', { price: { amount: 12, grams: 100 }, stockGrams: 88 }),
      buildInventoryEntry('iso-e-super', { price: { amount: 14, grams: 100 }, stockGrams: 2.1 }),
      buildInventoryEntry('ambroxan', {
        price: { amount: 16, grams: 10 },
        stockGrams: 6.5,
        usualDilutionPercent: 10,
      }),
    ],
  };
}
