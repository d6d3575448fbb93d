import { router } from 'expo-router';
import { useState } from 'react';
import { finishWeighing } from '@/data/actions/finish-weighing';
import { recordWeighingStep } from '@/data/actions/record-weighing-step';
import { undoWeighingStep } from '@/data/actions/undo-weighing-step';
import { useRunAction } from '@/data/workspace/use-run-action';
import { parseNumberInput } from '@/shared/format/parse-number-input';
import type { BatchRecord, WeighingStep } from '@/shared/formulation/records/batch-record';
import { createRangeSchema } from '@/shared/formulation/records/field-schemas';
import {
  calculateProgress,
  createPourStep,
  type LineProgress,
  type WeighingProgress,
} from '@/shared/formulation/weighing/weighing-progress';
import { getBatchRecordHref } from '@/shared/routes';
import { useServices } from '@/shared/services';

const typedGramsSchema = createRangeSchema(0.001, 100_000);

/** What the user has chosen or typed since the last step. It is saved only on confirmation. */
interface Draft {
  selectedLineIndex?: number;
  text: string;
  error?: string;
}

const EMPTY_DRAFT: Draft = { text: '' };

export interface Weighing {
  progress: WeighingProgress;
  /** `undefined` when every line is done and none has been reopened. */
  currentLine: LineProgress | undefined;
  draft: Draft;
  hasTypedAmount: boolean;
  changeText(text: string): void;
  selectLine(lineIndex: number): void;
  /** Saves the typed amount, or else the target. On a line with nothing left to add, it corrects the total. */
  confirmPour(): void;
  saveStep(step: WeighingStep): void;
  undoStep(): void;
  finishBatch(): void;
}

/** `onAdvance` is called whenever another line or step is shown. */
export function useWeighing(record: BatchRecord, onAdvance: () => void): Weighing {
  const { locale, playHaptic } = useServices();
  const runAction = useRunAction();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const hasTypedAmount = draft.text !== '';
  const progress = calculateProgress(record);
  const currentLine =
    draft.selectedLineIndex === undefined
      ? progress.queue[0]
      : progress.lines[draft.selectedLineIndex];

  function advanceToLine(selectedLineIndex?: number): void {
    setDraft({ ...EMPTY_DRAFT, selectedLineIndex });
    onAdvance();
  }

  function saveStep(step: WeighingStep): void {
    if (!runAction(recordWeighingStep, record.formulaId, step).isSaved) return;
    playHaptic();
    advanceToLine();
  }

  function confirmPour(): void {
    if (!currentLine) return;
    const { isDone, lineIndex, remainingGrams } = currentLine;
    if (!hasTypedAmount) return isDone ? advanceToLine() : saveStep(createPourStep(currentLine));
    const result = parseNumberInput(draft.text, locale, typedGramsSchema);
    if (!result.isValid) return setDraft({ ...draft, error: result.message });
    if (remainingGrams === 0) saveStep({ type: 'pour', lineIndex, pouredGrams: result.value });
    else saveStep(createPourStep(currentLine, result.value));
  }

  function undoStep(): void {
    const undoneLineIndex = record.steps.at(-1)?.lineIndex;
    if (runAction(undoWeighingStep, record.formulaId).isSaved) advanceToLine(undoneLineIndex);
  }

  function finishBatch(): void {
    const result = runAction(finishWeighing, record.formulaId);
    if (!result.isSaved) return;
    playHaptic();
    router.replace(getBatchRecordHref(result.value));
  }

  return {
    progress,
    currentLine,
    draft,
    hasTypedAmount,
    changeText: (text) => setDraft({ ...draft, text, error: undefined }),
    selectLine: advanceToLine,
    confirmPour,
    saveStep,
    undoStep,
    finishBatch,
  };
}
