import { RestorePointError } from '../database/storage-errors';
import { describeFailure } from './describe-failure';

test.each([
  "Calling the 'runSync' function has failed\n→ Caused by: Error code 13: database or disk is full",
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “backup.json” because the volume “User” is out of space.',
])('names a full disk: %s', (message) => {
  expect(describeFailure(new Error(message))).toBe("Couldn't save: your phone's storage is full");
});

test("names the cause of a restore point's failure", () => {
  const cause = new Error('database disk image is malformed');

  expect(describeFailure(new RestorePointError('failed', { cause }), "Couldn't copy")).toBe(
    "Couldn't copy: the data on this phone is damaged",
  );
});

test('never shows a raw error', () => {
  expect(describeFailure(new Error('disk I/O error'))).toBe("Couldn't save");
});
