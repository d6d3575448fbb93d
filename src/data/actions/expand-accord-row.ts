import { expandAccord } from '@/shared/formulation/expand-accord';
import type { Workspace } from '../workspace/workspace';
import { editRow } from './edit-row';

/** The new rows inherit the accord row's lock. */
export function expandAccordRow(workspace: Workspace, formulaId: string, itemId: string): void {
  editRow(workspace, formulaId, itemId, (row, { partsBasis }) =>
    expandAccord(row, partsBasis).map((fields) => ({
      ...fields,
      id: workspace.services.createId(),
      formulaId,
      locked: row.item.locked,
    })),
  );
}
