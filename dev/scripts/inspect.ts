// Usage: npm run inspect -- FILE...
// Prints one line of JSON per file: what the app's readers and calculations make of it.
import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { isBackupText } from '@/data/backup/read-backup';
import { decodeBackupText } from '@/data/backup/read-backup-file';
import { assertWithinLimit } from '@/data/workspace/assert-within-limit';
import { decodeText } from '@/shared/format/decode-text';
import { RefusalError } from '@/shared/refusal-error';
import { inspectBackup } from './inspect-backup';
import { inspectImport } from './inspect-import';

function inspectFile(path: string): object {
  try {
    assertWithinLimit('backupBytes', statSync(path).size);
    const bytes = readFileSync(path);
    const text = decodeText(bytes);
    return isBackupText(text)
      ? inspectBackup(decodeBackupText(bytes))
      : inspectImport(bytes, basename(path));
  } catch (error) {
    if (error instanceof RefusalError) return { isRejected: true, message: error.message };
    throw error;
  }
}

for (const path of process.argv.slice(2)) console.log(JSON.stringify(inspectFile(path)));
