import type { ReactElement } from 'react';
import { changeRowDilution } from '@/data/actions/change-row-dilution';
import { useRunAction } from '@/data/workspace/use-run-action';
import { describeDilution } from '@/shared/format/describe-batch';
import type { Batch, BatchLine } from '@/shared/formulation/batch';
import type { Dilution } from '@/shared/formulation/dilute-row';
import type { FormulaHeader } from '@/shared/formulation/records/formula';
import { findWeighableStock } from '@/shared/formulation/weaker-stock';
import { Chip } from '@/shared/ui/chip';
import { Text } from '@/shared/ui/text';
import { useShowToast } from '@/shared/ui/toast-context';
import { useFormatter } from '@/shared/use-formatter';

interface WeakerStockOfferProps {
  line: BatchLine;
  batch: Batch;
  formula: FormulaHeader;
}

export function WeakerStockOffer({ line, batch, formula }: WeakerStockOfferProps): ReactElement {
  const format = useFormatter();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const { name, item } = line.row;
  const stock = findWeighableStock(line, batch, formula);
  if (!stock) {
    return (
      <Text variant="caption" color="textMuted">
        Needs a larger batch
      </Text>
    );
  }

  function switchStock(dilution: Dilution): void {
    const change = { ...dilution, keepsNeatAmount: true };
    if (!runAction(changeRowDilution, formula.id, item.id, change).isSaved) return;
    showToast({
      message: `${name} is now ${describeDilution(dilution, format)}, at the same neat amount`,
    });
  }

  const label = `Use ${format.formatNumber(stock.dilutionPercent)}% stock`;
  return (
    <Chip
      label={label}
      accessibilityLabel={`${label} of ${name}`}
      onPress={() => switchStock(stock)}
    />
  );
}
