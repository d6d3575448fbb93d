import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { describeBatchSize } from '@/shared/format/describe-batch';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import { calculateProgress } from '@/shared/formulation/weighing/weighing-progress';
import { getBatchRecordHref } from '@/shared/routes';
import { TextButton } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { ListRow } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { useFormatter } from '@/shared/use-formatter';

const PAGE_SIZE = 10;

export function PastBatches({ records }: { records: BatchRecord[] }): ReactElement | null {
  const format = useFormatter();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const pastBatches = records.flatMap((record) =>
    record.finishedAt === null ? [] : { record, finishedAt: new Date(record.finishedAt) },
  );
  if (pastBatches.length === 0) return null;
  return (
    <Section title="Past batches">
      <ListCard>
        {pastBatches.slice(0, shownCount).map(({ record, finishedAt }) => (
          <ListRow
            key={record.id}
            title={format.formatDate(finishedAt)}
            subtitle={`${format.formatTime(finishedAt)} · ${describeBatchSize(record.formula, format)}`}
            value={`${format.formatGrams(calculateProgress(record).pouredGrams)} g`}
            onPress={() => router.push(getBatchRecordHref(record.id))}
          />
        ))}
        {pastBatches.length > shownCount && (
          <TextButton label="Show older" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
        )}
      </ListCard>
    </Section>
  );
}
