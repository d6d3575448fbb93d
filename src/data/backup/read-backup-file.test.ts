import { buildBackupText } from '@test/backup-builders';
import { buildFormula } from '@test/builders';
import { readBackupFile } from './read-backup-file';

const text = buildBackupText({ formulas: [buildFormula('Thé vert')] });

function buildFile(bytes: Uint8Array) {
  return { name: 'backup.json', byteCount: bytes.length, readBytes: async () => bytes };
}

test.each(['utf8', 'utf16le'] as const)('reads %s with a byte order mark', async (encoding) => {
  const { formulas } = await readBackupFile(buildFile(Buffer.from(`\ufeff${text}`, encoding)));

  expect(formulas[0].name).toBe('Thé vert');
});

test('refuses a legacy encoding instead of garbling its accents', async () => {
  const file = buildFile(Buffer.from(text, 'latin1'));

  await expect(readBackupFile(file)).rejects.toThrow('save it again as UTF-8');
});

test('refuses a file over 100 MB without reading it', async () => {
  const file = { name: 'backup.json', byteCount: 100_000_001, readBytes: jest.fn() };

  await expect(readBackupFile(file)).rejects.toThrow('at most 100 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});
