import { sanitizeFileName } from './sanitize-file-name';

test.each([
  ['keeps accents and other scripts', 'Été α-Ionone 薔薇.pdf', 'Été α-Ionone 薔薇.pdf'],
  ['removes path separators', '../../Rose/Oud\\2.pdf', 'Rose Oud 2.pdf'],
  ['removes URI delimiters', 'No. 5 #2 at 10%?.csv', 'No. 5 2 at 10.csv'],
  ['removes line breaks', 'Fig\r\nCedar.csv', 'Fig Cedar.csv'],
  ['names a file whose stem has no safe character', '???.json', 'Mouillette.json'],
])('%s', (_, fileName, expectedFileName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedFileName);
});

test('shortens a long name to 255 bytes without splitting a surrogate pair', () => {
  const fileName = sanitizeFileName(`a${'🌹'.repeat(100)}.json`);
  expect(fileName).toBe(`a${'🌹'.repeat(59)}.json`);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
