import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import { RefusalError } from '@/shared/refusal-error';

const LIMIT_MESSAGES = {
  rowsPerFormula: 'A formula can have at most 500 rows',
  rowsWithAccords: 'A formula and its accords can have at most 3,000 rows together',
  formulas: 'Mouillette holds at most 20,000 formulas',
  materials: 'Mouillette holds at most 20,000 materials of your own',
  rowsPerWorkspace: 'Mouillette holds at most 300,000 rows across all formulas',
  backupBytes: 'A backup can be at most 100 MB',
  importFileBytes: 'A file to import can be at most 10 MB',
} satisfies Partial<Record<keyof typeof SIZE_LIMITS, string>>;

export function assertWithinLimit(limitName: keyof typeof LIMIT_MESSAGES, count: number): void {
  if (count > SIZE_LIMITS[limitName]) throw new RefusalError(LIMIT_MESSAGES[limitName]);
}
