import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useHasLargeText } from '@/shared/theme/use-has-large-text';
import { Button } from '@/shared/ui/button';
import { Row } from '@/shared/ui/layout';
import type { Weighing } from './use-weighing';

export function WeighingFooter({ weighing }: { weighing: Weighing }): ReactElement {
  const { currentLine, progress, hasTypedAmount, saveStep } = weighing;
  const hasLargeText = useHasLargeText();
  if (!currentLine) {
    return <Button label="Finish weighing" icon={Check} onPress={weighing.finish} />;
  }

  const { lineIndex, excessGrams, pouredGrams, isDone, isSkipped } = currentLine;
  const keepLine = (): void => saveStep({ type: 'keep', lineIndex });
  if (excessGrams > 0 && !hasTypedAmount) {
    return (
      <Row align="stretch">
        <Button
          isFlexible={hasLargeText}
          label="Keep as poured"
          variant="secondary"
          onPress={keepLine}
        />
        <Button
          isFlexible
          label="Scale up"
          onPress={() => saveStep({ type: 'scaleUp', lineIndex })}
        />
      </Row>
    );
  }

  const otherLines = progress.queue.filter((line) => line !== currentLine);
  // Skipping or leaving out would drop a typed amount that is already in the bottle.
  const canDefer = !isDone && !hasTypedAmount;
  const canSkip = canDefer && !isSkipped && otherLines.some(({ line }) => line.source !== null);
  const canLeaveOut = canDefer && !canSkip && pouredGrams === 0;
  const acceptLabel = otherLines.length > 0 ? 'Next material' : 'Done';
  return (
    <Row align="stretch">
      {canSkip && (
        <Button
          label="Skip"
          variant="secondary"
          onPress={() => saveStep({ type: 'skip', lineIndex })}
        />
      )}
      {canLeaveOut && <Button label="Leave out" variant="secondary" onPress={keepLine} />}
      <Button
        isFlexible
        label={hasTypedAmount ? 'Confirm amount' : acceptLabel}
        icon={Check}
        ignoresDoubleTap
        onPress={weighing.confirmPour}
      />
    </Row>
  );
}
