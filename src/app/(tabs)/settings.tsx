import type { ReactElement } from 'react';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen backupSection={null} />;
}
