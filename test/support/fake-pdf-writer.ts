import type { PdfWriter } from '@modules/pdf-writer/document';

export const FAKE_PDF_BYTES = Uint8Array.of(0x25, 0x50, 0x44, 0x46);

export function createFakePdfWriter({ canWrite }: { canWrite: boolean }): PdfWriter {
  return { canWrite: () => canWrite, write: () => FAKE_PDF_BYTES };
}
