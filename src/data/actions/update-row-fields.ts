import type { Tier } from '@/shared/formulation/vocabulary';
import type { Workspace } from '../workspace/workspace';
import { editRow } from './edit-row';

export function updateRowFields(
  workspace: Workspace,
  formulaId: string,
  itemId: string,
  fields: Partial<{ parts: number; locked: boolean; tier: Tier }>,
  mergeKey?: string,
): void {
  editRow(workspace, formulaId, itemId, ({ item }) => [{ ...item, ...fields }], mergeKey);
}
