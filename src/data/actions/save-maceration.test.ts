/** @jest-environment ./test/support/time-zone-environment.js */
import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { selectMaceration } from '../repositories/maceration-repository';
import { saveMaceration } from './save-maceration';

declare function setTimeZone(timeZone: string): void;

const records = { formulas: [buildFormula('fig')] };
const startDate = new Date('2027-01-10T12:00Z');

test.each([
  ['America/Los_Angeles', '2027-01-10T23:30-08:00'],
  ['Australia/Sydney', '2027-01-10T00:30+11:00'],
])('stores the local date, not the UTC date, in %s', async (timeZone, timestamp) => {
  setTimeZone(timeZone);
  const workspace = await createTestWorkspace(records);
  saveMaceration(workspace, 'fig', { startDate: new Date(timestamp), targetDays: 21 });
  expect(selectMaceration(workspace.store.getState().database, 'fig')?.startDate).toBe(
    '2027-01-10',
  );
});

test.each([0, 91])('refuses a target of %d days', async (targetDays) => {
  const workspace = await createTestWorkspace(records);
  expect(() => saveMaceration(workspace, 'fig', { startDate, targetDays })).toThrow(
    'Enter a number from 1 to 90',
  );
});

test('refuses a deleted formula', async () => {
  const workspace = await createTestWorkspace();
  expect(() => saveMaceration(workspace, 'fig', { startDate, targetDays: 21 })).toThrow(
    'This formula has been deleted',
  );
});
