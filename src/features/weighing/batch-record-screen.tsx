import { Redirect } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectBatchRecord } from '@/data/repositories/batch-record-repository';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { describeBatchSize, describeDilution } from '@/shared/format/describe-batch';
import { formatTrialLabel } from '@/shared/format/format-formula-names';
import {
  calculateDeviationGrams,
  calculateProgress,
  type LineProgress,
} from '@/shared/formulation/weighing/weighing-progress';
import { getFormulaHref } from '@/shared/routes';
import { SPACING } from '@/shared/theme/tokens';
import { CardSegment } from '@/shared/ui/card';
import { TierDot } from '@/shared/ui/color-dot';
import { BackHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';
import { Column } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { Screen } from '@/shared/ui/screen';
import { SectionHeader } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { VirtualList } from '@/shared/ui/virtual-list';
import { useFormatter } from '@/shared/use-formatter';
import { DeleteRecordDialog } from './delete-record-dialog';
import { formatLineGrams, getLineTier } from './describe-line';
import { ExceededLimitsBanner } from './exceeded-limits-banner';
import { RecordOffers } from './record-offers';
import { BatchSizeBanner } from './weighing-banners';

export function BatchRecordScreen({ batchId }: { batchId: string }): ReactElement {
  const format = useFormatter();
  const record = useFocusedQuery(({ database }) => selectBatchRecord(database, batchId));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (!record) return <NotFoundScreen subject="Batch" />;
  if (record.finishedAt === null) {
    return <Redirect href={getFormulaHref(record.formulaId, 'weighing')} />;
  }

  const progress = calculateProgress(record);
  const finishedAt = new Date(record.finishedAt);
  const facts = [
    formatTrialLabel(record.formula),
    describeBatchSize(record.formula, format),
    `${format.formatDate(finishedAt)}, ${format.formatTime(finishedAt)}`,
  ];
  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title="Batch record"
          actions={
            <IconButton
              icon={Trash}
              label="Delete record"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          }
        />
      }
    >
      <VirtualList
        data={progress.lines}
        keyExtractor={({ lineIndex }) => String(lineIndex)}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <Column gap="xs">
              <Text variant="cardTitle">{record.formula.name}</Text>
              <Text variant="keyFigure">{format.formatGrams(progress.pouredGrams)} g</Text>
              <Text variant="secondary" color="textMuted">
                {facts.join(' · ')}
              </Text>
            </Column>
            <ExceededLimitsBanner progress={progress} />
            <BatchSizeBanner record={record} progress={progress} />
            <RecordOffers record={record} progress={progress} />
            <SectionHeader title="Material" detail="Poured" />
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === progress.lines.length - 1}>
            <RecordLineRow progress={item} />
          </CardSegment>
        )}
      />
      {isConfirmingDeletion && (
        <DeleteRecordDialog record={record} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </Screen>
  );
}

function RecordLineRow({ progress }: { progress: LineProgress }): ReactElement {
  const format = useFormatter();
  const { line, pouredGrams, targetGrams } = progress;
  const deviationGrams = calculateDeviationGrams(progress);
  const formatMass = (grams: number): string => `${formatLineGrams(line, grams, format)} g`;
  const details = [
    describeDilution(line, format),
    deviationGrams !== 0 && `Target ${formatMass(targetGrams)}`,
  ];
  return (
    <ListRow
      title={line.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<TierDot tier={getLineTier(line)} />}
      trailing={
        <Column align="flex-end">
          <Text variant="bodyStrong" isTabular>
            {pouredGrams > 0 ? formatMass(pouredGrams) : 'Left out'}
          </Text>
          {pouredGrams > 0 && deviationGrams !== 0 && (
            <Text variant="captionMedium" color="warning" isTabular>
              {formatMass(Math.abs(deviationGrams))} {deviationGrams > 0 ? 'over' : 'under'}
            </Text>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
