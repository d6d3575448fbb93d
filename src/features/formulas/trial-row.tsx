import type { ReactElement } from 'react';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { formatTrialLabel } from '@/shared/format/format-formula-names';
import { CardSegment } from '@/shared/ui/card';
import { Column, Row } from '@/shared/ui/layout';
import { listRowStyles } from '@/shared/ui/list-row';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';
import type { TrialEntry } from './list-entries';
import { loadTrialDetails } from './load-trial-details';
import { StatusTags } from './status-tags';
import { SwipeableTrial } from './swipeable-trial';

interface TrialRowProps extends TrialEntry {
  onDelete(formulaId: string): void;
}

export function TrialRow({
  formulaId,
  familyName,
  isLast,
  onDelete,
}: TrialRowProps): ReactElement | null {
  const { formatCount, formatDate } = useFormatter();
  const details = useFocusedQuery((state) => loadTrialDetails(state, formulaId));
  if (!details) return null;

  const { formula, neatMaterials } = details.composition;
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <SwipeableTrial formulaId={formulaId} onDelete={onDelete} style={listRowStyles.row}>
        <Column isFlexible>
          <Row isWrapping>
            <Text variant="bodyMedium">
              {formatTrialLabel(formula)}
              {formula.name !== familyName && ` · ${formula.name}`}
            </Text>
            <StatusTags details={details} />
          </Row>
          <Text variant="secondary" color="textMuted">
            {formatCount(neatMaterials.length, 'material')} ·{' '}
            {formatDate(new Date(formula.updatedAt))}
          </Text>
        </Column>
      </SwipeableTrial>
    </CardSegment>
  );
}
