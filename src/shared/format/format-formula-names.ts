import type { Formula } from '../formulation/records/formula';
import { joinNames } from './join-names';
import type { NumberFormatter } from './number-formatter';

type NamedTrial = Pick<Formula, 'name' | 'trialNumber'>;

const MAX_NAMED_COUNT = 5;

export function formatTrialLabel({ trialNumber }: Pick<Formula, 'trialNumber'>): string {
  return `Trial ${trialNumber}`;
}

/** "Fig · Trial 2" */
export function formatTrialCaption(formula: NamedTrial): string {
  return `${formula.name} · ${formatTrialLabel(formula)}`;
}

/** “Fig”, or “Fig” (trial 2) after a family's first trial or where the name alone is ambiguous. */
export function formatFormulaName({ name, trialNumber }: NamedTrial, isAmbiguous = false): string {
  return trialNumber > 1 || isAmbiguous ? `“${name}” (trial ${trialNumber})` : `“${name}”`;
}

/** "2 formulas", or "2 formulas, 5 trials" when a family has several. */
export function formatFamilyCount(
  familyCount: number,
  trialCount: number,
  { formatCount }: NumberFormatter,
): string {
  const families = formatCount(familyCount, 'formula');
  const trials = formatCount(trialCount, 'trial').replace(' ', '\u00A0');
  return trialCount > familyCount ? `${families}, ${trials}` : families;
}

/** Names the first formulas in a sentence, and counts the rest. */
export function formatFormulaNames(formulas: readonly NamedTrial[]): string {
  const names = formulas.slice(0, MAX_NAMED_COUNT).map((formula) =>
    formatFormulaName(
      formula,
      formulas.some((other) => other !== formula && other.name === formula.name),
    ),
  );
  if (formulas.length > MAX_NAMED_COUNT) names.push(`${formulas.length - MAX_NAMED_COUNT} more`);
  return joinNames(names);
}
