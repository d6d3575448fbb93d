import { useState } from 'react';
import { createBackupFile, recordBackupExport } from '@/data/actions/export-backup';
import { useShareFile } from '@/data/files/use-share-file';
import { describeFailure } from '@/data/workspace/describe-failure';
import { yieldToEventLoop } from '@/data/workspace/steps';
import { useRunAction } from '@/data/workspace/use-run-action';
import { useWorkspace } from '@/data/workspace/workspace-context';
import { useShowToast } from '@/shared/ui/toast-context';

/** Shows no dialog meanwhile: on iOS it would cover the share sheet. */
export function useExportBackup(): { exportBackup(): void; isExporting: boolean } {
  const workspace = useWorkspace();
  const runAction = useRunAction();
  const shareFile = useShareFile();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  async function shareBackup(): Promise<void> {
    await yieldToEventLoop();
    if (await shareFile(await createBackupFile(workspace))) runAction(recordBackupExport);
  }

  function exportBackup(): void {
    if (isExporting) return;
    setIsExporting(true);
    shareBackup()
      .catch((error: unknown) =>
        showToast({ message: describeFailure(error, "Couldn't export"), tone: 'danger' }),
      )
      .finally(() => setIsExporting(false));
  }

  return { exportBackup, isExporting };
}
