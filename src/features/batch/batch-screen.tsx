import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { selectBatchRecords } from '@/data/repositories/batch-record-repository';
import { loadComposition } from '@/data/workspace/load-composition';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { calculateBatch } from '@/shared/formulation/batch';
import { hasAromatics } from '@/shared/formulation/composition';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { Button } from '@/shared/ui/button';
import { EstimatedMaterialsBanner } from '@/shared/ui/estimated-materials-banner';
import { BackHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';
import { Column, Row } from '@/shared/ui/layout';
import { NoMaterialsScreen } from '@/shared/ui/no-materials-screen';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { SafetyBanner } from '@/shared/ui/safety-banner';
import { Screen } from '@/shared/ui/screen';
import { BatchCostSection } from './batch-cost-section';
import { BatchSettings } from './batch-settings';
import { BatchTable } from './batch-table';
import { BatchMasses, BatchStrengthSection } from './batch-totals';
import { ShortageBanner, TooSmallBanner, WeighingInProgressBanner } from './batch-warnings';
import { PastBatches } from './past-batches';

export function BatchScreen({ formulaId }: { formulaId: string }): ReactElement {
  const composition = useFocusedQuery((state) => loadComposition(state, formulaId));
  const records = useFocusedQuery(({ database }) => selectBatchRecords(database, formulaId));
  const hasLargeText = useWindowDimensions().fontScale > 1.2;
  if (!composition) return <NotFoundScreen subject="Formula" />;
  if (!hasAromatics(composition)) return <NoMaterialsScreen title="Batch" />;

  const { formula } = composition;
  const batch = calculateBatch(composition);
  const weighing = records.find((record) => record.finishedAt === null);
  const openExport = (): void => router.push({ pathname: '/sheets/export', params: { formulaId } });
  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title="Batch"
          actions={<IconButton icon={Share} label="Share" onPress={openExport} />}
        />
      }
      footer={
        <Row align="stretch">
          <Button
            isFlexible={hasLargeText}
            label="Export PDF"
            variant="secondary"
            onPress={openExport}
          />
          <Button
            isFlexible
            label={weighing ? 'Resume weighing' : 'Start weighing'}
            icon={weighing || hasLargeText ? undefined : Weight}
            onPress={() => router.push(`/formulas/${encodeURIComponent(formulaId)}/weighing`)}
          />
        </Row>
      }
    >
      <BatchTable
        formula={formula}
        batch={batch}
        header={
          <>
            {weighing && <WeighingInProgressBanner record={weighing} />}
            <BatchSettings formula={formula} />
            <BatchMasses formula={formula} batch={batch} />
            <SafetyBanner
              assessment={assessSafety(composition, SAFETY_TABLES)}
              formulaId={formulaId}
            />
            <ShortageBanner batch={batch} />
            <TooSmallBanner batch={batch} />
          </>
        }
        footer={
          <Column gap="md">
            <EstimatedMaterialsBanner composition={composition} />
            <BatchStrengthSection batch={batch} />
            <BatchCostSection batch={batch} />
            <PastBatches records={records} />
          </Column>
        }
      />
    </Screen>
  );
}
