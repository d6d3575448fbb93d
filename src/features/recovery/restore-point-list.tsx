import type { ReactElement } from 'react';
import type { RestorePoint, RestorePointReason } from '@/data/restore-points/restore-point';
import { formatRelativeTime } from '@/shared/format/format-relative-time';
import { ListCard } from '@/shared/ui/card';
import { ListRow } from '@/shared/ui/list-row';
import { useFormatter } from '@/shared/use-formatter';
import { useToday } from '@/shared/use-today';

const REASON_LINES: Record<RestorePointReason, string> = {
  automatic: '',
  import: '\nBefore importing a backup',
  restore: '\nBefore restoring',
  migration: '\nBefore an app update',
};

interface RestorePointListProps {
  points: RestorePoint[];
  /** `description` reads "from today, 14:05, with 12 formulas and 3 custom materials". */
  onSelect(point: RestorePoint, description: string): void;
}

export function RestorePointList({ points, onSelect }: RestorePointListProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <ListCard>
      {points.map((point) => {
        const time = formatRelativeTime(new Date(point.createdAt), today, formatter);
        const formulas = formatter.formatCount(point.formulaCount, 'formula');
        const materials = formatter.formatCount(point.materialCount, 'custom material');
        return (
          <ListRow
            key={point.fileName}
            title={time.replace(/^./, (first) => first.toUpperCase())}
            subtitle={`${formulas} · ${materials}${REASON_LINES[point.reason]}`}
            onPress={() => onSelect(point, `from ${time}, with ${formulas} and ${materials}`)}
          />
        );
      })}
    </ListCard>
  );
}
