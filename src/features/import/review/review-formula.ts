import { roundParts, sumBy } from '@/shared/formulation/arithmetic';
import { NOTES_MAX_LENGTH } from '@/shared/formulation/records/field-schemas';
import { FORMULA_NAME_MAX_LENGTH } from '@/shared/formulation/records/formula';
import type { DraftFormula, DraftRow } from '../reading/draft';
import { reachesTotal } from '../reading/settle-amounts';
import { CONVERTIBLE_UNITS, convertRowToGrams } from './convert-row-to-grams';
import { resolveMatch, type ReviewContext } from './resolve-match';
import type { ImportedRow, Problem, ReviewFormula, ReviewRow } from './review';

/** A label that the trial number already says, such as "v2". */
export const NUMBERED_VERSION_PATTERN =
  /^(?:v|ver|version|trial|mod|essai|test|t|#)?\.? ?([1-9]\d{0,5})$/i;

function reviewRow(draftRow: DraftRow, context: ReviewContext): ReviewRow {
  const { isChecked, ...edit } = context.decisions.rowEdits.get(draftRow.key) ?? {};
  const row = { ...draftRow, ...edit };
  const match = resolveMatch(context, row.name, row.casNumber);
  const isTitleUnclear = row.mayBeTitle && !match.material && !row.solvent;
  const fault = row.fault ?? (isTitleUnclear ? 'could be the title or a row' : undefined);
  const tier = row.tier ?? match.material?.defaultTier ?? 'Heart';
  return { ...row, match, tier, fault: isChecked || edit.disposal ? undefined : fault };
}

function isImported(row: ReviewRow): row is ImportedRow {
  return row.parts !== undefined && row.disposal === undefined;
}

/** Cuts `text` to `maxLength` without splitting a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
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
    name: shortenText(fullName, FORMULA_NAME_MAX_LENGTH),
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
  if (statedTotal !== undefined && !reachesTotal(formula.totalParts, statedTotal)) {
    problems.push({ kind: 'totalMismatch', key: `total ${formula.key}`, formula, statedTotal });
  }
  if (formula.notes.length > NOTES_MAX_LENGTH) {
    problems.push({ kind: 'longNotes', key: `notes ${formula.key}`, formula });
  }
  return problems;
}
