import type { ReactElement } from 'react';
import { BackupSection } from '@/features/backup/backup-section';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen backupSection={<BackupSection />} />;
}
