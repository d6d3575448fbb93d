import { useRef, useState, type ReactElement } from 'react';
import { Dialog } from '@/shared/ui/dialog';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { useShowToast } from '@/shared/ui/toast-context';
import { describeFailure } from './describe-failure';
import { yieldToEventLoop, type ReportProgress } from './steps';
import type { ActionResult } from './use-run-action';

interface TaskRunner {
  /** Never rejects: a failure is shown as a toast. A call made while a task runs is ignored. */
  runTask<Value>(
    title: string,
    task: (reportProgress: ReportProgress) => Promise<Value>,
  ): Promise<ActionResult<Value>>;
  /** For the screen to render. It is `null` while no task runs. */
  progressDialog: ReactElement | null;
}

/** `useRunAction` for a long operation, which runs behind a modal progress dialog. */
export function useRunTask(): TaskRunner {
  const showToast = useShowToast();
  const [progress, setProgress] = useState<{ title: string; fraction: number } | null>(null);
  // The dialog blocks touches only once it is on screen, which can be after a double tap.
  const isRunningRef = useRef(false);

  const runTask: TaskRunner['runTask'] = (title, task) => {
    if (isRunningRef.current) return Promise.resolve({ isSaved: false });
    isRunningRef.current = true;
    setProgress({ title, fraction: 0 });
    return yieldToEventLoop()
      .then(() => task((fraction) => setProgress({ title, fraction })))
      .then(
        (value) => ({ isSaved: true as const, value }),
        (error: unknown) => {
          showToast({ message: describeFailure(error), tone: 'danger' });
          return { isSaved: false as const };
        },
      )
      .finally(() => {
        isRunningRef.current = false;
        setProgress(null);
      });
  };

  const progressDialog = progress && (
    <Dialog title={progress.title} message="Keep Mouillette open meanwhile.">
      <ProgressBar label={progress.title} fraction={progress.fraction} />
    </Dialog>
  );
  return { runTask, progressDialog };
}
