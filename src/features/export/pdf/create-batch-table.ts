import { describeDilution } from '@/shared/format/describe-batch';
import { sumBy } from '@/shared/formulation/arithmetic';
import { canMeasureInDrops, type Batch, type BatchLine } from '@/shared/formulation/batch';
import type { Composition } from '@/shared/formulation/composition';
import type { Formula } from '@/shared/formulation/records/formula';
import type { FormulaItem } from '@/shared/formulation/records/formula-item';
import type { Settings } from '@/shared/formulation/records/settings';
import { SOLVENT_PROPERTIES, TIERS } from '@/shared/formulation/vocabulary';
import { findWeighableStock, isTooSmallToWeigh } from '@/shared/formulation/weaker-stock';
import { TIER_COLOR_NAMES, type ColorName } from '@/shared/theme/colors';
import type { SheetFormatter, SheetRow, SheetTable } from './sheet-model';

type Unit = Settings['unitsFirst'];
type FigureKey = 'dilution' | 'parts' | 'share' | Unit;
type Figures = Partial<Record<FigureKey, string>>;

const UNIT_TITLES = { grams: 'Grams', drops: 'Drops' };

const GROUPS: { label: string; color: ColorName; includesItem(item: FormulaItem): boolean }[] = [
  ...TIERS.map((tier) => ({
    label: tier,
    color: TIER_COLOR_NAMES[tier],
    includesItem: (item: FormulaItem) => 'tier' in item && item.tier === tier,
  })),
  { label: 'Accords', color: 'accent', includesItem: (item) => 'accordFormulaId' in item },
  { label: 'Solvents', color: 'textMuted', includesItem: (item) => 'solvent' in item },
];

/** The table to weigh from: every row under its tier, then the totals and the carrier. */
export function createBatchTable(
  { formula, totalParts }: Composition,
  batch: Batch,
  unitsFirst: Unit,
  format: SheetFormatter,
): SheetTable {
  const units: Unit[] = unitsFirst === 'grams' ? ['grams', 'drops'] : ['drops', 'grams'];
  const listCells = (figures: Figures, emphasizedKeys: FigureKey[] = []): SheetRow['cells'] =>
    (['dilution', 'parts', 'share', ...units] as const).map((key) => ({
      text: figures[key] ?? '',
      isEmphasized: emphasizedKeys.includes(key),
    }));

  const createItemRow = (line: BatchLine): SheetRow => ({
    kind: 'item',
    label: line.row.name,
    marker: 'tickBox',
    cells: listCells(formatFigures(line, format), listEmphasizedKeys(line, unitsFirst)),
    note: isTooSmallToWeigh(line.grams)
      ? describeTooSmall(line, batch, formula, format)
      : undefined,
    tone: 'warning',
  });
  const groupedRows = GROUPS.flatMap(({ label, color, includesItem }): SheetRow[] => {
    const lines = batch.lines.filter(({ row }) => includesItem(row.item));
    if (lines.length === 0) return [];
    return [{ kind: 'group', label, marker: color, cells: [] }, ...lines.map(createItemRow)];
  });

  const concentrateRow: SheetRow = {
    kind: 'total',
    label: 'Concentrate',
    cells: listCells({
      parts: format.formatAmount(totalParts),
      share: `${format.formatAmount(sumBy(batch.lines, ({ row }) => row.share))}%`,
      grams: format.formatGrams(batch.concentrateGrams),
    }),
  };
  const carrierRows: SheetRow[] = [
    {
      kind: 'item',
      label: `${SOLVENT_PROPERTIES[formula.carrier].name} (carrier)`,
      marker: 'tickBox',
      cells: listCells({ grams: format.formatCarrierGrams(batch.carrierGrams) }, ['grams']),
    },
    {
      kind: 'total',
      label: 'Finished batch',
      cells: listCells({ grams: format.formatCarrierGrams(batch.totalGrams) }),
    },
  ];

  return {
    kind: 'table',
    labelTitle: 'Material',
    columns: [
      { title: 'Dilution', width: 96 },
      { title: 'Parts', width: 54, isRightAligned: true },
      { title: 'Share', width: 56, isRightAligned: true },
      ...units.map((unit) => ({ title: UNIT_TITLES[unit], width: 54, isRightAligned: true })),
    ],
    rows: [...groupedRows, concentrateRow, ...(batch.carrierGrams > 0 ? carrierRows : [])],
  };
}

function formatFigures({ row, grams, drops }: BatchLine, format: SheetFormatter): Figures {
  const undilutedLabel = 'solvent' in row.item ? '' : 'Neat';
  return {
    dilution: describeDilution(row.item, format) ?? undilutedLabel,
    parts: format.formatAmount(row.item.parts),
    share: `${format.formatAmount(row.share)}%`,
    grams: format.formatGrams(grams),
    drops: canMeasureInDrops(row) ? format.formatDrops(drops) : row.material?.physicalState,
  };
}

/** The amount to measure stands out, and so does a dilution, lest the neat material be poured. */
function listEmphasizedKeys({ row }: BatchLine, unitsFirst: Unit): FigureKey[] {
  const unit = canMeasureInDrops(row) ? unitsFirst : 'grams';
  return row.item.dilutionPercent < 100 ? [unit, 'dilution'] : [unit];
}

/** A weaker stock needs other grams, so the note never suggests pouring it at the printed figure. */
function describeTooSmall(
  line: BatchLine,
  batch: Batch,
  formula: Formula,
  format: SheetFormatter,
): string {
  const stock = findWeighableStock(line, batch, formula);
  if (!stock) return 'Too small to weigh. Make a larger batch.';
  return `Too small to weigh. In the app, switch this row to ${describeDilution(stock, format)} and export again.`;
}
