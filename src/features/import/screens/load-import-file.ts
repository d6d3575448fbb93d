import { isBackupText } from '@/data/backup/read-backup';
import type { RouteRequest } from '@/data/requests/request';
import { assertWithinLimit } from '@/data/workspace/assert-within-limit';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import type { PickedFile } from '@/shared/services';
import { decodeImportFile } from '../reading/decode-import-file';

/** Returns the request for the screen that can read `file`: the review, or the backup import. */
export async function loadImportFile(file: PickedFile): Promise<RouteRequest> {
  // Only a backup may be larger, and the backup import checks its own limit before it reads.
  const isLargeJson = file.byteCount > SIZE_LIMITS.importFileBytes && /\.json$/i.test(file.name);
  if (isLargeJson) return { kind: 'backupImport', file };
  assertWithinLimit('importFileBytes', file.byteCount);
  const text = decodeImportFile(await file.readBytes());
  return isBackupText(text)
    ? { kind: 'backupImport', file }
    : { kind: 'importReview', text, fileName: file.name };
}

export function loadImportText(text: string): RouteRequest {
  if (!isBackupText(text)) return { kind: 'importReview', text };
  const bytes = new TextEncoder().encode(text);
  const file = { name: 'Pasted backup', byteCount: bytes.length, readBytes: async () => bytes };
  return { kind: 'backupImport', file };
}
