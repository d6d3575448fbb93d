import { getDefaultPair, selectTrial } from './trial-pair';

const trials = [1, 2, 3].map((trialNumber) => ({
  id: `t${trialNumber}`,
  name: 'Fig',
  trialNumber,
}));

test('pairs a trial with its parent, even when another lies between', () => {
  expect(getDefaultPair({ id: 't3', parentId: 't1' }, trials)).toEqual({ A: 't1', B: 't3' });
});

test('pairs a trial without a parent with the previous one', () => {
  expect(getDefaultPair({ id: 't3', parentId: null }, trials)).toEqual({ A: 't2', B: 't3' });
});

test('pairs the first trial with the next one', () => {
  expect(getDefaultPair({ id: 't1', parentId: null }, trials)).toEqual({ A: 't1', B: 't2' });
});

test('has no pair for a family of one', () => {
  expect(getDefaultPair({ id: 't1', parentId: null }, trials.slice(0, 1))).toBeUndefined();
});

test("swaps the sides when one is given the other's trial", () => {
  expect(selectTrial({ A: 't1', B: 't2' }, 'A', 't2')).toEqual({ A: 't2', B: 't1' });
});
