import { createBackupFile, recordBackupExport } from '@/data/actions/export-backup';
import { useExportTask } from '@/data/files/use-export-task';
import { useShareFile } from '@/data/files/use-share-file';
import { yieldToEventLoop } from '@/data/workspace/steps';
import { useRunAction } from '@/data/workspace/use-run-action';
import { useWorkspace } from '@/data/workspace/workspace-context';

/** Shows no dialog meanwhile: on iOS it would cover the share sheet. */
export function useExportBackup(): { exportBackup(): void; isExporting: boolean } {
  const workspace = useWorkspace();
  const runAction = useRunAction();
  const shareFile = useShareFile();
  const { isExporting, runExport } = useExportTask();

  async function shareBackup(): Promise<void> {
    await yieldToEventLoop();
    if (await shareFile(await createBackupFile(workspace))) runAction(recordBackupExport);
  }

  return { exportBackup: () => runExport(shareBackup), isExporting };
}
