import type { ComposedRow } from '@/shared/formulation/composition';
import type { Formula } from '@/shared/formulation/records/formula';
import type { FormulaItem } from '@/shared/formulation/records/formula-item';
import { RefusalError } from '@/shared/refusal-error';
import type { Workspace } from '../workspace/workspace';
import { editFormula } from './edit-formula';

/** Replaces one row with the rows that `edit` returns, as one undo step. */
export function editRow(
  workspace: Workspace,
  formulaId: string,
  itemId: string,
  edit: (row: ComposedRow, formula: Formula) => FormulaItem[],
  mergeKey?: string,
): void {
  editFormula(
    workspace,
    formulaId,
    ({ formula, rows }) => {
      const row = rows.find(({ item }) => item.id === itemId);
      if (!row) throw new RefusalError('This row has been removed');
      const items = formula.items.flatMap((item) =>
        item === row.item ? edit(row, formula) : item,
      );
      return { ...formula, items };
    },
    mergeKey,
  );
}
