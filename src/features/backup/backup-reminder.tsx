import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { postponeBackupReminder } from '@/data/actions/export-backup';
import { selectBackupStatus } from '@/data/repositories/backup-status-repository';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { Row } from '@/shared/ui/layout';
import { useToday } from '@/shared/use-today';
import { useExportBackup } from './use-export-backup';

const REMINDER_PERIOD_DAYS = 30;

/** Appears once a change has gone 30 days without an export, and 30 days after each dismissal. */
export function BackupReminder(): ReactElement | null {
  const today = useToday();
  const runAction = useRunAction();
  const { exportBackup, isExporting } = useExportBackup();
  const { reminderStartedAt } = useFocusedQuery(({ database }) => selectBackupStatus(database));
  if (differenceInCalendarDays(today, reminderStartedAt ?? today) < REMINDER_PERIOD_DAYS) {
    return null;
  }
  return (
    <Banner
      icon={Archive}
      title="Time for a backup"
      message="A month of your work is only on this phone."
    >
      <Row>
        <Button
          label="Not now"
          variant="raised"
          isFlexible
          onPress={() => runAction(postponeBackupReminder)}
        />
        <Button
          label={isExporting ? 'Preparing…' : 'Export'}
          accessibilityLabel="Export backup"
          variant="raised"
          isFlexible
          onPress={exportBackup}
        />
      </Row>
    </Banner>
  );
}
