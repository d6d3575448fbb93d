import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Backup } from '@/data/backup/backup';
import { readBackupFile } from '@/data/backup/read-backup-file';
import { useRequest } from '@/data/requests/use-request';
import { describeFailure } from '@/data/workspace/describe-failure';
import { yieldToEventLoop } from '@/data/workspace/steps';
import type { PickedFile } from '@/shared/services';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { BackHeader } from '@/shared/ui/header';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { BackupReview } from './backup-review';
import { usePickBackup } from './use-pick-backup';

type Reading = { fraction: number } | { backup: Backup } | { refusalMessage: string };

export function BackupImportScreen({ requestId }: { requestId: string }): ReactElement {
  const [file, setFile] = useState(useRequest('backupImport', requestId)?.file);
  const [reading, setReading] = useState<Reading>({ fraction: 0 });
  const pickBackup = usePickBackup((pickedFile: PickedFile) => {
    setReading({ fraction: 0 });
    setFile(pickedFile);
  });

  useEffect(() => {
    if (!file) return;
    yieldToEventLoop()
      .then(() => readBackupFile(file, (fraction) => setReading({ fraction })))
      .then(
        (backup) => setReading({ backup }),
        (error: unknown) =>
          setReading({ refusalMessage: describeFailure(error, "Couldn't read this file") }),
      );
  }, [file]);

  if (!file) {
    return renderState(
      <EmptyState
        icon={FileSearch}
        title="Choose a backup"
        message="You will see what it holds before anything is replaced."
      >
        <Button label="Choose a file" onPress={pickBackup} />
      </EmptyState>,
    );
  }
  if ('backup' in reading) return <BackupReview backup={reading.backup} fileName={file.name} />;
  if ('refusalMessage' in reading) {
    return renderState(
      <EmptyState icon={FileX} title="Can't import this file" message={reading.refusalMessage}>
        <Button label="Choose another file" onPress={pickBackup} />
        <Text variant="secondary" color="textMuted" align="center">
          Nothing has been changed.
        </Text>
      </EmptyState>,
    );
  }
  return renderState(
    <EmptyState icon={FileSearch} title="Checking the backup" message={file.name}>
      <ProgressBar label="Checking the backup" fraction={reading.fraction} />
    </EmptyState>,
  );
}

function renderState(content: ReactNode): ReactElement {
  return <Screen header={<BackHeader title="Import backup" />}>{content}</Screen>;
}
