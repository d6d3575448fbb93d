import { RefusalError } from '@/shared/refusal-error';
import { useServices, type Services } from '@/shared/services';
import { useShowToast } from '@/shared/ui/toast-context';
import { describeFailure } from '../workspace/describe-failure';
import { sanitizeFileName } from './sanitize-file-name';

export interface ExportFile {
  /** With its extension, from which iOS takes the file's type. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/**
 * Returns the function that offers a file in the share sheet. It shows every failure as a toast and
 * resolves to false. True means that the share sheet opened; the user may still have cancelled it.
 */
export function useShareFile(): (file: ExportFile) => Promise<boolean> {
  const services = useServices();
  const showToast = useShowToast();
  return (file) =>
    shareFile(services, file).then(
      () => true,
      (error: unknown) => {
        showToast({ message: describeFailure(error, "Couldn't export"), tone: 'danger' });
        return false;
      },
    );
}

async function shareFile({ exportStorage, shareSheet }: Services, file: ExportFile): Promise<void> {
  const fileName = sanitizeFileName(file.name);
  const uri = await exportStorage.writeFile(fileName, file.content);
  if (!(await shareSheet.isAvailable())) {
    throw new RefusalError(
      `Sharing isn't available on this phone. “${fileName}” is kept in the app until you next open it.`,
    );
  }
  await shareSheet.shareFile(uri, file.mimeType);
}
