import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Reads `bytes` with pdfjs-dist, in a child process because Jest cannot load its ES module. */
export function readPdf(bytes: Uint8Array): { title: string; pages: string[][] } {
  const scriptPath = join(__dirname, 'extract-pdf-text.mjs');
  const output = execFileSync(process.execPath, [scriptPath], { input: Buffer.from(bytes) });
  return JSON.parse(output.toString());
}
