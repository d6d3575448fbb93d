import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Backup } from '@/data/backup/backup';
import { selectRecordCount, type RecordKind } from '@/data/repositories/record-count-repository';
import { useLiveQuery } from '@/data/workspace/use-query';
import { ListCard } from '@/shared/ui/card';
import { listRowStyles } from '@/shared/ui/list-row';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

const RECORD_KINDS: { kind: RecordKind; label: string }[] = [
  { kind: 'formulas', label: 'Formulas and trials' },
  { kind: 'materials', label: 'Custom materials' },
  { kind: 'inventory', label: 'Prices and stock' },
  { kind: 'evaluations', label: 'Evaluations' },
  { kind: 'macerations', label: 'Macerations' },
  { kind: 'batchRecords', label: 'Batches' },
];

/** What the backup holds, beside what it will replace. */
export function BackupComparison({ backup }: { backup: Backup }): ReactElement {
  const { formatFixed } = useFormatter();
  const rows = useLiveQuery(({ database }) =>
    RECORD_KINDS.map(({ kind, label }) => ({
      label,
      current: formatFixed(selectRecordCount(database, kind), 0),
      incoming: formatFixed(backup[kind].length, 0),
    })),
  );
  return (
    <ListCard>
      <View aria-hidden style={[listRowStyles.row, styles.header]}>
        {['Phone', 'Backup'].map((title) => (
          <Text key={title} variant="sectionLabel" color="textMuted" style={styles.figure}>
            {title}
          </Text>
        ))}
      </View>
      {rows.map(({ label, current, incoming }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${current} on this phone, ${incoming} in the backup`}
          style={listRowStyles.row}
        >
          <Text isFlexible>{label}</Text>
          <Text color="textMuted" isTabular style={styles.figure}>
            {current}
          </Text>
          <Text variant="bodyStrong" isTabular style={styles.figure}>
            {incoming}
          </Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 40, justifyContent: 'flex-end' },
  figure: { minWidth: 58, textAlign: 'right' },
});
