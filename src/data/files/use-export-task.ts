import { useState } from 'react';
import { useShowToast } from '@/shared/ui/toast-context';
import { describeFailure } from '../workspace/describe-failure';

interface ExportTask {
  /** True until the share sheet closes. */
  isExporting: boolean;
  /** Shows a failure as a toast. */
  runExport(task: () => Promise<unknown>): void;
}

/** Runs one export at a time: Android rejects a second share while one is open. */
export function useExportTask(): ExportTask {
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  function runExport(task: () => Promise<unknown>): void {
    if (isExporting) return;
    setIsExporting(true);
    task()
      .catch((error: unknown) =>
        showToast({ message: describeFailure(error, "Couldn't export"), tone: 'danger' }),
      )
      .finally(() => setIsExporting(false));
  }

  return { isExporting, runExport };
}
