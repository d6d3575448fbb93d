import { useState, type ReactElement } from 'react';
import { expandAccordRow } from '@/data/actions/expand-accord-row';
import { setRowShare } from '@/data/actions/set-row-share';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { ComposedRow } from '@/shared/formulation/composition';
import { createRangeSchema } from '@/shared/formulation/records/field-schemas';
import { ListCard } from '@/shared/ui/card';
import { goBack } from '@/shared/ui/go-back';
import { ListRow } from '@/shared/ui/list-row';
import { useFormatter } from '@/shared/use-formatter';
import { formatShares } from '../format-shares';
import { PercentDialog } from './percent-dialog';

const SHARE_DIGIT_COUNT = 4;
const shareSchema = createRangeSchema(0, 100);

export function AmountCard({ row }: { row: ComposedRow }): ReactElement {
  const { id: itemId, formulaId, parts } = row.item;
  const runAction = useRunAction();
  const formatter = useFormatter();
  const [isShareOpen, setIsShareOpen] = useState(false);

  function expandRow(): void {
    if (runAction(expandAccordRow, formulaId, itemId).isSaved) goBack();
  }

  return (
    <>
      <ListCard>
        <ListRow
          title="Set share"
          subtitle={`${formatter.formatAmount(parts)} parts · ${formatShares(row, formatter)}`}
          onPress={() => setIsShareOpen(true)}
        />
        {row.accord && (
          <ListRow
            title="Expand into rows"
            subtitle="Replaces the accord with its materials"
            onPress={expandRow}
          />
        )}
      </ListCard>
      {isShareOpen && (
        <PercentDialog
          title="Set share"
          message="The other unlocked rows make room and keep their ratios. The total stays the same."
          label="Share"
          value={Number(row.share.toPrecision(SHARE_DIGIT_COUNT))}
          schema={shareSchema}
          onConfirm={(share) => runAction(setRowShare, formulaId, itemId, share)}
          onClose={() => setIsShareOpen(false)}
        />
      )}
    </>
  );
}
