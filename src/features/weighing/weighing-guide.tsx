import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import { previewStep } from '@/shared/formulation/weighing/weighing-progress';
import { useServices } from '@/shared/services';
import { Screen } from '@/shared/ui/screen';
import { AllWeighedCard, CurrentLineCard } from './current-line-card';
import { ExceededLimitsBanner } from './exceeded-limits-banner';
import { LineList, listOtherLines, listTopUps, type LineListEntry } from './line-list';
import { useWeighing } from './use-weighing';
import { BatchSizeBanner, OverPourBanner, RemainderBanner } from './weighing-banners';
import { WeighingFooter } from './weighing-footer';
import { WeighingHeader } from './weighing-header';

interface WeighingGuideProps {
  record: BatchRecord;
  /** Shown above the first material. */
  warning?: ReactNode;
}

export function WeighingGuide({ record, warning }: WeighingGuideProps): ReactElement {
  const { keepScreenAwake } = useServices();
  useFocusEffect(useCallback(() => keepScreenAwake(), [keepScreenAwake]));
  const listRef = useRef<FlashListRef<LineListEntry>>(null);
  const weighing = useWeighing(record, () => listRef.current?.scrollToOffset({ offset: 0 }));
  const { progress, currentLine } = weighing;
  const scaledProgress = currentLine?.excessGrams
    ? previewStep(record, { type: 'scaleUp', lineIndex: currentLine.lineIndex })
    : undefined;

  return (
    <Screen
      isScrollable={false}
      header={<WeighingHeader record={record} weighing={weighing} />}
      footer={<WeighingFooter weighing={weighing} />}
    >
      <LineList
        ref={listRef}
        entries={
          scaledProgress ? listTopUps(scaledProgress) : listOtherLines(progress, currentLine)
        }
        onSelect={scaledProgress ? undefined : weighing.selectLine}
      >
        {warning}
        {currentLine ? (
          <CurrentLineCard current={currentLine} weighing={weighing} />
        ) : (
          <AllWeighedCard progress={progress} />
        )}
        {currentLine && <RemainderBanner current={currentLine} weighing={weighing} />}
        {currentLine && scaledProgress ? (
          <OverPourBanner record={record} current={currentLine} scaledProgress={scaledProgress} />
        ) : (
          <BatchSizeBanner record={record} progress={progress} />
        )}
        {record.steps.length > 0 && <ExceededLimitsBanner progress={progress} />}
      </LineList>
    </Screen>
  );
}
