import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useHasLargeText } from '@/shared/theme/use-has-large-text';
import { Button } from '@/shared/ui/button';
import { Row } from '@/shared/ui/layout';
import type { Weighing } from './use-weighing';

interface FooterAction {
  label: string;
  icon?: LucideIcon;
  onPress(): void;
}

/** Both buttons stay mounted from step to step, so that a double tap never acts on the next one. */
export function WeighingFooter({ weighing }: { weighing: Weighing }): ReactElement {
  const hasLargeText = useHasLargeText();
  const secondaryAction = getSecondaryAction(weighing);
  return (
    <Row align="stretch">
      {secondaryAction && (
        <Button
          {...secondaryAction}
          variant="secondary"
          isFlexible={hasLargeText}
          ignoresDoubleTap
        />
      )}
      <Button {...getPrimaryAction(weighing)} isFlexible ignoresDoubleTap />
    </Row>
  );
}

function getPrimaryAction(weighing: Weighing): FooterAction {
  const { currentLine, progress, hasTypedAmount, confirmPour, saveStep, finishBatch } = weighing;
  if (!currentLine) return { label: 'Finish weighing', icon: Check, onPress: finishBatch };
  if (hasTypedAmount) return { label: 'Confirm amount', icon: Check, onPress: confirmPour };
  const { lineIndex, excessGrams } = currentLine;
  if (excessGrams > 0) {
    return { label: 'Scale up', onPress: () => saveStep({ type: 'scaleUp', lineIndex }) };
  }
  const isLastLine = progress.queue.every((line) => line === currentLine);
  return { label: isLastLine ? 'Done' : 'Next material', icon: Check, onPress: confirmPour };
}

/** There is none while an amount is typed: it is already in the bottle, and would go unrecorded. */
function getSecondaryAction(weighing: Weighing): FooterAction | undefined {
  const { currentLine, progress, hasTypedAmount, saveStep } = weighing;
  if (!currentLine || currentLine.isDone || hasTypedAmount) return undefined;
  const { lineIndex, excessGrams, pouredGrams, isSkipped } = currentLine;
  const keepLine = (): void => saveStep({ type: 'keep', lineIndex });
  if (excessGrams > 0) return { label: 'Keep as poured', onPress: keepLine };
  const hasOtherMaterial = progress.queue.some(
    (other) => other !== currentLine && other.line.source !== null,
  );
  if (hasOtherMaterial && !isSkipped) {
    return { label: 'Skip', onPress: () => saveStep({ type: 'skip', lineIndex }) };
  }
  return pouredGrams === 0 ? { label: 'Leave out', onPress: keepLine } : undefined;
}
