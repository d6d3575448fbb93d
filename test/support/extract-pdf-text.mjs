// Reads a PDF from standard input and prints its title and each page's lines as JSON.
import { buffer } from 'node:stream/consumers';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, stopAtErrors: true, verbosity: VerbosityLevel.ERRORS })
  .promise;

async function readLines(pageNumber) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
  return text.split('\n');
}

const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
const { info } = await pdf.getMetadata();
console.log(
  JSON.stringify({ title: info.Title, pages: await Promise.all(pageNumbers.map(readLines)) }),
);
