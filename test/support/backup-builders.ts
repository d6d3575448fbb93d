import type { WorkspaceRecords } from '@dev/workspaces/workspace-records';
import { readBackup } from '@/data/backup/read-backup';
import { DEFAULT_TIER_TARGETS } from '@/shared/formulation/records/settings';
import { TEST_TIME } from './fake-services';

/** The text of a backup file that holds `records`, valid or not. `overrides` replaces whole sections. */
export function buildBackupText(
  { formulas = [], ...records }: WorkspaceRecords = {},
  overrides = {},
) {
  return JSON.stringify({
    schemaVersion: 1,
    exportedAt: TEST_TIME,
    materials: [],
    formulas: formulas.map(({ items, ...header }) => header),
    items: formulas.flatMap(({ items }) => items),
    evaluations: [],
    macerations: [],
    settings: { unitsFirst: 'grams', targets: DEFAULT_TIER_TARGETS },
    ...records,
    ...overrides,
  });
}

export function buildBackup(records?: WorkspaceRecords, overrides = {}) {
  return readBackup(buildBackupText(records, overrides));
}
