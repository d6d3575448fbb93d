import fc from 'fast-check';
import { buildFormula } from '@test/builders';
import { editorCaseArbitrary, PROPERTY_OPTIONS, skipRefusal } from '@test/editor-arbitraries';
import { sumParts } from './allocate-parts';
import { normalizeParts } from './normalize';
import { replaceParts, type Formula } from './records/formula';

function buildRows(lockedParts: number[], unlockedParts: number[]) {
  return buildFormula('formula', [
    ...lockedParts.map((parts) => ({ materialId: 'hedione', parts, locked: true })),
    ...unlockedParts.map((parts) => ({ materialId: 'hedione', parts })),
  ]);
}

function assertForNormalized(assertion: (parts: number[], formula: Formula) => void) {
  const property = fc.property(editorCaseArbitrary, ({ formula }) => {
    assertion(
      skipRefusal(() => normalizeParts(formula)),
      formula,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('keeps the trace rows of a 1,000-part formula', () => {
  expect(normalizeParts(buildRows([], [600, 399.91, 0.04, 0.05]))).toEqual([
    60, 39.991, 0.004, 0.005,
  ]);
});

test.each([
  ['the locked parts exceed the total', [101], [5], 'Locked parts exceed 100'],
  ['the locked parts equal the total', [10.2, 73.9, 15.9], [5], 'Locked parts already total 100'],
  ['every row is locked', [30, 20], [], 'Every row is locked'],
  ['every unlocked row is 0', [30], [0], 'The unlocked rows are all 0'],
  ['there is no row', [], [], 'Add at least one material'],
])('refuses when %s', (_, lockedParts, unlockedParts, message) => {
  expect(() => normalizeParts(buildRows(lockedParts, unlockedParts))).toThrow(message);
});

describe('for any formula', () => {
  test('reaches the target total exactly', () => {
    assertForNormalized((parts, { targetTotal }) => expect(sumParts(parts)).toBe(targetTotal));
  });

  test('keeps the locked parts', () => {
    assertForNormalized((parts, { items }) => {
      expect(parts).toEqual(items.map((item, index) => (item.locked ? item.parts : parts[index])));
    });
  });

  test('erases no positive row', () => {
    assertForNormalized((parts, { items }) => {
      expect(parts.map(Math.sign)).toEqual(items.map((item) => Math.sign(item.parts)));
    });
  });

  test('changes nothing the second time', () => {
    assertForNormalized((parts, formula) => {
      expect(normalizeParts(replaceParts(formula, parts))).toEqual(parts);
    });
  });
});
