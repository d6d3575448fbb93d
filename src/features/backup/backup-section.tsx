import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { selectBackupStatus } from '@/data/repositories/backup-status-repository';
import { useOpenRequest } from '@/data/requests/use-request';
import { listRestorePoints } from '@/data/restore-points/restore-point';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { formatRelativeTime } from '@/shared/format/format-relative-time';
import { useServices } from '@/shared/services';
import { ListCard } from '@/shared/ui/card';
import { ListRow } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { useFormatter } from '@/shared/use-formatter';
import { useToday } from '@/shared/use-today';
import { useExportBackup } from './use-export-backup';
import { usePickBackup } from './use-pick-backup';

export function BackupSection(): ReactElement {
  const { databaseDriver } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const openRequest = useOpenRequest();
  const pickBackup = usePickBackup((file) => openRequest({ kind: 'backupImport', file }));
  const { exportBackup, isExporting } = useExportBackup();
  const { exportedAt } = useFocusedQuery(({ database }) => selectBackupStatus(database));
  const points = useFocusedQuery(() => listRestorePoints(databaseDriver));

  function describeLastExport(): string {
    if (exportedAt === null) return 'Not exported yet';
    const dayCount = differenceInCalendarDays(today, exportedAt);
    return dayCount > 1
      ? `Last exported ${formatter.formatCount(dayCount, 'day')} ago`
      : `Last exported ${formatRelativeTime(new Date(exportedAt), today, formatter)}`;
  }

  function describeRestorePoints(): string {
    const [latest] = points;
    if (!latest) return 'Automatic copies on this phone';
    const time = formatRelativeTime(new Date(latest.createdAt), today, formatter);
    return `${points.length} kept · latest ${time}`;
  }

  return (
    <Section title="Your work">
      <ListCard>
        <ListRow
          icon={Share}
          title="Export full backup"
          subtitle={isExporting ? 'Preparing the file…' : describeLastExport()}
          onPress={exportBackup}
        />
        <ListRow
          icon={Download}
          title="Import backup"
          subtitle="Replaces everything on this phone"
          onPress={pickBackup}
        />
        <ListRow
          icon={RotateCcwClock}
          title="Restore points"
          subtitle={describeRestorePoints()}
          onPress={() => router.push('/restore-points')}
        />
      </ListCard>
    </Section>
  );
}
