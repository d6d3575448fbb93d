import type { ReactElement } from 'react';
import type { Problem, ReviewMaterial, ReviewRow } from '../review/review';
import { ColumnsDialog } from './columns-dialog';
import { EntryDialog } from './entry-dialog';
import { ProblemDialog } from './problem-dialog';
import type { ReviewSession } from './use-review-session';

export type DialogSubject =
  Problem | { kind: 'columns' } | { kind: 'entry'; entry: ReviewRow | ReviewMaterial };

interface ReviewDialogProps {
  subject: DialogSubject;
  session: ReviewSession;
  onClose(): void;
}

export function ReviewDialog({ subject, session, onClose }: ReviewDialogProps): ReactElement {
  switch (subject.kind) {
    case 'entry':
    case 'entryFault':
      return <EntryDialog entry={subject.entry} session={session} onClose={onClose} />;
    case 'columns':
    case 'inferredColumns':
      return (
        <ColumnsDialog
          columns={session.draft.columns ?? []}
          onApply={(columnRoles) => {
            onClose();
            session.readAgain({ columnRoles });
          }}
          onClose={onClose}
        />
      );
    default:
      return <ProblemDialog problem={subject} session={session} onClose={onClose} />;
  }
}
