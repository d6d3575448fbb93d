import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { removeBatchRecord } from '@/data/actions/remove-batch-record';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import type { LineProgress } from '@/shared/formulation/weighing/weighing-progress';
import type { ColorName } from '@/shared/theme/colors';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { Dialog } from '@/shared/ui/dialog';
import { FormulaCaption } from '@/shared/ui/formula-caption';
import { goBack } from '@/shared/ui/go-back';
import { BackHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';
import { Column, Row } from '@/shared/ui/layout';
import { Meter } from '@/shared/ui/meter';
import { Text } from '@/shared/ui/text';
import type { Weighing } from './use-weighing';

/** With more lines the segments would be too thin to read, and one bar replaces them. */
const MAX_SEGMENT_COUNT = 24;

interface WeighingHeaderProps {
  record: BatchRecord;
  weighing: Weighing;
}

export function WeighingHeader({ record, weighing }: WeighingHeaderProps): ReactElement {
  const runAction = useRunAction();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { currentLine, progress } = weighing;
  const hasSteps = record.steps.length > 0;

  function discardWeighing(): void {
    setIsConfirmingDiscard(false);
    if (runAction(removeBatchRecord, record.id, { restoresStock: false }).isSaved) goBack();
  }

  return (
    <>
      <BackHeader
        title="Weighing"
        actions={
          <IconButton
            icon={Undo2}
            label="Undo last step"
            isDisabled={!hasSteps}
            onPress={weighing.undoStep}
          />
        }
      />
      <Row gap="xs" style={styles.progress}>
        <Column gap="sm" isFlexible>
          <Row gap="lg" justify="space-between">
            <FormulaCaption formula={record.formula} />
            <Text variant="secondaryStrong" isTabular style={styles.position}>
              {currentLine ? `${currentLine.lineIndex + 1} of ${progress.lines.length}` : 'Done'}
            </Text>
          </Row>
          <ProgressBar weighing={weighing} />
        </Column>
        <IconButton
          icon={Trash}
          label="Discard weighing"
          variant="muted"
          isDisabled={!hasSteps}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </Row>
      {isConfirmingDiscard && (
        <Dialog
          title="Discard this weighing?"
          message="The poured amounts are forgotten, and nothing is taken from your stock."
          actions={[{ label: 'Discard', variant: 'danger', onPress: discardWeighing }]}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

function ProgressBar({ weighing }: { weighing: Weighing }): ReactElement {
  const colors = useColors();
  const { lines, queue } = weighing.progress;
  if (lines.length > MAX_SEGMENT_COUNT) {
    return <Meter fraction={1 - queue.length / lines.length} color="successFill" height={5} />;
  }

  function getSegmentColor(line: LineProgress): ColorName {
    if (line === weighing.currentLine) return 'primary';
    if (line.isDone) return 'successFill';
    return line.isSkipped || line.pouredGrams > 0 ? 'warningFill' : 'border';
  }

  return (
    <Row gap="xs" aria-hidden>
      {lines.map((line) => (
        <Column
          key={line.lineIndex}
          isFlexible
          style={[styles.segment, { backgroundColor: colors[getSegmentColor(line)] }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.xs },
  position: { flexShrink: 0 },
  segment: { height: 5, borderRadius: RADIUS.pill },
});
