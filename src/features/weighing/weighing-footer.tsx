import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Button } from '@/shared/ui/button';
import { Row } from '@/shared/ui/layout';
import type { Weighing } from './use-weighing';

export function WeighingFooter({ weighing }: { weighing: Weighing }): ReactElement {
  const { currentLine, progress, saveStep } = weighing;
  if (!currentLine)
    return <Button label="Finish weighing" icon={Check} onPress={weighing.finish} />;

  const { lineIndex, excessGrams, pouredGrams, isDone, isSkipped } = currentLine;
  const keepLine = (): void => saveStep({ type: 'keep', lineIndex });
  if (excessGrams > 0) {
    return (
      <Row align="stretch">
        <Button isFlexible label="Keep as poured" variant="secondary" onPress={keepLine} />
        <Button
          isFlexible
          label="Scale up"
          onPress={() => saveStep({ type: 'scaleUp', lineIndex })}
        />
      </Row>
    );
  }

  const otherLines = progress.queue.filter((line) => line !== currentLine);
  const canSkip = !isDone && !isSkipped && otherLines.some(({ line }) => line.source !== null);
  const canLeaveOut = !isDone && !canSkip && pouredGrams === 0;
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
        label={weighing.draft.text === '' ? acceptLabel : 'Confirm amount'}
        icon={Check}
        ignoresDoubleTap
        onPress={weighing.confirmPour}
      />
    </Row>
  );
}
