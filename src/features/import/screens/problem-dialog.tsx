import type { ReactElement } from 'react';
import type { NumberFormatter } from '@/shared/format/number-formatter';
import { Dialog } from '@/shared/ui/dialog';
import { useFormatter } from '@/shared/use-formatter';
import { DECIMAL_SEPARATORS, parseNumber } from '../reading/parse-number';
import { acceptProblem, chooseMaterial, editFormula } from '../review/decisions';
import type { Problem } from '../review/review';
import { describeProblem } from './describe-problem';
import type { ReviewSession } from './use-review-session';

/** The problems that one choice resolves. */
type QuestionProblem = Exclude<Problem, { kind: 'entryFault' | 'inferredColumns' }>;

interface Question {
  message: string;
  answers: { label: string; apply(): void }[];
}

function createQuestion(
  problem: QuestionProblem,
  { updateDecisions, readAgain }: ReviewSession,
  formatter: NumberFormatter,
): Question {
  const acceptAsIs = (): void =>
    updateDecisions((decisions) => acceptProblem(decisions, problem.key));
  switch (problem.kind) {
    case 'ambiguousNumber':
      return {
        message:
          'Its separator could mark thousands or decimals. Your answer applies to every number like it.',
        answers: DECIMAL_SEPARATORS.map((decimalSeparator) => {
          const value = formatter.formatEditable(parseNumber(problem.text, decimalSeparator) ?? 0);
          const meaning = problem.text.includes(decimalSeparator) ? 'Decimals' : 'Thousands';
          return { label: `${meaning}: ${value}`, apply: () => readAgain({ decimalSeparator }) };
        }),
      };
    case 'assumedGrade': {
      const { nameKey, material = null } = problem.entry.match;
      return {
        message:
          'Expressed bergamot oil is phototoxic and limited to 0.4% of a perfume. The FCF (bergaptene-free) grade is not. Check your bottle.',
        answers: [
          {
            label: 'Yes, it is FCF',
            apply: () =>
              updateDecisions((decisions) => chooseMaterial(decisions, nameKey, material)),
          },
          {
            label: 'No, it is the expressed oil',
            apply: () => updateDecisions((decisions) => chooseMaterial(decisions, nameKey, null)),
          },
        ],
      };
    }
    case 'mixedUnits': {
      const keep = { label: 'Keep the numbers as parts', apply: acceptAsIs };
      if (!problem.isConvertible) {
        return {
          message:
            "These can't be converted into one another. Tap a row to change its amount, then keep the numbers.",
          answers: [keep],
        };
      }
      const edit = { convertsToGrams: true, partsBasis: 'weight' } as const;
      return {
        message:
          "Converting uses each material's density and drop size, which are estimates for a new material.",
        answers: [
          {
            label: 'Convert to grams',
            apply: () =>
              updateDecisions((decisions) => editFormula(decisions, problem.formula.key, edit)),
          },
          keep,
        ],
      };
    }
    case 'totalMismatch':
      return {
        message: `A row of “${problem.formula.name}” may be missing or mistyped. Tap a row to change its amount, or keep them as they are.`,
        answers: [{ label: 'Keep the rows as they are', apply: acceptAsIs }],
      };
    case 'longNotes':
      return {
        message: `The notes of “${problem.formula.name}” don't fit. Its rows are not affected.`,
        answers: [{ label: 'Keep the first 2,000 characters', apply: acceptAsIs }],
      };
  }
}

interface ProblemDialogProps {
  problem: QuestionProblem;
  session: ReviewSession;
  onClose(): void;
}

export function ProblemDialog({ problem, session, onClose }: ProblemDialogProps): ReactElement {
  const formatter = useFormatter();
  const { message, answers } = createQuestion(problem, session, formatter);
  const actions = answers.map(({ label, apply }) => ({
    label,
    onPress: () => {
      onClose();
      apply();
    },
  }));
  return (
    <Dialog
      title={describeProblem(problem, formatter)}
      message={message}
      actions={actions}
      onClose={onClose}
    />
  );
}
