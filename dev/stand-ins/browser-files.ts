import { RefusalError } from '@/shared/refusal-error';
import type { PickedFile, Services } from '@/shared/services';

/** Sharing a file downloads it. */
export function createBrowserExports(): Pick<Services, 'exportStorage' | 'shareSheet'> {
  const fileNamesByUri = new Map<string, string>();
  return {
    exportStorage: {
      async writeFile(fileName, content) {
        const uri = URL.createObjectURL(new Blob([content as BlobPart]));
        fileNamesByUri.set(uri, fileName);
        return uri;
      },
      clearFiles: () => fileNamesByUri.forEach((_, uri) => URL.revokeObjectURL(uri)),
    },
    shareSheet: {
      isAvailable: async () => true,
      async shareFile(uri) {
        const link = document.createElement('a');
        link.href = uri;
        link.download = fileNamesByUri.get(uri) ?? '';
        link.click();
      },
    },
  };
}

export function pickBrowserFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, byteCount: file.size, readBytes });
    };
    input.click();
  });
}

/** A page cannot read the PDF that its browser prints, so the sheet opens in a tab instead. */
export async function printInBrowser(html: string): Promise<Uint8Array> {
  open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
  throw new RefusalError('The preview opened this sheet in a new tab. Print it from there.');
}
