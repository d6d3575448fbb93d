import fc from 'fast-check';
import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { buildFormula } from '@test/builders';
import type { BatchRecord, WeighingStep } from '../records/batch-record';
import type { Formula } from '../records/formula';
import { calculateProgress, createPourStep, getTopUps, overflowsBottle } from './weighing-progress';

function createRecord(parts: number[], fields: Partial<Formula>) {
  const rows = parts.map((value) => ({ materialId: 'hedione', parts: value }));
  const formula = buildFormula('formula', rows, { partsBasis: 'weight', ...fields });
  return buildBatchRecord(formula, { steps: [] });
}

// Targets of 0.500, 0.100 and 0.400 g, then 9 g of carrier.
const RECORD = createRecord([5, 1, 4], { batchMode: 'mass', strengthPercent: 10 });

const pour = (lineIndex: number, pouredGrams: number): WeighingStep => ({
  type: 'pour',
  lineIndex,
  pouredGrams,
});
const skip = (lineIndex: number): WeighingStep => ({ type: 'skip', lineIndex });
const keep = (lineIndex: number): WeighingStep => ({ type: 'keep', lineIndex });
const scaleUp = (lineIndex: number): WeighingStep => ({ type: 'scaleUp', lineIndex });
const replay = (...steps: WeighingStep[]) => calculateProgress({ ...RECORD, steps });
const getQueue = (...steps: WeighingStep[]) => replay(...steps).queue.map((line) => line.lineIndex);

test('offers skipped lines again, in the order of the skips and before the carrier', () => {
  expect(getQueue(skip(1), skip(0))).toEqual([2, 1, 0, 3]);
});

test('stays on an under-poured line, with what is left to add', () => {
  expect(replay(pour(2, 0.35)).queue[0]).toMatchObject({ lineIndex: 2, remainingGrams: 0.05 });
});

test('stays on an over-poured line, with its excess', () => {
  expect(replay(pour(1, 0.13)).queue[0]).toMatchObject({
    lineIndex: 1,
    excessGrams: 0.03,
    remainingGrams: 0,
  });
});

test('scales by 1.3 when 0.100 g is poured as 0.130 g', () => {
  expect(replay(pour(1, 0.13), scaleUp(1)).scaleFactor).toBeCloseTo(1.3, 12);
});

test('tops up only the lines that were already poured', () => {
  expect(getTopUps(replay(pour(0, 0.5), pour(1, 0.13), scaleUp(1)))).toMatchObject([
    { lineIndex: 0, remainingGrams: 0.15 },
  ]);
});

test('leaves the other targets alone when an over-pour is kept', () => {
  const { queue } = replay(pour(1, 0.13), keep(1));
  expect(queue.map((line) => line.remainingGrams)).toEqual([0.5, 0.4, 9]);
});

test('asks nothing more of a kept line that is still above its scaled target', () => {
  expect(getQueue(pour(0, 1), keep(0), pour(1, 0.13), scaleUp(1))).toEqual([2, 3]);
});

test('tops up a kept line that falls below its scaled target', () => {
  const { lines } = replay(pour(0, 0.55), keep(0), pour(1, 0.13), scaleUp(1));
  expect(lines[0]?.remainingGrams).toBe(0.1);
});

test('leaves a line out through a later scale-up', () => {
  expect(getQueue(keep(0), pour(1, 0.13), scaleUp(1))).toEqual([2, 3]);
});

test('offers a line whose target is below one milligram, and accepts it', () => {
  const record = createRecord([0.0001, 1], { batchMode: 'mass', strengthPercent: 10 });
  const step = createPourStep(calculateProgress(record).queue[0]!);
  const { lines } = calculateProgress({ ...record, steps: [step] });
  expect(lines[0]).toMatchObject({ isDone: true, pouredGrams: expect.closeTo(0.0001, 7) });
});

test('has no line for a row of zero parts, or for the carrier of a concentrate', () => {
  expect(createRecord([1, 0], { grade: 'Pure' }).lines).toHaveLength(1);
});

describe('a bottle', () => {
  const record = createRecord([1, 1], {});
  const isOverflowing = (...steps: WeighingStep[]) =>
    overflowsBottle(record, calculateProgress({ ...record, steps }));

  test('holds the batch as planned', () => {
    expect(isOverflowing()).toBe(false);
  });

  test.each([scaleUp(0), keep(0)])('overflows after an over-pour and $type', (step) => {
    expect(isOverflowing(pour(0, 5), step)).toBe(true);
  });
});

/** Adds each error, in milligrams, to one pour, scales up every over-pour, then pours on target. */
function weighWithErrors(record: BatchRecord, errors: number[]) {
  const steps: WeighingStep[] = [];
  const pendingErrors = [...errors];
  for (;;) {
    const progress = calculateProgress({ ...record, steps });
    const [line] = progress.queue;
    if (!line) return progress;
    expect(Math.min(...progress.lines.map((other) => other.remainingGrams))).toBeGreaterThanOrEqual(
      0,
    );
    const addedGrams = Math.max(0.001, line.remainingGrams + (pendingErrors.shift() ?? 0) / 1000);
    steps.push(line.excessGrams > 0 ? scaleUp(line.lineIndex) : createPourStep(line, addedGrams));
  }
}

test("any sequence of over-pours and top-ups ends at the formula's proportions", () => {
  const recordArbitrary = fc
    .tuple(
      fc.array(fc.integer({ min: 5, max: 300 }), { minLength: 1, maxLength: 8 }),
      fc.record({
        batchMode: fc.constantFrom('bottle' as const, 'mass' as const),
        batchGrams: fc.integer({ min: 5, max: 500 }),
      }),
    )
    .map(([parts, fields]) => createRecord(parts, fields));
  const errorsArbitrary = fc.array(fc.oneof(fc.constant(0), fc.integer({ min: -50, max: 200 })), {
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(recordArbitrary, errorsArbitrary, (record, errors) => {
      const { lines, scaleFactor } = weighWithErrors(record, errors);
      for (const { line, pouredGrams } of lines) {
        const halfOfLastDigit = line.source === null ? 0.005 : 0.0005;
        const deviationGrams = Math.abs(pouredGrams - line.targetGrams * scaleFactor);
        expect(deviationGrams).toBeLessThanOrEqual(halfOfLastDigit + 1e-9);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
