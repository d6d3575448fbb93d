import type { PdfWriter } from '@modules/pdf-writer/document';
import { renderHtml } from '@modules/pdf-writer/render-html';
import type { Services } from '@/shared/services';
import { layOutSheet } from './lay-out-sheet';
import type { FormulaSheet } from './sheet-model';

/** A sheet with a character that `pdfWriter` lacks is printed by the platform, so no name changes. */
export async function renderSheetPdf(
  sheet: FormulaSheet,
  pdfWriter: PdfWriter,
  printHtmlToPdf: Services['printHtmlToPdf'],
): Promise<Uint8Array> {
  const pdfDocument = layOutSheet(sheet);
  return pdfWriter.canWrite(pdfDocument)
    ? pdfWriter.write(pdfDocument)
    : printHtmlToPdf(renderHtml(pdfDocument));
}
