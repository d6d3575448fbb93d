import type { InputResult } from '@/shared/format/validate-input';
import { RefusalError } from '@/shared/refusal-error';
import type { Draft } from '../reading/draft';
import { readImport, type ReadingOptions } from '../reading/read-import';

export function tryReadImport(text: string, options?: ReadingOptions): InputResult<Draft> {
  try {
    return { isValid: true, value: readImport(text, options) };
  } catch (error) {
    if (error instanceof RefusalError) return { isValid: false, message: error.message };
    throw error;
  }
}
