import { router } from 'expo-router';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { selectBatchRecords } from '@/data/repositories/batch-record-repository';
import { loadComposition } from '@/data/workspace/load-composition';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { calculateBatch } from '@/shared/formulation/batch';
import { hasAromatics } from '@/shared/formulation/composition';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { getFormulaHref, getSheetHref } from '@/shared/routes';
import { useHasLargeText } from '@/shared/theme/use-has-large-text';
import { Button } from '@/shared/ui/button';
import { EstimatedMaterialsBanner } from '@/shared/ui/estimated-materials-banner';
import { BackHeader } from '@/shared/ui/header';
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
  const hasLargeText = useHasLargeText();
  if (!composition) return <NotFoundScreen subject="Formula" />;
  if (!hasAromatics(composition)) {
    return (
      <NoMaterialsScreen title="Batch">
        <PastBatches records={records} />
      </NoMaterialsScreen>
    );
  }

  const { formula } = composition;
  const batch = calculateBatch(composition);
  const weighing = records.find((record) => record.finishedAt === null);
  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title="Batch" formula={formula} />}
      footer={
        <Row align="stretch">
          <Button
            isFlexible={hasLargeText}
            label="Export PDF"
            variant="secondary"
            onPress={() => router.push(getSheetHref(formulaId, 'export'))}
          />
          <Button
            isFlexible
            label={weighing ? 'Resume weighing' : 'Start weighing'}
            icon={weighing || hasLargeText ? undefined : Weight}
            onPress={() => router.push(getFormulaHref(formulaId, 'weighing'))}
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
