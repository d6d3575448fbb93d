import { parseRecord } from '@/shared/formulation/records/parse-record';
import { settingsSchema, type Settings } from '@/shared/formulation/records/settings';
import { upsertSettings } from '../repositories/settings-repository';
import { commitChange } from '../workspace/commit-change';
import type { Workspace } from '../workspace/workspace';

export function updateSettings(workspace: Workspace, fields: Partial<Settings>): void {
  commitChange(workspace, (state) => {
    const settings = parseRecord(settingsSchema, { ...state.settings, ...fields });
    upsertSettings(state.database, settings);
    return { settings };
  });
}
