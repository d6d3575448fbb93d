import { MATERIAL_NAME_MAX_LENGTH } from '@/shared/formulation/records/material';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import type { DraftFormula, DraftRow } from './draft';
import { hasLetters } from './extract-dilution';
import type { DecimalSeparator } from './parse-number';
import type { RawFormula, RawRow } from './raw-import';
import { reachesTotal, settleAmounts, sumAmounts, type Amount } from './settle-amounts';
import { settleDilution } from './settle-dilution';
import { settlePercents, type PercentMeaning } from './settle-percents';
import { findSolvent } from './solvents';
import { UNITS } from './units';

const MIN_STORED_PARTS = 0.000001;
const DILUTED_PATTERN = /\b(?:dil|diluted|dilution)\b/i;

/** Returns why the line is no row at all. */
function findUnreadReason(row: RawRow, amount: Amount | undefined): string | undefined {
  if (!row.amount) return 'has no amount';
  if (!amount) return row.fault ?? 'has an amount that is not a number of 0 or more';
  if (row.name === '' || (!row.isMaterial && !hasLetters(row.name))) return 'has no material name';
  if (row.name.length > MATERIAL_NAME_MAX_LENGTH) return 'has a name of more than 120 characters';
  if (!(amount.value <= SIZE_LIMITS.partsPerRow)) return 'has more than 1,000,000 parts';
  if (amount.value > 0 && amount.value < MIN_STORED_PARTS) return 'has less than 0.000001 parts';
  return undefined;
}

function settleRow(row: RawRow, amount: Amount | undefined, meaning: PercentMeaning): DraftRow {
  const { key, sourceText, name, tier, casNumber, mayBeTitle } = row;
  const unreadReason = findUnreadReason(row, amount);
  const common = {
    key,
    sourceText,
    name,
    mayBeTitle,
    parts: unreadReason ? undefined : amount?.value,
    unit: amount?.unit,
  };
  const solvent = row.isMaterial ? undefined : findSolvent(name);
  if (solvent) {
    // The percentage of "Alcohol 96%" is its grade.
    return {
      ...common,
      ...settleDilution(undefined, undefined),
      solvent,
      fault: unreadReason ?? row.fault,
    };
  }

  const percentText = meaning === 'share' ? undefined : row.percentText;
  const dilution = settleDilution(row.dilutionText ?? percentText, row.diluentText);
  const hasUnreadPercent =
    (row.dilutionText !== undefined &&
      percentText !== undefined &&
      percentText !== row.dilutionText) ||
    (!row.isMaterial && name.includes('%'));
  const isDilutionMissing =
    !row.isMaterial &&
    dilution.dilutionPercent === 100 &&
    DILUTED_PATTERN.test(`${name} ${row.note}`);
  const faults = [
    unreadReason,
    row.fault,
    dilution.fault,
    meaning === 'unclear' ? 'has a percentage that could be its share or its dilution' : undefined,
    hasUnreadPercent ? 'has a percentage that could not be read' : undefined,
    isDilutionMissing ? 'is diluted, but does not say how much' : undefined,
  ];
  return { ...common, ...dilution, tier, casNumber, fault: faults.find(Boolean) };
}

export function settleFormula(
  formula: RawFormula,
  key: string,
  separator: DecimalSeparator,
): DraftFormula {
  const { amounts, statedTotal } = settleAmounts(formula, separator);
  const [firstRow, ...otherRows] = formula.rows;
  const reachesTotalWithoutFirstRow =
    statedTotal !== undefined && reachesTotal(sumAmounts(amounts.slice(1)), statedTotal);
  if (firstRow?.mayBeTitle && reachesTotalWithoutFirstRow) {
    return settleFormula(
      { ...formula, name: firstRow.sourceText, rows: otherRows },
      key,
      separator,
    );
  }
  const meanings = settlePercents(formula.rows, amounts, statedTotal);
  const rows = formula.rows.map((row, index) =>
    settleRow(row, amounts[index], meanings[index] ?? 'dilution'),
  );
  const baseUnits = rows.flatMap(({ unit }) => (unit ? UNITS[unit].base : []));
  const isByVolume =
    baseUnits.length > 0
      ? baseUnits.every((unit) => unit === 'mL' || unit === 'drops')
      : formula.notes.some((note) => /parts by volume/i.test(note));
  const rowNotes = formula.rows.flatMap(({ name, note }) => (note ? `${name}: ${note}` : []));
  return {
    key,
    name: formula.name,
    version: formula.version,
    partsBasis: formula.partsBasis ?? (isByVolume ? 'volume' : 'weight'),
    statedTotal,
    notes: [...formula.notes, ...rowNotes].filter(Boolean),
    rows,
  };
}
