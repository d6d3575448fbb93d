import type { NumberFormatter } from '@/shared/format/number-formatter';
import { listInventoryMaterials } from '../review/create-material-records';
import { groupFamilies } from '../review/create-records';
import type { Review } from '../review/review';

/** Returns what confirming adds, such as "formula and 3 materials", or '' when it adds nothing. */
export function describeAdditions(review: Review, { formatCount }: NumberFormatter): string {
  const formulaCount = groupFamilies(
    review.formulas.filter(({ importedRows }) => importedRows.length > 0),
  ).length;
  const additions: string[] = [];
  if (formulaCount > 0)
    additions.push(formulaCount === 1 ? 'formula' : formatCount(formulaCount, 'formula'));
  if (review.newMaterialCount > 0) additions.push(formatCount(review.newMaterialCount, 'material'));
  if (additions.length === 0 && listInventoryMaterials(review).length > 0)
    return 'missing inventory details';
  return additions.join(' and ');
}
