import type { Problem, Review, ReviewFormula, ReviewMaterial, ReviewRow } from '../review/review';

type Content =
  | { kind: 'problem'; problem: Problem }
  | { kind: 'formula'; formula: ReviewFormula; isExpanded: boolean }
  | { kind: 'options'; formula: ReviewFormula }
  | { kind: 'entry'; entry: ReviewRow | ReviewMaterial };

/** Consecutive items form a card, from the one that `isFirst` to the one that `isLast`. */
export type ReviewItem = Content & { key: string; isFirst: boolean; isLast: boolean };

function createCard(contents: (Content & { key: string })[]): ReviewItem[] {
  return contents.map((content, index) => ({
    ...content,
    isFirst: index === 0,
    isLast: index === contents.length - 1,
  }));
}

function createEntryCard(entries: (ReviewRow | ReviewMaterial)[]): ReviewItem[] {
  return createCard(entries.map((entry) => ({ kind: 'entry', key: `entry ${entry.key}`, entry })));
}

/** Of several formulas, only the expanded one lists its rows. */
function listFormulaItems(
  formulas: ReviewFormula[],
  expandedKey: string | undefined,
): ReviewItem[] {
  const summaries = formulas.map((formula) => ({
    kind: 'formula' as const,
    key: `formula ${formula.key}`,
    formula,
    isExpanded: formula.key === expandedKey,
  }));
  const expandedIndex = summaries.findIndex(({ isExpanded }) => isExpanded);
  const formula = formulas[expandedIndex];
  if (!formula) return createCard(summaries);
  return [
    ...createCard(summaries.slice(0, expandedIndex + 1)),
    ...createCard([{ kind: 'options', key: 'options', formula }]),
    ...createEntryCard(formula.rows),
    ...createCard(summaries.slice(expandedIndex + 1)),
  ];
}

export function listReviewItems(
  { formulas, materials, problems }: Review,
  { areProblemsListed, expandedKey }: { areProblemsListed: boolean; expandedKey?: string },
): ReviewItem[] {
  const listedProblems = areProblemsListed ? problems : [];
  return [
    ...createCard(
      listedProblems.map((problem) => ({ kind: 'problem', key: problem.key, problem })),
    ),
    ...(formulas.length > 1
      ? listFormulaItems(formulas, expandedKey)
      : createEntryCard(formulas[0]?.rows ?? materials)),
  ];
}
