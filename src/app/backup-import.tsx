import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackupImportScreen } from '@/features/backup/backup-import-screen';

export default function BackupImportRoute(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <BackupImportScreen requestId={requestId} />;
}
