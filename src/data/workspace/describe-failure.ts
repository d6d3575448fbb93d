import { RefusalError } from '@/shared/refusal-error';

/** Returns what the user reads when an action throws. */
export function describeFailure(error: unknown): string {
  return error instanceof RefusalError ? error.message : "Couldn't save";
}
