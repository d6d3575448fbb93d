import { roundHalfUp, sumBy } from '../arithmetic';
import { getCarrierDecimals, GRAM_DECIMALS } from '../gram-decimals';
import type { BatchRecord, WeighingLine, WeighingStep } from '../records/batch-record';

interface LineState {
  line: WeighingLine;
  lineIndex: number;
  pouredGrams: number;
  /** The user accepted `pouredGrams` although it is off target; at 0 the line is left out. */
  isKept: boolean;
  /** Lines are offered in ascending order of this; a skip moves the line behind all others. */
  queueOrder: number;
}

export interface LineProgress extends LineState {
  /** After scale-ups, as the scale shows it. */
  targetGrams: number;
  /** What is left to add. Never negative. */
  remainingGrams: number;
  /** An over-pour that awaits the choice between scaling up and keeping it. */
  excessGrams: number;
  isDone: boolean;
  isSkipped: boolean;
}

export interface WeighingProgress {
  scaleFactor: number;
  lines: LineProgress[];
  /** The lines that are not done, in the order in which they are offered. */
  queue: LineProgress[];
  /** The scale's reading. */
  pouredGrams: number;
  /** What the batch will fill once every remainder has been added. */
  finalVolumeMl: number;
}

/** Replays the steps. Undoing a step is therefore only removing it. */
export function calculateProgress({
  lines,
  steps,
}: Pick<BatchRecord, 'lines' | 'steps'>): WeighingProgress {
  const states: LineState[] = lines.map((line, lineIndex) => {
    return { line, lineIndex, pouredGrams: 0, isKept: false, queueOrder: lineIndex };
  });
  let scaleFactor = 1;
  for (const [stepIndex, step] of steps.entries()) {
    const state = states[step.lineIndex];
    if (!state) continue;
    if (step.type === 'pour') state.pouredGrams = step.pouredGrams;
    if (step.type === 'skip') state.queueOrder = lines.length + stepIndex;
    if (step.type === 'scaleUp') {
      scaleFactor = Math.max(scaleFactor, state.pouredGrams / state.line.targetGrams);
      // A kept line that falls short of its new target is topped up; one left out stays out.
      for (const other of states) {
        other.isKept &&=
          other.pouredGrams === 0 || other.pouredGrams >= scaleTarget(other.line, scaleFactor);
      }
    }
    state.isKept = step.type === 'keep' || step.type === 'scaleUp';
  }

  const lineProgress = states.map((state) => compareWithTarget(state, scaleFactor));
  return {
    scaleFactor,
    lines: lineProgress,
    queue: createQueue(lineProgress, steps.at(-1)),
    pouredGrams: sumBy(lineProgress, (progress) => progress.pouredGrams),
    finalVolumeMl: sumBy(
      lineProgress,
      ({ line, pouredGrams, remainingGrams }) =>
        (pouredGrams + remainingGrams) / line.specificGravity,
    ),
  };
}

/** Rounds as the figure is shown. A target below the scale's last digit stays positive. */
function scaleTarget(line: WeighingLine, scaleFactor: number): number {
  const grams = line.targetGrams * scaleFactor;
  const decimals = line.source === null ? getCarrierDecimals(grams) : GRAM_DECIMALS;
  const roundedGrams = roundHalfUp(grams, decimals);
  return roundedGrams > 0 ? roundedGrams : grams;
}

function compareWithTarget(state: LineState, scaleFactor: number): LineProgress {
  const targetGrams = scaleTarget(state.line, scaleFactor);
  const missingGrams =
    state.pouredGrams > 0
      ? roundHalfUp(targetGrams - state.pouredGrams, GRAM_DECIMALS)
      : targetGrams;
  const openGrams = state.isKept ? 0 : missingGrams;
  return {
    ...state,
    targetGrams,
    remainingGrams: Math.max(0, openGrams),
    excessGrams: Math.max(0, -openGrams),
    isDone: openGrams === 0,
    isSkipped: openGrams !== 0 && state.queueOrder !== state.lineIndex,
  };
}

/** A line that was just poured off target comes first, and the carrier last. */
function createQueue(lines: LineProgress[], lastStep: WeighingStep | undefined): LineProgress[] {
  const getOrder = ({ line, lineIndex, queueOrder }: LineProgress): number => {
    if (lastStep?.type === 'pour' && lastStep.lineIndex === lineIndex) return -1;
    return line.source === null ? Infinity : queueOrder;
  };
  return lines.filter((line) => !line.isDone).sort((a, b) => getOrder(a) - getOrder(b));
}

/** Returns the step that adds `addedGrams`, by default all that is left, to the line. */
export function createPourStep(
  { lineIndex, pouredGrams, remainingGrams }: LineProgress,
  addedGrams = remainingGrams,
): WeighingStep {
  return { type: 'pour', lineIndex, pouredGrams: pouredGrams + addedGrams };
}

/** Positive when more than the target was poured; 0 when the scale could not tell them apart. */
export function calculateDeviationGrams({ pouredGrams, targetGrams }: LineProgress): number {
  return pouredGrams > 0 ? roundHalfUp(pouredGrams - targetGrams, GRAM_DECIMALS) : -targetGrams;
}

/** Replays the record as if `step` came next. */
export function previewStep(record: BatchRecord, step: WeighingStep): WeighingProgress {
  return calculateProgress({ lines: record.lines, steps: [...record.steps, step] });
}

/** Judged at the 0.1 mL that is shown. A batch by mass has no bottle. */
export function overflowsBottle({ formula }: BatchRecord, progress: WeighingProgress): boolean {
  return (
    formula.batchMode === 'bottle' && roundHalfUp(progress.finalVolumeMl, 1) > formula.bottleMl
  );
}

/** Returns the lines that hold part of their target. */
export function getTopUps({ lines }: WeighingProgress): LineProgress[] {
  return lines.filter(({ pouredGrams, remainingGrams }) => pouredGrams > 0 && remainingGrams > 0);
}
