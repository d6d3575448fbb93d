import { formatTrialLabel } from '@/shared/format/format-formula-names';
import { joinNames } from '@/shared/format/join-names';
import { calculateBatch, type Batch } from '@/shared/formulation/batch';
import type { Composition } from '@/shared/formulation/composition';
import { getEstimatedMaterials } from '@/shared/formulation/estimated-materials';
import type { Formula } from '@/shared/formulation/records/formula';
import type { Settings } from '@/shared/formulation/records/settings';
import type { SafetyAssessment } from '@/shared/formulation/safety/assess-safety';
import { calculateTierRatios } from '@/shared/formulation/tier-ratios';
import { GRADE_PROPERTIES, SOLVENT_PROPERTIES, TIERS } from '@/shared/formulation/vocabulary';
import { TIER_COLOR_NAMES } from '@/shared/theme/colors';
import { createBatchTable } from './create-batch-table';
import { createSafetyBlocks, createSafetyWarning } from './create-safety-blocks';
import type { FormulaSheet, SheetBlock, SheetFormatter } from './sheet-model';

interface SheetOptions {
  /** An exceeded limit is printed even without the summary. */
  assessment: SafetyAssessment;
  includesSafetySummary: boolean;
  unitsFirst: Settings['unitsFirst'];
  date: Date;
  format: SheetFormatter;
}

export function createFormulaSheet(composition: Composition, options: SheetOptions): FormulaSheet {
  const { assessment, includesSafetySummary, unitsFirst, date, format } = options;
  const { formula } = composition;
  const batch = calculateBatch(composition);
  const tierRatios = calculateTierRatios(composition);
  return {
    title: formula.name,
    subtitle: `${formatTrialLabel(formula)} · ${format.formatDate(date)}`,
    facts: listFacts(composition, batch, format),
    tiers: TIERS.map((tier) => ({
      label: `${tier} ${format.formatFixed(tierRatios[tier], 1)}%`,
      percent: tierRatios[tier],
      color: TIER_COLOR_NAMES[tier],
    })),
    warning: createSafetyWarning(assessment, format),
    blocks: [
      createBatchTable(composition, batch, unitsFirst, format),
      { kind: 'footnote', text: describeFigures(batch, format) },
      ...createEstimateBlocks(composition),
      ...createAccordBlocks(composition, format),
      ...createNotesBlocks(formula),
      ...(includesSafetySummary ? createSafetyBlocks(assessment, format) : []),
    ],
  };
}

function listFacts(
  { formula, rows }: Composition,
  batch: Batch,
  format: SheetFormatter,
): FormulaSheet['facts'] {
  const grade = GRADE_PROPERTIES[formula.grade];
  const bottleFacts = [
    { label: 'Grade', value: grade.name, detail: `${grade.volumePercent}% by volume` },
    {
      label: 'Bottle',
      value: `${formula.bottleMl} mL`,
      detail: `${format.formatGrams(batch.concentrateGrams)} g concentrate`,
    },
  ];
  const massFacts = [
    {
      label: 'Strength',
      value: `${format.formatNumber(formula.strengthPercent)}%`,
      detail: 'by weight',
    },
    {
      label: 'Batch',
      value: `${format.formatNumber(formula.batchGrams)} g`,
      detail: `${format.formatGrams(batch.concentrateGrams)} g concentrate`,
    },
  ];
  const carrier =
    batch.carrierGrams > 0
      ? {
          value: SOLVENT_PROPERTIES[formula.carrier].name,
          detail: `${format.formatCarrierGrams(batch.carrierGrams)} g`,
        }
      : { value: 'None', detail: 'Undiluted' };
  return [
    ...(formula.batchMode === 'bottle' ? bottleFacts : massFacts),
    { label: 'Carrier', ...carrier },
    {
      label: 'Basis',
      value: `Parts by ${formula.partsBasis}`,
      detail: format.formatCount(rows.length, 'row'),
    },
  ];
}

function describeFigures(batch: Batch, format: SheetFormatter): string {
  const concentrate = format.formatNumber(batch.concentratePercent, 1);
  const aromatics = format.formatNumber(batch.aromaticsPercent, 1);
  return `By weight, this batch is ${concentrate}% concentrate and ${aromatics}% neat aromatics. Grams are of the stock as poured, at its dilution. Drops are estimates.`;
}

function createEstimateBlocks(composition: Composition): SheetBlock[] {
  const names = getEstimatedMaterials(composition).map(({ name }) => name);
  if (names.length === 0) return [];
  return [
    { kind: 'footnote', text: `Density and drop mass are estimated for ${joinNames(names)}.` },
  ];
}

/** Lists what each accord holds today, so that the filed sheet outlives later edits to the accord. */
function createAccordBlocks({ rows }: Composition, format: SheetFormatter): SheetBlock[] {
  const accords = rows.flatMap(({ accord }) => accord ?? []);
  const uniqueAccords = new Map(accords.map((accord) => [accord.formula.id, accord]));
  if (uniqueAccords.size === 0) return [];
  const blocks = [...uniqueAccords.values()].flatMap(({ formula, neatMaterials }): SheetBlock[] => [
    { kind: 'subheading', text: `${formula.name}, trial ${formula.trialNumber}` },
    {
      kind: 'paragraph',
      text: neatMaterials
        .map((neat) => `${neat.material.name} ${format.formatAmount(neat.massFraction * 100)}%`)
        .join(' · '),
    },
  ]);
  return [{ kind: 'heading', text: 'Inside the accords, neat by weight' }, ...blocks];
}

function createNotesBlocks({ notes }: Formula): SheetBlock[] {
  if (notes.trim() === '') return [];
  return [
    { kind: 'heading', text: 'Notes' },
    { kind: 'paragraph', text: notes.trim() },
  ];
}
