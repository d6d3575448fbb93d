import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { postponeBackupReminder } from '@/data/actions/export-backup';
import { selectBackupStatus } from '@/data/repositories/backup-status-repository';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { SPACING } from '@/shared/theme/tokens';
import { TextButton } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { IconButton } from '@/shared/ui/icon-button';
import { Column, Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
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
    <Card style={styles.card}>
      <Row>
        <Column isFlexible>
          <Text variant="secondaryStrong">Time for a backup</Text>
          <Text variant="secondary" color="textMuted">
            A month of work is only on this phone.
          </Text>
        </Column>
        <TextButton
          label={isExporting ? 'Preparing…' : 'Export'}
          accessibilityLabel="Export backup"
          color="accent"
          onPress={exportBackup}
        />
        <IconButton
          icon={X}
          label="Dismiss the backup reminder"
          variant="muted"
          onPress={() => runAction(postponeBackupReminder)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
});
