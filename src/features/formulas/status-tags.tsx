import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { getMacerationStatus } from '@/shared/formulation/maceration-status';
import type { Maceration } from '@/shared/formulation/records/maceration';
import { Tag } from '@/shared/ui/tag';
import { useFormatter } from '@/shared/use-formatter';
import { useToday } from '@/shared/use-today';
import type { TrialDetails } from './load-trial-details';

export function StatusTags({ details }: { details: TrialDetails }): ReactElement {
  const { formatCount } = useFormatter();
  const { maceration, overCeilingCount, accordUsageCount, isBeingWeighed } = details;
  return (
    <>
      {isBeingWeighed && <Tag label="Weighing" tone="warning" icon={Weight} />}
      {maceration && <MacerationTag maceration={maceration} />}
      {overCeilingCount > 0 && (
        <Tag label={`${overCeilingCount} over ceiling`} tone="danger" icon={TriangleAlert} />
      )}
      {accordUsageCount > 0 && (
        <Tag label={`Used in ${formatCount(accordUsageCount, 'formula')}`} />
      )}
    </>
  );
}

function MacerationTag({ maceration }: { maceration: Maceration }): ReactElement {
  const { formatCount } = useFormatter();
  const status = getMacerationStatus(maceration, useToday());
  if (status.phase === 'ready') return <Tag label="Ready" tone="success" icon={Check} />;
  const label =
    status.phase === 'scheduled'
      ? `Starts in ${formatCount(status.daysUntilStart, 'day')}`
      : `${formatCount(status.daysLeft, 'day')} left`;
  return <Tag label={label} icon={Hourglass} />;
}
