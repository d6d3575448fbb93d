import { useState, type ReactElement } from 'react';
import { RefusalError } from '@/shared/refusal-error';
import { Dialog } from '@/shared/ui/dialog';
import { isDiskFullError, RestorePointError } from '../database/storage-errors';
import { describeFailure } from '../workspace/describe-failure';
import type { ReportProgress } from '../workspace/steps';
import { useRunTask } from '../workspace/use-run-task';
import type { ReplacementOptions } from './take-restore-point';

interface Replacement {
  /** The progress dialog's title. */
  title: string;
  /** Begins the message of a failure: "Couldn't restore". */
  failureSummary: string;
  run(options: ReplacementOptions, reportProgress: ReportProgress): Promise<void>;
}

interface ReplacementRunner {
  startReplacement(replacement: Replacement): void;
  /** The progress or the failure, for the caller to render. */
  dialog: ReactElement | null;
}

/** Runs an operation that replaces all data, and asks before going on without a restore point. */
export function useReplacement(): ReplacementRunner {
  const { runTask, progressDialog } = useRunTask();
  const [failure, setFailure] = useState<{ error: unknown; replacement: Replacement } | null>(null);

  function runReplacement(replacement: Replacement, options: ReplacementOptions): void {
    setFailure(null);
    void runTask(replacement.title, (reportProgress) =>
      replacement
        .run(options, reportProgress)
        .catch((error: unknown) => setFailure({ error, replacement })),
    );
  }

  function renderFailure(error: unknown, replacement: Replacement): ReactElement {
    const closeDialog = (): void => setFailure(null);
    if (!(error instanceof RestorePointError)) {
      const message = describeWithRemedy(error, replacement.failureSummary);
      return (
        <Dialog
          title="Nothing was changed"
          message={message}
          closeLabel="OK"
          onClose={closeDialog}
        />
      );
    }
    const reason = describeFailure(error, "Couldn't make a restore point first");
    const onPress = (): void => runReplacement(replacement, { allowsMissingRestorePoint: true });
    return (
      <Dialog
        title="Go on without a restore point?"
        message={`${reason}. If you go on, you won't be able to return to what is on this phone now.`}
        actions={[{ label: 'Go on without one', variant: 'danger', onPress }]}
        onClose={closeDialog}
      />
    );
  }

  return {
    startReplacement: (replacement) => runReplacement(replacement, {}),
    dialog: progressDialog ?? (failure && renderFailure(failure.error, failure.replacement)),
  };
}

function describeWithRemedy(error: unknown, summary: string): string {
  if (error instanceof RefusalError) return error.message;
  const remedy = isDiskFullError(error) ? 'Free up some space, then try again.' : 'Try again.';
  return `${describeFailure(error, summary)}. ${remedy}`;
}
