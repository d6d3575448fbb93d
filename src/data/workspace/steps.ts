/** A long computation. After each unit of work it yields its progress, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

export type ReportProgress = (fraction: number) => void;

/** Chunks run behind a progress bar, and each pause costs a render and a frame. */
const CHUNK_DURATION_MS = 250;

/** Lets the screen paint and handle touches. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `steps` in chunks, and reports the progress and yields to the event loop between them. */
export async function runStepsInChunks<Result>(
  steps: Steps<Result>,
  reportProgress?: ReportProgress,
): Promise<Result> {
  let chunkStartTime = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - chunkStartTime >= CHUNK_DURATION_MS) {
      reportProgress?.(step.value);
      await yieldToEventLoop();
      chunkStartTime = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}

export function runStepsSync<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Maps the progress of `steps` onto the range `start` to `end` of a longer computation. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}
