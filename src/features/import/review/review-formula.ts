import { roundParts, sumBy } from '@/shared/formulation/arithmetic';
import { NOTES_MAX_LENGTH } from '@/shared/formulation/records/field-schemas';
import { FORMULA_NAME_MAX_LENGTH } from '@/shared/formulation/records/formula';
import type { DraftFormula, DraftRow } from '../reading/draft';
import { matchesTotal } from '../reading/resolve/resolve-amounts';
import { CONVERTIBLE_UNITS, convertRowToGrams } from './convert-row-to-grams';
import { resolveMatch, type ReviewContext } from './resolve-match';
import type { ImportedRow, Problem, ReviewFormula, ReviewMatch, ReviewRow } from './review';

/** A label that the trial number already says, such as "v2". */
export const NUMBERED_VERSION_PATTERN =
  /^(?:v|ver|version|trial|mod|essai|test|t|#)?\.? ?([1-9]\d{0,5})$/i;

/** A bracketed number of at most two digits ends the name: "Calone (10)". */
const BRACKETED_NUMBER_PATTERN = / ?[([]\d{1,2}(?:[.,]\d+)?[)\]]$/;
/** A number starts the name, or a usual dilution ends it. The 50 of "Galaxolide 50" is a trade name's. */
const EDGE_NUMBER_PATTERN = /^[\d.,]+ | (?:0[.,]\d+|1|2|5|10|20|25)$/;

/** Judges the name as written: a match that the user chooses does not say what its number means. */
function hasAmbiguousNumber(row: DraftRow, { matchMaterial }: ReviewContext): boolean {
  const { name, casNumber, solvent, dilutionPercent } = row;
  if (solvent || dilutionPercent < 100) return false;
  const hasNumber =
    BRACKETED_NUMBER_PATTERN.test(name) ||
    (EDGE_NUMBER_PATTERN.test(name) &&
      matchMaterial(name.replace(EDGE_NUMBER_PATTERN, '')).material !== undefined);
  return hasNumber && !matchMaterial(name, casNumber).material;
}

function findRowFault(
  row: DraftRow,
  match: ReviewMatch,
  context: ReviewContext,
): string | undefined {
  if (row.fault) return row.fault;
  if (row.mayBeTitle && !match.material && !row.solvent) return 'could be the title or a row';
  return hasAmbiguousNumber(row, context) ? 'has a number that could be its dilution' : undefined;
}

function reviewRow(draftRow: DraftRow, context: ReviewContext): ReviewRow {
  const edit = context.decisions.rowEdits.get(draftRow.key);
  const row = edit ? { ...draftRow, ...edit } : draftRow;
  const match = resolveMatch(context, row.name, row.casNumber);
  const fault = findRowFault(row, match, context);
  // Listing the fields is several times faster than spreading `row`, over thousands of rows.
  return {
    key: row.key,
    sourceText: row.sourceText,
    name: row.name,
    parts: row.parts,
    unit: row.unit,
    dilutionPercent: row.dilutionPercent,
    diluent: row.diluent,
    solvent: row.solvent,
    casNumber: row.casNumber,
    mayBeTitle: row.mayBeTitle,
    match,
    tier: row.tier ?? match.material?.defaultTier ?? 'Heart',
    disposal: edit?.disposal,
    fault: edit?.isChecked || edit?.disposal ? undefined : fault,
  };
}

function isImported(row: ReviewRow): row is ImportedRow {
  return row.parts !== undefined && row.disposal === undefined;
}

/** Cuts `text` to `maxLength` without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

export function reviewFormula(draft: DraftFormula, context: ReviewContext): ReviewFormula {
  const edit = context.decisions.formulaEdits.get(draft.key) ?? {};
  const writtenRows = draft.rows.map((row) => reviewRow(row, context));
  const rows = edit.convertsToGrams ? writtenRows.map(convertRowToGrams) : writtenRows;
  const importedRows = rows.filter(isImported);
  const totalParts = roundParts(sumBy(importedRows, (row) => row.parts));

  const carrierRows = importedRows.filter(
    ({ solvent }) => solvent === 'Alcohol96' || solvent === 'Jojoba',
  );
  const carrierParts = roundParts(sumBy(carrierRows, (row) => row.parts));
  const hasAlcohol = carrierRows.some(({ solvent }) => solvent === 'Alcohol96');
  const carrier = hasAlcohol ? 'Alcohol96' : 'Jojoba';

  const titleRow = rows.find(({ disposal }) => disposal === 'title');
  const fullName = edit.name ?? titleRow?.sourceText ?? (draft.name || context.defaultName);
  const { version = '' } = draft;
  const notes = [
    fullName.length > FORMULA_NAME_MAX_LENGTH ? fullName : '',
    version === '' || NUMBERED_VERSION_PATTERN.test(version) ? '' : `Version: ${version}`,
    ...draft.notes,
    ...rows.filter(({ disposal }) => disposal === 'note').map((row) => row.sourceText),
  ];
  return {
    key: draft.key,
    name: truncateText(fullName, FORMULA_NAME_MAX_LENGTH),
    version: draft.version,
    partsBasis: edit.partsBasis ?? draft.partsBasis,
    notes: notes.filter(Boolean).join('\n'),
    rows,
    importedRows,
    totalParts,
    carrier: carrierRows.length > 0 ? carrier : undefined,
    isFinishedPerfume:
      carrierRows.length > 0 && (edit.isFinishedPerfume ?? carrierParts >= totalParts / 2),
  };
}

export function listFormulaProblems(formula: ReviewFormula, draft: DraftFormula): Problem[] {
  const problems = formula.rows
    .filter(({ fault }) => fault)
    .map((entry): Problem => ({ kind: 'entryFault', key: `row ${entry.key}`, entry, formula }));
  if (formula.importedRows.length === 0) return problems;

  const units = [...new Set(formula.importedRows.flatMap(({ unit }) => unit ?? []))];
  if (units.length > 1) {
    const isConvertible = units.every((unit) => CONVERTIBLE_UNITS.includes(unit));
    problems.push({
      kind: 'mixedUnits',
      key: `units ${formula.key}`,
      formula,
      units,
      isConvertible,
    });
  }
  const { statedTotal } = draft;
  if (statedTotal !== undefined && !matchesTotal(formula.totalParts, statedTotal)) {
    problems.push({ kind: 'totalMismatch', key: `total ${formula.key}`, formula, statedTotal });
  }
  if (formula.notes.length > NOTES_MAX_LENGTH) {
    problems.push({ kind: 'longNotes', key: `notes ${formula.key}`, formula });
  }
  return problems;
}
