import { useNavigation } from 'expo-router';
import { useShareFile, type ExportFile } from '@/data/files/use-share-file';
import { goBack } from '@/shared/ui/go-back';

/** Returns the function that shares a file and then closes the sheet, unless the user already has. */
export function useShareAndClose(): (file: ExportFile) => Promise<void> {
  const navigation = useNavigation();
  const shareFile = useShareFile();
  return async (file) => {
    if ((await shareFile(file)) && navigation.isFocused()) goBack();
  };
}
