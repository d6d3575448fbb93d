import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { removeRow } from '@/data/actions/remove-row';
import { swapRow } from '@/data/actions/swap-row';
import { useOpenRequest } from '@/data/requests/use-request';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { ComposedRow } from '@/shared/formulation/composition';
import { Button } from '@/shared/ui/button';
import { goBack } from '@/shared/ui/go-back';
import { Row } from '@/shared/ui/layout';

export function RowButtons({ row }: { row: ComposedRow }): ReactElement {
  const { id: itemId, formulaId } = row.item;
  const runAction = useRunAction();
  const openRequest = useOpenRequest();

  function openPicker(): void {
    goBack();
    openRequest({
      kind: 'picker',
      title: `Swap ${row.name}`,
      allowsMultiple: false,
      formulaId,
      onPick: ([source]) =>
        source !== undefined && runAction(swapRow, formulaId, itemId, source).isSaved,
    });
  }

  function handleRemove(): void {
    if (runAction(removeRow, formulaId, itemId).isSaved) goBack();
  }

  return (
    <Row>
      <Button label="Swap" icon={Replace} variant="secondary" isFlexible onPress={openPicker} />
      <Button label="Remove" icon={Trash} variant="danger" isFlexible onPress={handleRemove} />
    </Row>
  );
}
