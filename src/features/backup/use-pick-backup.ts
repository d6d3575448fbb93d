import { useServices, type PickedFile } from '@/shared/services';
import { useShowToast } from '@/shared/ui/toast-context';

/** Returns the function that opens the file picker. `onPick` is not called when the user cancels. */
export function usePickBackup(onPick: (file: PickedFile) => void): () => void {
  const { pickFile } = useServices();
  const showToast = useShowToast();
  return () => {
    pickFile().then(
      (file) => file && onPick(file),
      () => showToast({ message: "Couldn't open that file", tone: 'danger' }),
    );
  };
}
