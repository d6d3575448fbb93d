import { sanitizeFileName } from './sanitize-file-name';

test.each([
  ['keeps accents and other scripts', 'Été α-Ionone 薔薇.pdf', 'Été α-Ionone 薔薇.pdf'],
  ['removes path separators', '../../Rose/Oud\\2.pdf', 'Rose Oud 2.pdf'],
  ['removes URI delimiters', 'No. 5 #2 at 10%?.csv', 'No. 5 2 at 10.csv'],
  ['removes what an Android file URI cannot hold', 'Rose [v2]^.pdf', 'Rose v2.pdf'],
  ['removes line breaks', 'Fig\r\nCedar.csv', 'Fig Cedar.csv'],
  ['names a file whose stem has no safe character', '???.json', 'Mouillette.json'],
])('%s', (_, fileName, expectedFileName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedFileName);
});

test('shortens a long name to at most 255 bytes', () => {
  expect(Buffer.byteLength(sanitizeFileName(`${'薔'.repeat(100)}.json`))).toBeLessThanOrEqual(255);
});

test('never shortens a name inside a surrogate pair', () => {
  expect(sanitizeFileName(`a${'🌹'.repeat(100)}.json`)).toBe(`a${'🌹'.repeat(39)}.json`);
});
