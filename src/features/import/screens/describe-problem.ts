import type { NumberFormatter } from '@/shared/format/number-formatter';
import type { Problem } from '../review/review';
import { truncateText } from '../review/review-formula';

const MAX_QUOTE_LENGTH = 80;

export function quoteText(text: string): string {
  const line = truncateText(text, MAX_QUOTE_LENGTH).replace(/\s+/g, ' ');
  return `“${line}${text.length > MAX_QUOTE_LENGTH ? '…' : ''}”`;
}

export function describeProblem(problem: Problem, { formatNumber }: NumberFormatter): string {
  switch (problem.kind) {
    case 'inferredColumns':
      return 'Some columns have no heading that says what they hold';
    case 'ambiguousNumber':
      return `${quoteText(problem.text)} can be read two ways`;
    case 'entryFault':
      return `${quoteText(problem.entry.sourceText)} ${problem.entry.fault}`;
    case 'assumedGrade':
      return `Is ${quoteText(problem.entry.name)} the FCF grade?`;
    case 'mixedUnits':
      return `The amounts mix ${problem.units.join(' and ')}`;
    case 'totalMismatch':
      return `The rows add up to ${formatNumber(problem.formula.totalParts)}, but the total says ${formatNumber(problem.statedTotal)}`;
    case 'longNotes':
      return 'The notes are longer than 2,000 characters';
  }
}
