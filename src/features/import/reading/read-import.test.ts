import fc from 'fast-check';
import { reviewImport, summarizeImport } from '@test/review-import';
import { RefusalError } from '@/shared/refusal-error';
import { createRecords } from '../review/create-records';
import { decodeImportFile } from './decode-import-file';

describe('files', () => {
  const TEXT = 'Matière;Quantité\r\nMousse de chêne;2,5\r\nFève tonka résinoïde;1\r\n';

  test.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
    ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ])('reads %s', (_, bytes) => {
    expect(summarizeImport(decodeImportFile(bytes)).rows).toEqual([
      'Mousse de chêne = 2.5',
      'Fève tonka résinoïde = 1',
    ]);
  });

  test.each([
    ['PK\x03\x04rest', 'save the sheet as CSV'],
    ['\xd0\xcf\x11\xe0rest', 'save the sheet as CSV'],
    ['%PDF-1.7', 'not plain text'],
    [' \n', 'is empty'],
  ])('refuses %j', (content, message) => {
    expect(() => decodeImportFile(Buffer.from(content, 'latin1'))).toThrow(message);
  });
});

describe('Perfumers Vault JSON', () => {
  const ROW = {
    fid: 'a',
    name: 'Moss',
    ingredient: 'Calone',
    quantity: '1.250',
    concentration: 10,
    dilutant: 'DPG',
  };

  test('reads concentration as the dilution, and keeps formulas of one name apart', () => {
    expect(
      summarizeImport(JSON.stringify({ formulas: [ROW, { ...ROW, fid: 'b', quantity: 500 }] })),
    ).toEqual({
      names: ['Moss', 'Moss'],
      rows: ['Calone = 1.25 @ 10 DPG', 'Calone = 500 @ 10 DPG'],
      problems: [],
    });
  });

  test('reports a row that was excluded from the calculation', () => {
    const text = JSON.stringify({ formulas: [{ ...ROW, exclude_from_calculation: 1 }] });
    expect(summarizeImport(text).problems).toEqual([
      'is excluded from the calculation in Perfumers Vault',
    ]);
  });

  test.each([
    ['{"formulas": [', 'incomplete or damaged'],
    ['{"recipes": []}', 'neither a Mouillette backup nor'],
    [`${'{"a":'.repeat(50_000)}1${'}'.repeat(50_000)}`, 'JSON file'],
  ])('refuses other JSON (%#)', (text, message) => {
    expect(() => reviewImport(text)).toThrow(message);
  });
});

describe('arbitrary text', () => {
  const FRAGMENTS = [
    ...[
      'Hedione',
      'DPG',
      'Total',
      'Top:',
      'Name',
      'Grams',
      'Dilution',
      'Formula',
      'Price',
      'V1',
      'in',
      'g',
      'drops',
    ],
    ...[
      '1',
      '0,5',
      '1,000',
      '1e999',
      '10%',
      '0%',
      '\n',
      '\n',
      '\n',
      ' ',
      ' ',
      ',',
      ';',
      '\t',
      '|',
      '"',
      '(',
      ')',
      '-',
      '{',
    ],
  ];

  function readOrRefuse(text: string) {
    try {
      return reviewImport(text);
    } catch (error) {
      if (error instanceof RefusalError) return undefined;
      throw error;
    }
  }

  test('is refused or yields records with finite amounts', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 200 }),
      fc
        .array(fc.constantFrom(...FRAGMENTS), { maxLength: 60, size: 'max' })
        .map((parts) => parts.join('')),
    );
    const services = { createId: () => 'id', getCurrentTime: () => new Date(0) };
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const review = readOrRefuse(text);
        const items = review
          ? createRecords(review, 1, services).formulas.flatMap((formula) => formula.items)
          : [];
        return items.every(({ parts }) => parts >= 0 && parts <= 1_000_000);
      }),
      { seed: 6, numRuns: 1500 },
    );
  });

  // A pattern with quadratic backtracking would run these into the test's timeout.
  test.each([' ', '1', '1,', '(', '%', '10% ', '"', '-', 'top ', ' – '])(
    'ends on a long run of %j, as a line and as a cell',
    (fragment) => {
      const run = fragment.repeat(100_000);
      const texts = [
        `Calone 1\na${run}b`,
        `Name;Grams;Dilution;Tier\n${`a${run}b;`.repeat(3)}a${run}b`,
        `Name;Price;CAS;Stock\n${`a${run}b;`.repeat(3)}a${run}b`,
      ];
      expect(() => texts.forEach(readOrRefuse)).not.toThrow();
    },
  );
});
