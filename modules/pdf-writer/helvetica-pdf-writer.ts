import { formatContentStream } from './content-stream';
import type { PdfDocument, PdfWriter } from './document';
import { encodeWinAnsi } from './win-ansi';

// Objects 1 to 5 are the catalog, the page tree, the two fonts and the information dictionary.
// Each page then takes two: its dictionary and its content stream.
const FIRST_PAGE_OBJECT_NUMBER = 6;

/** The comment's bytes above 0x7F make file transfer programs treat the file as binary. */
const FILE_HEADER = '%PDF-1.4\n%\xe2\xe3\xcf\xd3\n';

/** Writes PDF 1.4 in Helvetica, which every reader provides, so no font is embedded. */
export const helveticaPdfWriter: PdfWriter = {
  canWrite: ({ pages }) =>
    pages
      .flat()
      .every((shape) => shape.kind !== 'text' || !encodeWinAnsi(shape.text).includes(undefined)),
  write(pdfDocument) {
    const fileText = formatFile(formatObjects(pdfDocument));
    return new Uint8Array(fileText.length).map((_, index) => fileText.charCodeAt(index));
  },
};

function formatObjects({ title, pageSize, pages }: PdfDocument): string[] {
  const getPageObjectNumber = (index: number): number => FIRST_PAGE_OBJECT_NUMBER + 2 * index;
  const pageReferences = pages.map((_, index) => `${getPageObjectNumber(index)} 0 R`).join(' ');
  return [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} >>`,
    formatFont('Helvetica'),
    formatFont('Helvetica-Bold'),
    `<< /Title <${formatUtf16Hex(title)}> >>`,
    ...pages.flatMap((shapes, index) => {
      const content = formatContentStream(shapes, pageSize.height);
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${pageSize.width} ${pageSize.height}]
/Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >>
/Contents ${getPageObjectNumber(index) + 1} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
}

function formatFont(name: string): string {
  return `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
}

function formatUtf16Hex(text: string): string {
  return `\ufeff${text}`
    .split('')
    .map((codeUnit) => codeUnit.charCodeAt(0).toString(16).padStart(4, '0'))
    .join('');
}

/** Every character of the result is one byte, so string lengths are byte offsets. */
function formatFile(objects: string[]): string {
  let body = FILE_HEADER;
  let crossReferences = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const entryCount = objects.length + 1;
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R /Info 5 0 R >>`;
  return `${body}xref\n0 ${entryCount}\n${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
}
