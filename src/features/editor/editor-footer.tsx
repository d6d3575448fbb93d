import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { addRows } from '@/data/actions/add-rows';
import { normalizeFormula } from '@/data/actions/normalize-formula';
import { useOpenRequest } from '@/data/requests/use-request';
import { useRunAction } from '@/data/workspace/use-run-action';
import { sumParts } from '@/shared/formulation/allocate-parts';
import { getParts } from '@/shared/formulation/normalize';
import type { Formula } from '@/shared/formulation/records/formula';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/button';
import { Icon } from '@/shared/ui/icon';
import { Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useFormatter } from '@/shared/use-formatter';
import { BasisDialog } from './basis-dialog';

/** In points at the default text size. Below it, the Add material label is shortened. */
const FULL_LABEL_MIN_WIDTH = 388;

export function EditorFooter({ formula }: { formula: Formula }): ReactElement {
  const { id: formulaId, partsBasis, targetTotal } = formula;
  const runAction = useRunAction();
  const openRequest = useOpenRequest();
  const { formatAmount } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const [isBasisOpen, setIsBasisOpen] = useState(false);
  const totalParts = sumParts(getParts(formula));

  function openPicker(): void {
    openRequest({
      kind: 'picker',
      title: 'Add material',
      allowsMultiple: true,
      formulaId,
      onPick: (sources) => runAction(addRows, formulaId, sources).isSaved,
    });
  }

  return (
    <Row isWrapping>
      <Touchable
        aria-label={`Parts by ${partsBasis}, total ${formatAmount(totalParts)}`}
        accessibilityHint="Changes what one part measures"
        onPress={() => setIsBasisOpen(true)}
        style={styles.total}
      >
        <Row gap="xs">
          <Text variant="caption" color="textMuted">{`By ${partsBasis}`}</Text>
          <Icon icon={ChevronDown} color="textMuted" size={14} />
        </Row>
        <Text variant="figure" isTabular>
          {formatAmount(totalParts)}
        </Text>
      </Touchable>
      <Row isWrapping style={styles.buttons}>
        <Button
          label="Normalize"
          variant="secondary"
          isDisabled={totalParts === targetTotal || formula.items.length === 0}
          onPress={() => runAction(normalizeFormula, formulaId)}
        />
        <Button
          label={width / fontScale >= FULL_LABEL_MIN_WIDTH ? 'Add material' : 'Add'}
          accessibilityLabel="Add material"
          icon={Plus}
          onPress={openPicker}
        />
      </Row>
      {isBasisOpen && <BasisDialog formula={formula} onClose={() => setIsBasisOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  buttons: { maxWidth: '100%' },
});
