import { NEAT_DILUTION } from '@/shared/formulation/records/formula-item';
import { MATERIAL_NAME_MAX_LENGTH } from '@/shared/formulation/records/material';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import type { DraftFormula, DraftRow } from '../draft';
import { hasLetters } from '../extract-dilution';
import type { DecimalSeparator } from '../parse-number';
import type { RawFormula, RawRow } from '../raw-import';
import { matchesTotal, resolveAmounts, sumAmounts, type Amount } from './resolve-amounts';
import { resolveDilution } from './resolve-dilution';
import { classifyPercents, type PercentMeaning } from './classify-percents';
import { findSolvent } from '../solvents';
import { UNITS } from '../units';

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

function resolveRow(row: RawRow, amount: Amount | undefined, meaning: PercentMeaning): DraftRow {
  const { key, sourceText, name, tier, casNumber, mayBeTitle } = row;
  const unreadReason = findUnreadReason(row, amount);
  const solvent = row.isMaterial ? undefined : findSolvent(name);
  const parts = unreadReason ? undefined : amount?.value;
  const unit = amount?.unit;
  if (solvent) {
    // The percentage of "Alcohol 96%" is its grade.
    const fault = unreadReason ?? row.fault;
    return { key, sourceText, name, mayBeTitle, parts, unit, solvent, fault, ...NEAT_DILUTION };
  }

  const percentText = meaning === 'share' ? undefined : row.percentText;
  const {
    dilutionPercent,
    diluent,
    fault: dilutionFault,
  } = resolveDilution(row.dilutionText ?? percentText, row.diluentText);
  const hasUnreadPercent =
    (row.dilutionText !== undefined &&
      percentText !== undefined &&
      percentText !== row.dilutionText) ||
    (!row.isMaterial && name.includes('%'));
  const isDilutionMissing =
    !row.isMaterial && dilutionPercent === 100 && DILUTED_PATTERN.test(`${name} ${row.note}`);
  const faults = [
    unreadReason,
    row.fault,
    dilutionFault,
    meaning === 'amountOrDilution'
      ? 'has a percentage that could be its amount or its dilution'
      : undefined,
    meaning === 'shareOrDilution'
      ? 'has a percentage that could be its share or its dilution'
      : undefined,
    hasUnreadPercent ? 'has a percentage that could not be read' : undefined,
    isDilutionMissing ? 'is diluted, but does not say how much' : undefined,
  ];
  const fault = faults.find(Boolean);
  return {
    key,
    sourceText,
    name,
    mayBeTitle,
    parts,
    unit,
    dilutionPercent,
    diluent,
    tier,
    casNumber,
    fault,
  };
}

export function resolveFormula(
  formula: RawFormula,
  key: string,
  separator: DecimalSeparator,
): DraftFormula {
  const { amounts, statedTotal } = resolveAmounts(formula, separator);
  const [firstRow, ...otherRows] = formula.rows;
  const matchesTotalWithoutFirstRow =
    statedTotal !== undefined && matchesTotal(sumAmounts(amounts.slice(1)), statedTotal);
  if (firstRow?.mayBeTitle && matchesTotalWithoutFirstRow) {
    return resolveFormula(
      { ...formula, name: firstRow.sourceText, rows: otherRows },
      key,
      separator,
    );
  }
  const meanings = classifyPercents(formula.rows, amounts, statedTotal);
  const rows = formula.rows.map((row, index) =>
    resolveRow(row, amounts[index], meanings[index] ?? 'dilution'),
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
