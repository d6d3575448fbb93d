import { buildBatchRecord } from '@dev/workspaces/build-batch-record';
import { buildPerfume, SAFETY_MATERIALS } from '@test/safety-fixtures';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { findExceededLimits } from './exceeded-limits';
import { calculateProgress } from './weighing-progress';

const materialsById = new Map(SAFETY_MATERIALS.map((material) => [material.id, material]));

// Exactly at eugenol's limit of 2.5%: 0.2505 g of it, 1.7535 g of filler and 8.016 g of carrier.
const formula = buildPerfume([{ materialId: 'eugenol', parts: 12.5 }], { batchGrams: 10.02 });
const { lines } = buildBatchRecord(formula, { materials: SAFETY_MATERIALS, steps: [] });

function findExceededNames(...steps) {
  const progress = calculateProgress({ lines, steps });
  return findExceededLimits(progress, materialsById, SAFETY_TABLES).map(({ name }) => name);
}

const buildPourStep = (lineIndex, pouredGrams) => ({ type: 'pour', lineIndex, pouredGrams });

test('ignores the rounding of a target to the milligram', () => {
  expect(findExceededNames(buildPourStep(0, 0.251))).toEqual([]);
});

test('finds a limit that an over-pour exceeds', () => {
  expect(findExceededNames(buildPourStep(0, 0.3))).toEqual(['Eugenol']);
});

test('finds none once the batch is scaled up', () => {
  expect(findExceededNames(buildPourStep(0, 0.3), { type: 'scaleUp', lineIndex: 0 })).toEqual([]);
});

test('counts an under-pour as topped up', () => {
  expect(findExceededNames(buildPourStep(2, 4))).toEqual([]);
});

test('finds a limit that is exceeded because the carrier was kept short', () => {
  expect(findExceededNames(buildPourStep(2, 4), { type: 'keep', lineIndex: 2 })).toEqual([
    'Eugenol',
  ]);
});
