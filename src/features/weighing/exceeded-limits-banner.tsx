import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { useWorkspaceField } from '@/data/workspace/use-query';
import type { NumberFormatter } from '@/shared/format/number-formatter';
import type { SafetyLine } from '@/shared/formulation/safety/assess-safety';
import { formatLevel } from '@/shared/formulation/safety/describe-levels';
import { findExceededLimits } from '@/shared/formulation/weighing/exceeded-limits';
import type { WeighingProgress } from '@/shared/formulation/weighing/weighing-progress';
import { Banner } from '@/shared/ui/banner';
import { useFormatter } from '@/shared/use-formatter';

const MAX_NAMED_LIMIT_COUNT = 3;

/** Screens the poured amounts, which the formula's own verdict knows nothing of. */
export function ExceededLimitsBanner({
  progress,
}: {
  progress: WeighingProgress;
}): ReactElement | null {
  const format = useFormatter();
  const lines = findExceededLimits(progress, useWorkspaceField('materialsById'), SAFETY_TABLES);
  if (lines.length === 0) return null;

  const descriptions = lines
    .slice(0, MAX_NAMED_LIMIT_COUNT)
    .map((line) => describeExcess(line, format));
  const omittedCount = lines.length - descriptions.length;
  if (omittedCount > 0) descriptions.push(`And ${omittedCount} more`);
  return (
    <Banner
      tone="danger"
      icon={ShieldAlert}
      title={`As poured, over ${format.formatCount(lines.length, 'safety limit')}`}
      message={descriptions.join('\n')}
    />
  );
}

function describeExcess(line: SafetyLine, format: NumberFormatter): string {
  if (line.limitPercent === 0) return `${line.name} is prohibited`;
  return `${line.name}: ${formatLevel(line, format)} of ${format.formatNumber(line.limitPercent)}%`;
}
