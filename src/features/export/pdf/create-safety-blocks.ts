import { joinNames } from '@/shared/format/join-names';
import type { Material } from '@/shared/formulation/records/material';
import {
  LABEL_THRESHOLD_PERCENT,
  type SafetyAssessment,
  type SafetyLine,
} from '@/shared/formulation/safety/assess-safety';
import { describeSources, formatLevel } from '@/shared/formulation/safety/describe-levels';
import {
  describeLimit,
  describeStrength,
  describeVerdict,
  formatAllergenLabel,
  SCREENING_NOTICE,
} from '@/shared/formulation/safety/describe-safety';
import type { FormulaSheet, SheetBlock, SheetFormatter, SheetRow } from './sheet-model';

/** A row or a warning cannot continue on the next page, so the lists inside them are bounded. */
const MAX_ENTRY_COUNT = 6;
/** A substance below this fraction of its limit is printed without the materials that bring it. */
const MIN_FRACTION_FOR_SOURCES = 0.1;

export function createSafetyWarning(
  assessment: SafetyAssessment,
  format: SheetFormatter,
): FormulaSheet['warning'] {
  if (assessment.verdict !== 'over') return undefined;
  const names = assessment.lines.filter((line) => line.isExceeded).map((line) => line.name);
  return {
    title: `Safety: ${describeVerdict(assessment, format)}`,
    message: `${joinFirstEntries(names)}. ${describeStrength(assessment, format)}`,
  };
}

export function createSafetyBlocks(
  assessment: SafetyAssessment,
  format: SheetFormatter,
): SheetBlock[] {
  const { lines, notes, uncheckedMaterials } = assessment;
  const blocks: SheetBlock[] = [
    { kind: 'heading', text: 'Safety summary' },
    { kind: 'subheading', text: describeVerdict(assessment, format) },
    { kind: 'paragraph', text: describeStrength(assessment, format) },
  ];
  if (uncheckedMaterials.length > 0) {
    blocks.push({
      kind: 'paragraph',
      text: `Not checked: ${joinMaterialNames(uncheckedMaterials)}.`,
    });
  }
  if (lines.length > 0) {
    blocks.push({
      kind: 'table',
      labelTitle: 'Restricted substance',
      columns: [
        { title: 'In this batch', width: 70, isRightAligned: true },
        { title: 'Limit', width: 120, isRightAligned: true },
        { title: 'Result', width: 54, isRightAligned: true },
      ],
      rows: lines.map((line) => createLimitRow(line, format)),
    });
  }
  for (const { name, conditions } of [...lines, ...notes]) {
    if (conditions) blocks.push({ kind: 'footnote', text: `${name}: ${conditions}` });
  }
  return [
    ...blocks,
    { kind: 'footnote', text: SCREENING_NOTICE },
    ...createLabelBlocks(assessment, format),
  ];
}

function createLimitRow(line: SafetyLine, format: SheetFormatter): SheetRow {
  const sources = describeSources(line.sources, format);
  return {
    kind: 'item',
    label: line.name,
    marker: line.isExceeded ? 'danger' : 'successFill',
    cells: [
      { text: formatLevel(line, format), isEmphasized: true },
      { text: describeLimit(line, format) },
      { text: line.isExceeded ? 'Over' : 'Within' },
    ],
    note: line.limitFraction >= MIN_FRACTION_FOR_SOURCES ? joinFirstEntries(sources) : undefined,
    tone: line.isExceeded ? 'danger' : undefined,
  };
}

function createLabelBlocks(assessment: SafetyAssessment, format: SheetFormatter): SheetBlock[] {
  const threshold = `${format.formatNumber(LABEL_THRESHOLD_PERCENT)}%`;
  const { allergens, materialsToConfirm } = assessment;
  const sentences = [`EU allergens above ${threshold} of this batch, largest first.`];
  if (materialsToConfirm.length > 0) {
    sentences.push(
      `Confirm against your suppliers’ statements: ${joinMaterialNames(materialsToConfirm)}.`,
    );
  }
  return [
    { kind: 'heading', text: 'Allergen label (draft)' },
    {
      kind: 'paragraph',
      text: allergens.length > 0 ? formatAllergenLabel(assessment) : 'None found.',
    },
    { kind: 'footnote', text: sentences.join(' ') },
  ];
}

function joinFirstEntries(entries: string[]): string {
  const text = entries.slice(0, MAX_ENTRY_COUNT).join(' · ');
  const omittedCount = entries.length - MAX_ENTRY_COUNT;
  return omittedCount > 0 ? `${text} and ${omittedCount} more` : text;
}

function joinMaterialNames(materials: Material[]): string {
  return joinNames(materials.map(({ name }) => name));
}
