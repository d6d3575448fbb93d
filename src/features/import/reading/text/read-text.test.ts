import { reviewImport, summarizeImport } from '@test/review-import';

const TWO_ROWS = ['Calone = 40', 'Indole = 60'];

describe('titles, headings and totals', () => {
  test.each([
    ['Sea breeze\nCalone 40\nIndole 60', 'Sea breeze'],
    ['# Santal 33\nCalone 40\nIndole 60', 'Santal 33'],
    ['**Sea breeze**\n-----\nCalone 40\nIndole 60\n=====\nTOTAL: 100', 'Sea breeze'],
    ['Formula: Santal 33\nDate: 12/03/2024\nCalone 40\nIndole 60', 'Santal 33'],
    ['Chypre No. 5\nCalone 40\nIndole 60', 'Chypre No. 5'],
    ['Chypre v2\nCalone 40\nIndole 60', 'Chypre v2'],
    ['Rose trial 4\nCalone 40\nIndole 60', 'Rose trial 4'],
    ['Rose accord (2021)\n\nCalone 40\nIndole 60', 'Rose accord (2021)'],
    ['Fougère 1882\nTop notes\nCalone 40\nBase notes\nIndole 60', 'Fougère 1882'],
    ['Fougère 1882\n\n40 Calone\n60 Indole', 'Fougère 1882'],
    ['Santal 33\n\nCalone 40\nIndole 60\nTotal 100', 'Santal 33'],
    ['Sea breeze:\nIngredient Parts\nCalone 40\nIndole 60\n100 total', 'Sea breeze'],
    ['Sea breeze\nCalone 40\nIndole 60\n----\n100', 'Sea breeze'],
    ['Calone 40\nIndole 60\nTotal weight: 100 g', 'Untitled'],
    ['Calone 40 g\nIndole 60 g\nTotal 100%', 'Untitled'],
    ['1 Calone 40\n2 Indole 60', 'Untitled'],
    ['1\tCalone\t40\n2\tIndole\t60', 'Untitled'],
    ['Calone 40, Indole 60', 'Untitled'],
    ['Calone,40\nIndole,60', 'Untitled'],
    ['"Calone";"40"\n"Indole";"60"', 'Untitled'],
    ['Top (40%):\nCalone 40\nSubtotal 40\n\nBase notes - 60%\nIndole 60\nTotal 100', 'Untitled'],
  ])('reads %j', (text, name) => {
    expect(summarizeImport(text)).toEqual({ names: [name], rows: TWO_ROWS, problems: [] });
  });

  test.each([
    'TOP NOTES\nA1 1\nMiddle notes:\nB1 1\n--- Base ---\nC1 1',
    'Top: A1 1\nHeart: B1 1\nDrydown: C1 1',
    '[Top]\nA1 1\n(Heart)\nB1 1\n## Base note\nC1 1',
    'Notes de tête\nA1 1\nNotes de cœur\nB1 1\nFond\nC1 1',
    'A1 1 (top)\nB1 1 - middle\nC1 1 [base]',
    'A1 (top) 1\nB1 (heart) 1\nC1 (base) 1',
  ])('takes the tiers from %j', (text) => {
    const rows = reviewImport(text).formulas[0].rows.map(({ name, tier }) => `${name} ${tier}`);
    expect(rows).toEqual(['A1 Top', 'B1 Heart', 'C1 Base']);
  });

  test.each(['Santal 33\n', 'Cologne (100 g)'])('asks whether %j is the title', (line) => {
    expect(summarizeImport(`${line}\nCalone 40\nIndole 60`).problems).toEqual([
      'could be the title or a row',
    ]);
  });

  test('does not take a first row without an amount for the title', () => {
    expect(summarizeImport('Rose oxide - traces\nCalone 40').problems).toEqual(['has no amount']);
  });

  test('starts another formula at a title after a total', () => {
    const { names, problems } = summarizeImport(
      'Rose\nCalone 1\nTotal 1\n\nIris\nIndole 2\nTotal 2',
    );
    expect({ names, problems }).toEqual({ names: ['Rose', 'Iris'], problems: [] });
  });

  test('reports a total that the rows miss by one part in 1,000', () => {
    expect(summarizeImport('Calone 400\nIndole 599\nTotal 1000').problems).toEqual([
      'totalMismatch',
    ]);
  });

  test('keeps remarks and labelled lines as notes', () => {
    const [formula] = reviewImport('Iris\nBatch size: 10 g\nCalone 40 (go easy)').formulas;
    expect(formula.notes).toBe('Batch size: 10 g\nCalone: go easy');
  });
});

describe('separators', () => {
  test.each([
    ['Calone 1,250\nIndole 0,5', 1.25],
    ['Calone 1,250\nIndole 0.5', 1250],
    ['Calone 1.250\nIndole 0,5', 1250],
    ['Calone 1,250\nIndole 250\nTotal 1,500', 1250],
    ['Calone 1,250\nIndole 2\nTotal 3,250', 1.25],
    ['Calone 1,250\nIndole 0,5% 3', 1.25],
    ['Calone 1.250 g\nIndole 2.500 g', 1.25],
    ['Calone 1.250 g\nIndole 125 mg', 1.25],
    ['Calone 1,250%\nIndole 50%', 1.25],
  ])('resolves %j', (text, parts) => {
    const { rows, problems } = summarizeImport(text);
    expect([rows[0], problems]).toEqual([`Calone = ${parts}`, []]);
  });

  test.each(['Calone 1,250\nIndole 3', 'Calone 1.000\nIndole 250', 'Calone 1,250\n1,8-Cineole 3'])(
    'asks about %j',
    (text) => expect(summarizeImport(text).problems).toEqual(['ambiguousNumber']),
  );

  test("follows the user's answer", () => {
    const { rows } = summarizeImport('Calone 1,250\nIndole 3', { decimalSeparator: ',' });
    expect(rows[0]).toBe('Calone = 1.25');
  });
});

describe('percentages', () => {
  test.each([
    'Calone 40 (40%)\nIndole 60 (60%)',
    'Calone\t40\t40.0%\nIndole\t60\t60.0%',
    '40 g Calone (40%)\n60 g Indole (60%)',
    'Calone 40%\nIndole 60%',
    '40% Calone\n60% Indole',
  ])('are shares or amounts in %j', (text) => {
    expect(summarizeImport(text)).toMatchObject({ rows: TWO_ROWS, problems: [] });
  });

  test('are shares when they agree after rounding', () => {
    const { rows } = summarizeImport('Calone 1 (33%)\nIndole 2 (67%)');
    expect(rows).toEqual(['Calone = 1', 'Indole = 2']);
  });

  test('are dilutions when they disagree with the amounts', () => {
    const { rows } = summarizeImport('Calone 10 (10%)\nIndole 10 (10%)');
    expect(rows).toEqual(['Calone = 10 @ 10', 'Indole = 10 @ 10']);
  });

  test('are dilutions when only usual strengths agree', () => {
    const { rows } = summarizeImport('Calone 10 (10%)\nIndole 10 (10%)\nCitral 80 (50%)');
    expect(rows).toEqual(['Calone = 10 @ 10', 'Indole = 10 @ 10', 'Citral = 80 @ 50']);
  });

  test('are shares before the amounts when every row has one and they agree', () => {
    const { rows } = summarizeImport('Calone 40% 400\nIndole 35% 350\nCitral 25% 250');
    expect(rows).toEqual(['Calone = 400', 'Indole = 350', 'Citral = 250']);
  });

  test('are a dilution, then a share, when a row has two', () => {
    const { rows } = summarizeImport('Calone 10% 40 (40%)\nIndole 60 (1%) 60%');
    expect(rows).toEqual(['Calone = 40 @ 10', 'Indole = 60 @ 1']);
  });

  test('start with the amount when the other lines do', () => {
    expect(summarizeImport('20% Ambroxan 10%\n80% Hedione').rows[0]).toBe('Ambroxan = 20 @ 10');
  });

  test('leave a number in the name when the amounts are percentages', () => {
    const { rows } = summarizeImport('Hedione 90%\nCalone 1951 2%\nIndole 8%');
    expect(rows[1]).toBe('Calone 1951 = 2');
  });

  test('are reported on the one row whose share disagrees', () => {
    const { problems } = summarizeImport('Calone 50 (25%)\nIndole 100 (50%)\nCitral 50 (52%)');
    expect(problems).toEqual(['has a percentage that could be its share or its dilution']);
  });

  test('are reported when a lone one happens to agree', () => {
    const { problems } = summarizeImport('Calone 90\nIndole 10 (10%)');
    expect(problems).toEqual(['has a percentage that could be its share or its dilution']);
  });
});

describe('units', () => {
  test('gives a bare number the unit of the others, after mg becomes g', () => {
    expect(summarizeImport('Calone 2\nIndole 250 mg\nCitral 1 g\nTotal 3250 mg')).toMatchObject({
      rows: ['Calone = 2', 'Indole = 0.25', 'Citral = 1'],
      problems: [],
    });
  });

  test('keeps milligrams as written when every row has them', () => {
    expect(summarizeImport('Calone 40 mg\nIndole 60 mg').rows).toEqual(TWO_ROWS);
  });

  test.each(['Calone 4 g\nIndole 6 drops', 'Calone 4 mL\nIndole 6 drops', 'Calone 4 g\nIndole 6%'])(
    'reports the mixed units of %j',
    (text) => expect(summarizeImport(text).problems).toEqual(['mixedUnits']),
  );

  test.each([
    ['Calone 4 drops', 'volume'],
    ['Calone 4ml', 'volume'],
    ['Calone 4 g', 'weight'],
    ['Calone 4', 'weight'],
  ])('preselects the basis of %j', (text, partsBasis) => {
    expect(reviewImport(text).formulas[0].partsBasis).toBe(partsBasis);
  });
});

test('takes the leading number for the amount when most lines do', () => {
  const { rows } = summarizeImport('40 Hedione\n5 Calone 1951\n60 Indole');
  expect(rows[1]).toBe('Calone 1951 = 5');
});

test('asks before it reads names without amounts as a list of materials', () => {
  const { materials, problems } = reviewImport('- Calone\n- Indole');
  expect([materials.map(({ name }) => name), problems[0].kind]).toEqual([
    ['Calone', 'Indole'],
    'inferredColumns',
  ]);
});

test('refuses prose', () => {
  expect(() => reviewImport('Hello all,\nhas anyone tried the new iris base from them?')).toThrow(
    'No amounts were found',
  );
});

test('refuses a formula of more than 500 rows', () => {
  expect(() => reviewImport('Calone 1\n'.repeat(501))).toThrow('at most 500 rows');
});

test.each([
  ['the neat materials', 'Calone 10% 20 2.44%\nIndole 80 97.56%'],
  ['the whole', 'Calone 10% 20 2%\nIndole 80 80%'],
])('recognizes neat amounts given as shares of %s', (_, text) => {
  expect(summarizeImport(text)).toMatchObject({
    rows: ['Calone = 20 @ 10', 'Indole = 80'],
    problems: [],
  });
});

test('asks about a lone percentage among numbers that cannot be percentages', () => {
  expect(summarizeImport('Calone 10%\nIndole 300\nLinalool 200').problems).toEqual([
    'has a percentage that could be its amount or its dilution',
  ]);
});
