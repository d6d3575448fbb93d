import { router } from 'expo-router';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { importBackup } from '@/data/actions/import-backup';
import type { Backup } from '@/data/backup/backup';
import { useReplacement } from '@/data/restore-points/use-replacement';
import { useWorkspace } from '@/data/workspace/workspace-context';
import { formatRelativeTime } from '@/shared/format/format-relative-time';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { BackHeader } from '@/shared/ui/header';
import { Column } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { useShowToast } from '@/shared/ui/toast-context';
import { useFormatter } from '@/shared/use-formatter';
import { useToday } from '@/shared/use-today';
import { BackupComparison } from './backup-comparison';

export function BackupReview({
  backup,
  fileName,
}: {
  backup: Backup;
  fileName: string;
}): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const today = useToday();
  const showToast = useShowToast();
  const { startReplacement, dialog } = useReplacement();

  function confirmImport(): void {
    startReplacement({
      title: 'Importing backup',
      failureSummary: "Couldn't import this backup",
      async run(options, reportProgress) {
        await importBackup(workspace, backup, options, reportProgress);
        router.dismissTo('/');
        showToast({ message: 'Backup imported' });
      },
    });
  }

  return (
    <Screen
      header={<BackHeader title="Import backup" />}
      footer={<Button label="Replace everything" onPress={confirmImport} />}
    >
      <Column gap="xs">
        <Text role="heading" variant="heading">
          Exported {formatRelativeTime(new Date(backup.exportedAt), today, formatter)}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {fileName}
        </Text>
      </Column>
      <BackupComparison backup={backup} />
      <Banner
        tone="warning"
        icon={RotateCcwClock}
        title="This replaces everything on this phone"
        message="Your settings too. A restore point is made first, so you can go back from Settings."
      />
      {dialog}
    </Screen>
  );
}
