import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { A4_PAGE_SIZE } from '@modules/pdf-writer/document';
import type { PickedFile, Services } from '@/shared/services';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-document-picker and expo-print write to the other two, on both platforms. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

export const exportStorage: Services['exportStorage'] = {
  async writeFile(fileName, content) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file.uri;
  },
  clearFiles: () => CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory),
};

function deleteCacheDirectory(name: string): void {
  try {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  } catch (error) {
    // This must not block a launch, and the next launch tries again.
    console.warn(`Deleting the cache directory "${name}" failed`, error);
  }
}

/** The second call of a double tap is rejected, while the first one's system dialog stays open. */
function ignoreRepeatedCall(error: { code?: string }): undefined {
  if (error.code !== 'ERR_SHARING_IN_PROGRESS' && error.code !== 'ERR_PICKING_IN_PROGRESS')
    throw error;
}

export const shareSheet: Services['shareSheet'] = {
  isAvailable: isAvailableAsync,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }).catch(ignoreRepeatedCall),
};

/** Offers every file, because Android reports JSON and CSV under varying types. */
export async function pickFile(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }).catch(
    ignoreRepeatedCall,
  );
  const asset = result?.assets?.[0];
  if (!asset) return null;
  // Some Android providers omit `asset.size`, so the size is read from the copy.
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}

export async function printHtmlToPdf(html: string): Promise<Uint8Array> {
  // Without `textZoom`, Android prints at the system's text size.
  const { uri } = await printToFileAsync({ html, ...A4_PAGE_SIZE, textZoom: 100 });
  return new File(uri).bytes();
}
