import { allocateParts } from './allocate-parts';

test('gives the leftover millionth to the first of equal rows', () => {
  expect(allocateParts([1, 1, 1], 100)).toEqual([33.333334, 33.333333, 33.333333]);
});

test('gives the leftover millionth to the largest remainder', () => {
  expect(allocateParts([1, 2], 100)).toEqual([33.333333, 66.666667]);
});

test('takes the minimum of trace rows from the largest row', () => {
  expect(allocateParts([1e6, 1e-6, 1e-6], 100)).toEqual([99.999998, 0.000001, 0.000001]);
});

test('leaves a row of 0 at 0', () => {
  expect(allocateParts([0, 3], 1000)).toEqual([0, 1000]);
});

test('refuses a total with fewer millionths than rows', () => {
  expect(() => allocateParts([1, 1, 1], 0.000002)).toThrow('too little to share');
});
