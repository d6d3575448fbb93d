import type { Draft, DraftMaterial } from '../reading/draft';
import { resolveMatch, type ReviewContext } from './resolve-match';
import type { Problem, Review, ReviewEntry, ReviewMaterial } from './review';
import { listFormulaProblems, reviewFormula } from './review-formula';

function reviewMaterials(drafts: DraftMaterial[], context: ReviewContext): ReviewMaterial[] {
  const seenKeys = new Set<string>();
  return drafts.map((draft) => {
    const edit = context.decisions.rowEdits.get(draft.key) ?? {};
    const name = edit.name ?? draft.name;
    const match = resolveMatch(context, name, draft.fields.casNumber);
    const identityKey = match.material?.id ?? match.nameKey;
    const isRepeated = seenKeys.has(identityKey);
    if (!edit.disposal) seenKeys.add(identityKey);
    return {
      ...draft,
      name,
      match,
      tier: match.material?.defaultTier ?? edit.tier ?? draft.fields.defaultTier ?? 'Heart',
      solvent: match.material || name !== draft.name ? undefined : draft.solvent,
      fault: edit.isChecked || edit.disposal ? undefined : draft.fault,
      disposal: edit.disposal,
      isRepeated,
    };
  });
}

/** The rows and listed materials that will use or create a material. */
export function listMaterialEntries({
  formulas,
  materials,
}: Pick<Review, 'formulas' | 'materials'>): ReviewEntry[] {
  const entries = [...materials, ...formulas.flatMap((formula) => formula.importedRows)];
  return entries.filter(({ solvent, disposal }) => !solvent && !disposal);
}

function listSourceProblems({ areColumnsInferred, ambiguousText }: Draft): Problem[] {
  const problems: Problem[] = [];
  if (areColumnsInferred) problems.push({ kind: 'inferredColumns', key: 'columns' });
  if (ambiguousText) problems.push({ kind: 'ambiguousNumber', key: 'number', text: ambiguousText });
  return problems;
}

function listGradeProblems(entries: ReviewEntry[]): Problem[] {
  const assumedEntries = entries.filter(({ match }) => match.isGradeAssumed);
  const entriesByNameKey = new Map(assumedEntries.map((entry) => [entry.match.nameKey, entry]));
  return [...entriesByNameKey].map(([nameKey, entry]) => ({
    kind: 'assumedGrade',
    key: `grade ${nameKey}`,
    entry,
  }));
}

export function buildReview(draft: Draft, context: ReviewContext): Review {
  const reviewedFormulas = draft.formulas.map((draftFormula) => {
    const formula = reviewFormula(draftFormula, context);
    return { formula, problems: listFormulaProblems(formula, draftFormula) };
  });
  const formulas = reviewedFormulas.map(({ formula }) => formula);
  const materials = reviewMaterials(draft.materials, context);
  const entries = listMaterialEntries({ formulas, materials });
  const problems = [
    ...listSourceProblems(draft),
    ...listGradeProblems(entries),
    ...reviewedFormulas.flatMap((reviewed) => reviewed.problems),
    ...materials
      .filter(({ fault }) => fault)
      .map((entry): Problem => ({ kind: 'entryFault', key: `row ${entry.key}`, entry })),
  ];
  const newEntries = entries.filter(({ match }) => !match.material);
  return {
    formulas,
    materials,
    problems: problems.filter(({ key }) => !context.decisions.acceptedProblemKeys.has(key)),
    newMaterialCount: new Set(newEntries.map(({ match }) => match.nameKey)).size,
  };
}

/** "Green cologne.csv" names a formula that has no title of its own. */
export function getDefaultFormulaName(fileName = ''): string {
  return fileName.replace(/\.\w{1,5}$/, '').trim() || 'Imported formula';
}
