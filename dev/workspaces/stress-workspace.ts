import { buildBatchRecord } from './build-batch-record';
import { generateWorkspace } from './generate-workspace';
import { buildFormula, buildMaterial } from './record-builders';
import type { WorkspaceRecords } from './workspace-records';

const TRIAL_COUNT = 30;

const FAMILY_WITH_EMPTY_TRIAL = [
  buildFormula('empty-first', [], { name: 'Neroli sketch' }),
  buildFormula(
    'empty-first-clone',
    [
      { materialId: 'petitgrain', parts: 40 },
      { materialId: 'hedione', parts: 60 },
    ],
    {
      name: 'Neroli sketch',
      rootId: 'empty-first',
      parentId: 'empty-first',
      trialNumber: 2,
      carrier: 'Jojoba',
    },
  ),
];

const BATCH_OF_EMPTIED_TRIAL = buildBatchRecord(
  buildFormula('empty-first', [{ materialId: 'petitgrain' }], { name: 'Neroli sketch' }),
  { finishedAt: '2027-01-06T09:00:00.000Z' },
);

/** Layout extremes: `long-<n>` are 30 trials with a 60-character name, 150 rows and long materials. */
export function createStressWorkspace(): WorkspaceRecords {
  const { materials, formulas } = generateWorkspace({ formulaCount: 1, materialCount: 200 }, 1);
  const longMaterial = buildMaterial('long-material', {
    name: '4-(4-Hydroxy-4-methylpentyl)cyclohex-3-ene-1-carbaldehyde, redistilled',
    defaultTier: 'Top',
    ceilingPercent: 0.5,
  });
  const generatedRows = (formulas[0]?.items ?? []).slice(1).map(({ id, formulaId, ...row }) => row);
  const trials = Array.from({ length: TRIAL_COUNT }, (_, index) =>
    buildFormula(
      `long-${index + 1}`,
      [
        { materialId: longMaterial.id, tier: 'Top', parts: 1234.5 + index, dilutionPercent: 12.5 },
        ...generatedRows,
      ],
      {
        name: 'Un après-midi de septembre sous les figuiers de Porquerolles',
        rootId: 'long-1',
        parentId: index === 0 ? null : `long-${index}`,
        trialNumber: index + 1,
        partsBasis: 'weight',
        targetTotal: 1000,
      },
    ),
  );
  return {
    materials: [...materials, longMaterial],
    formulas: [...trials, ...FAMILY_WITH_EMPTY_TRIAL],
    batchRecords: [BATCH_OF_EMPTIED_TRIAL],
  };
}
