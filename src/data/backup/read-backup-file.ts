import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { RefusalError } from '@/shared/refusal-error';
import type { PickedFile } from '@/shared/services';
import { assertWithinLimit } from '../workspace/assert-within-limit';
import { runStepsInChunks, type ReportProgress } from '../workspace/steps';
import type { Backup } from './backup';
import { readBackupInSteps } from './read-backup';

/** Refuses an oversized file unread, then validates it in chunks that keep the screen responsive. */
export async function readBackupFile(
  file: PickedFile,
  reportProgress?: ReportProgress,
): Promise<Backup> {
  assertWithinLimit('backupBytes', file.byteCount);
  const text = decodeBackupText(await file.readBytes());
  return runStepsInChunks(readBackupInSteps(text), reportProgress);
}

/** JSON is Unicode, so a backup skips `decodeText`, whose detection takes seconds on a large file. */
export function decodeBackupText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new RefusalError(
      "This file isn't UTF-8 text, as a backup is. If you edited it, save it again as UTF-8.",
      { cause },
    );
  }
}
