import Scaling from 'lucide-react-native/icons/scaling';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { NumberFormatter } from '@/shared/format/number-formatter';
import { sumBy } from '@/shared/formulation/arithmetic';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import {
  getTopUps,
  overflowsBottle,
  type LineProgress,
  type WeighingProgress,
} from '@/shared/formulation/weighing/weighing-progress';
import { Banner } from '@/shared/ui/banner';
import { useFormatter } from '@/shared/use-formatter';
import { formatLineGrams } from './describe-line';
import type { Weighing } from './use-weighing';

interface OverPourBannerProps {
  record: BatchRecord;
  current: LineProgress;
  /** The weighing as it would be after scaling up. */
  scaledProgress: WeighingProgress;
}

export function OverPourBanner({
  record,
  current,
  scaledProgress,
}: OverPourBannerProps): ReactElement {
  const format = useFormatter();
  const percent = format.formatNumber((current.excessGrams / current.targetGrams) * 100, 1);
  const topUpCount = getTopUps(scaledProgress).length;
  const topUps = topUpCount > 0 ? ` and top up ${format.formatCount(topUpCount, 'material')}` : '';
  const overflow = overflowsBottle(record, scaledProgress)
    ? ` Scaled up, it won't fit the ${record.formula.bottleMl} mL bottle.`
    : '';
  const size = formatFinalSize(record, scaledProgress, format);
  return (
    <Banner
      tone="warning"
      title={`${format.formatGrams(current.excessGrams)} g over (${percent}%)`}
      message={`Scale the batch to ${size}${topUps}, or keep it as poured.${overflow}`}
    />
  );
}

interface RemainderBannerProps {
  current: LineProgress;
  weighing: Weighing;
}

/** For a line that holds part of its target, after an under-pour or a scale-up. */
export function RemainderBanner({ current, weighing }: RemainderBannerProps): ReactElement | null {
  const format = useFormatter();
  const { line, lineIndex, pouredGrams, remainingGrams, targetGrams } = current;
  if (pouredGrams === 0 || remainingGrams === 0) return null;
  const formatMass = (grams: number): string => `${formatLineGrams(line, grams, format)} g`;
  const keepLine = (): void => weighing.saveStep({ type: 'keep', lineIndex });
  return (
    <Banner
      title={`${formatMass(remainingGrams)} left to add`}
      message={`${formatMass(pouredGrams)} of ${formatMass(targetGrams)} is in.`}
      action={weighing.hasTypedAmount ? undefined : { label: 'Keep as poured', onPress: keepLine }}
    />
  );
}

interface BatchSizeBannerProps {
  record: BatchRecord;
  progress: WeighingProgress;
}

/** Renders nothing while the batch has its planned size. */
export function BatchSizeBanner({ record, progress }: BatchSizeBannerProps): ReactElement | null {
  const format = useFormatter();
  const isScaled = progress.scaleFactor > 1;
  const isOverflowing = overflowsBottle(record, progress);
  if (!isScaled && !isOverflowing) return null;

  const size = formatFinalSize(record, progress, format);
  const scaledTitle = `Scaled up to ${size} (× ${format.formatNumber(progress.scaleFactor, 3)})`;
  return (
    <Banner
      tone={isOverflowing ? 'warning' : 'neutral'}
      icon={isOverflowing ? TriangleAlert : Scaling}
      title={isScaled ? scaledTitle : `This batch makes ${size}`}
      message={
        isOverflowing
          ? `That is more than the ${record.formula.bottleMl} mL bottle holds.`
          : undefined
      }
    />
  );
}

function formatFinalSize(
  { formula }: BatchRecord,
  { finalVolumeMl, lines }: WeighingProgress,
  { formatNumber }: NumberFormatter,
): string {
  if (formula.batchMode === 'bottle') return `${formatNumber(finalVolumeMl, 1)} mL`;
  const finalGrams = sumBy(lines, (line) => line.pouredGrams + line.remainingGrams);
  return `${formatNumber(finalGrams, 2)} g`;
}
