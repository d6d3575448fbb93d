import { decodeText } from '@/shared/format/decode-text';
import { RefusalError } from '@/shared/refusal-error';

/** The first bytes of a ZIP archive (.xlsx, .ods, .numbers) and of an .xls file. */
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xd0\xcf\x11\xe0'];
const DOCUMENT_SIGNATURES = ['%PDF', '{\\rt', '\x89PNG', '\xff\xd8\xff'];

/** Refuses the files that are not text, and says what to do with them. */
export function decodeImportFile(bytes: Uint8Array): string {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (WORKBOOK_SIGNATURES.includes(signature)) {
    throw new RefusalError(
      "Workbooks can't be read directly. Copy the cells and paste them here, or save the sheet as CSV.",
    );
  }
  const isDocument = DOCUMENT_SIGNATURES.some((prefix) => signature.startsWith(prefix));
  const text = isDocument ? '' : decodeText(bytes);
  if (isDocument || text.includes('\0')) {
    throw new RefusalError(
      'This file is not plain text. Open it, copy the formula and paste it here.',
    );
  }
  if (text.trim() === '') throw new RefusalError('This file is empty.');
  return text;
}
