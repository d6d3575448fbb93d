import { RefusalError } from '@/shared/refusal-error';
import { isDamageError, isDiskFullError } from '../database/storage-errors';

/** Returns what the user reads when an action throws. `summary` says what could not be done. */
export function describeFailure(error: unknown, summary = "Couldn't save"): string {
  if (error instanceof RefusalError) return error.message;
  if (isDiskFullError(error)) return `${summary}: your phone's storage is full`;
  if (isDamageError(error)) return `${summary}: the data on this phone is damaged`;
  return summary;
}
