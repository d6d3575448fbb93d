import PackageOpen from 'lucide-react-native/icons/package-open';
import Pipette from 'lucide-react-native/icons/pipette';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { describeBatchSize } from '@/shared/format/describe-batch';
import type { Batch } from '@/shared/formulation/batch';
import { findShortages } from '@/shared/formulation/batch-cost';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import { isTooSmallToWeigh, MIN_WEIGHABLE_GRAMS } from '@/shared/formulation/weaker-stock';
import { calculateProgress } from '@/shared/formulation/weighing/weighing-progress';
import { Banner } from '@/shared/ui/banner';
import { useFormatter } from '@/shared/use-formatter';

const MAX_NAMED_SHORTAGE_COUNT = 3;

export function WeighingInProgressBanner({ record }: { record: BatchRecord }): ReactElement {
  const format = useFormatter();
  const { lines, queue } = calculateProgress(record);
  return (
    <Banner
      icon={Weight}
      title="Weighing in progress"
      message={`${lines.length - queue.length} of ${lines.length} done, for ${describeBatchSize(record.formula, format)}. Later edits don't change it.`}
    />
  );
}

export function ShortageBanner({ batch }: { batch: Batch }): ReactElement | null {
  const { formatCount, formatGrams } = useFormatter();
  const shortages = findShortages(batch, useWorkspaceField('inventoryByMaterialId'));
  if (shortages.length === 0) return null;

  const descriptions = shortages
    .slice(0, MAX_NAMED_SHORTAGE_COUNT)
    .map(
      ({ material, neededGrams, stockGrams }) =>
        `${material.name}: needs ${formatGrams(neededGrams)}\u00A0g, you have ${formatGrams(stockGrams)}\u00A0g`,
    );
  if (shortages.length > descriptions.length) descriptions.push('The rest are marked below');
  return (
    <Banner
      tone="warning"
      icon={PackageOpen}
      title={`Short of ${formatCount(shortages.length, 'material')}`}
      message={descriptions.join('\n')}
    />
  );
}

export function TooSmallBanner({ batch }: { batch: Batch }): ReactElement | null {
  const { formatCount, formatGrams } = useFormatter();
  const rowCount = batch.lines.filter(({ grams }) => isTooSmallToWeigh(grams)).length;
  if (rowCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={Pipette}
      title={`${formatCount(rowCount, 'row')} under ${formatGrams(MIN_WEIGHABLE_GRAMS)} g`}
      message="Use a weaker stock or make a larger batch."
    />
  );
}
