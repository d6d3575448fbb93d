import { reviewImport, summarizeImport } from '@test/review-import';

const ROWS = ['Calone = 2.5 @ 10', 'Orange, bitter = 7.5'];

test.each([
  ['commas and quotes', 'Material,Dilution,Grams\nCalone,10,2.5\n"Orange, bitter",100,7.5'],
  ['spaces after commas', 'Material, Dilution, Grams\nCalone, 10%, 2.5\n"Orange, bitter", , 7.5'],
  [
    'semicolons',
    'sep=;\r\nMatière première;Dilution;Poids (g)\r\nCalone;10 %;2,5\r\nOrange, bitter;;7,5',
  ],
  ['old Mac line ends', 'Material\tDil.\tWt\rCalone\t10%\t2.5\rOrange, bitter\tneat\t7.5'],
  [
    'another column order',
    'qty;cost;INGREDIENT_NAME;dilutionPercent\n2.5;1;Calone;10\n7.5;2;Orange, bitter;-',
  ],
  [
    'Markdown',
    '| # | Raw material | Amount |\n|--|:--|--:|\n| 1 | Calone 10% | 2.5 g |\n| 2 | Orange, bitter | 7.5 g |\n| | **Total** | **10 g** |',
  ],
  [
    'aligned columns',
    'Ingredient       Dilution   Parts\nCalone           10%        2.5\nOrange, bitter   100%       7.5',
  ],
  [
    'aligned columns with a blank',
    'Ingredient       Dilution   Parts\nCalone           10%        2.5\nOrange, bitter              7.5',
  ],
  [
    'title and empty rows',
    'Sea\t\t\nMade 3 May\t\t\n\t\t\n\tName\tParts\n\tCalone (10%)\t2.5\n\n\tOrange, bitter\t7.5\nTOTAL\t\t10',
  ],
  ['an unlabelled total', 'Name;Parts\nCalone 10%;2.5\nOrange, bitter;7.5\n;10'],
  ['a share column', 'Name;Parts;%\nCalone 10%;2.5;25\nOrange, bitter;7.5;75\nTotal;10;100'],
  ['a % column of dilutions', 'Name;%;Parts\nCalone;10;2.5\nOrange, bitter;100;7.5'],
  ['percentages as amounts', 'Name;Strength;Percent\nCalone;10%;2.5%\nOrange, bitter;100%;7.5%'],
  ['parts beside grams', 'Name;Parts;Grams\nCalone 10%;2.5;0.25\nOrange, bitter;7.5;0.75'],
  ['a unit column', 'Name;Amount;Unit\nCalone 10%;2500;mg\nOrange, bitter;7.5;g'],
  ['a row of units', 'Name;Dilution;Amount\n;%;(g)\nCalone;10;2.5\nOrange, bitter;;7.5'],
  ['a code fence', '```csv\nName;Parts\nCalone 10%;2.5\nOrange, bitter;7.5\n```'],
  ['full-width digits', 'Name;Parts\nCalone １０％;２.５\nOrange, bitter;7.5'],
  ['a repeated header', 'Name;Parts\nCalone 10%;2.5\nName;Parts\nOrange, bitter;7.5'],
  ['no header', 'Calone\t10%\t2.5\nOrange, bitter\t\t7.5'],
  [
    'the Perfumers Vault template',
    'Ingredient,Concentration,Dilutant,Quantity\nCalone,10,Ethanol,2.5\n"Orange, bitter",100,None,7.5',
  ],
])('reads a formula with %s', (_, text) => {
  expect(summarizeImport(text)).toMatchObject({ rows: ROWS, problems: [] });
});

test('reads Purity as the dilution and Concentration as the share in a Perfumers Vault export', () => {
  const text = [
    '"Ingredients: 2","","","Total: 10.00g",""',
    '"Ingredient","Purity %","Dilutant","Quantity (mg)","Concentration"',
    '"Calone","10","TEC","2.500","2.500"',
    '"Indole","100","None","7.500","75.000"',
  ].join('\n');
  expect(summarizeImport(text)).toEqual({
    names: ['Untitled'],
    rows: ['Calone = 2.5 @ 10 TEC', 'Indole = 7.5'],
    problems: [],
  });
});

test('ignores the diluent of a neat row', () => {
  expect(summarizeImport('Name,Parts,Dilution,Solvent\nCalone,5,neat,DPG').problems).toEqual([]);
});

test.each([
  ['Sea breeze,\n,\nName,Parts\nCalone,5', 'Sea breeze'],
  ['Date:,3 May\nFormula:,Sea breeze\nName,Parts\nCalone,5', 'Sea breeze'],
  ['Date: 3 May\nName,Parts\nCalone,5', 'Untitled'],
  ['Name,Ingredient,Parts\nSea breeze,Calone,5', 'Sea breeze'],
])('takes the name from %j', (text, name) => {
  expect(summarizeImport(text).names).toEqual([name]);
});

test.each([
  'Name,Parts,Note\nCalone,5,Top\nIndole,5,Base',
  'Name,Parts\nTop notes,\nCalone,5\nBase notes,\nIndole,5',
  'Tier,Name,Parts\nTop,,\n,Calone,5\nBase,,\n,Indole,5',
])('takes the tiers from %j', (text) => {
  expect(reviewImport(text).formulas[0].rows.map(({ tier }) => tier)).toEqual(['Top', 'Base']);
});

describe('several formulas', () => {
  const listRowCounts = (text: string) =>
    reviewImport(text).formulas.map(({ name, version, rows }) => [name, version, rows.length]);

  test('continues a formula through blank formula cells', () => {
    expect(
      listRowCounts(
        'Formula,Version,Material,Grams\nRose,1,Citral,1\n,,Indole,2\n,2,Citral,1\nIris,,Calone,3',
      ),
    ).toEqual([
      ['Rose', '1', 2],
      ['Rose', '2', 1],
      ['Iris', undefined, 1],
    ]);
  });

  test('reads a column per version', () => {
    expect(listRowCounts('Rose,,\nMaterial,V1,V2\nCitral,1,2\nIndole,,3\nTotal,1,5')).toEqual([
      ['Rose', 'V1', 1],
      ['Rose', 'V2', 2],
    ]);
  });

  test('splits at a title above a repeated header', () => {
    expect(
      listRowCounts('Rose,\nMaterial,Grams\nCitral,1\n,\nIris,\nMaterial,Grams\nIndole,3'),
    ).toEqual([
      ['Rose', undefined, 1],
      ['Iris', undefined, 1],
    ]);
  });
});

test.each([
  ['Name,Grams\nCalone,\nIndole,2', 'has no amount'],
  ['Name,Grams\nCalone,trace\nIndole,2', 'has an amount that is not a number of 0 or more'],
  ['Name,Grams\nCalone,-2\nIndole,2', 'has an amount that is not a number of 0 or more'],
  ['Name,Grams\nCalone,#REF!\nIndole,2', 'has an amount that is not a number of 0 or more'],
  ['Name,Grams\n,3\nIndole,2', 'has no material name'],
  ['Name,Grams\nCalone,0,5\nIndole,2', 'has more cells than the header'],
  [
    'Name,Grams,Dilution\nCalone,5,0.1\nIndole,2,',
    'has a dilution that could be a fraction or a percentage',
  ],
  ['Name,Grams,Dilution\nCalone 1%,5,10', 'has two different dilutions'],
  ['Name,Grams\nCalone,"1,000"\nIndole,250', 'ambiguousNumber'],
  ['Name,Amount,Unit\nCalone,1,tsp', 'has the unknown unit tsp'],
  ['Name,Grams\nCalone,1\nTotal,2', 'totalMismatch'],
  ['Name,Monday\nCalone,5\nIndole,7', 'inferredColumns'],
  ['Calone\t10\t5\nIndole\t100\t7', 'inferredColumns'],
])('reports the problem of %j', (text, expectedProblem) => {
  expect(summarizeImport(text).problems).toEqual([expectedProblem]);
});

test('reads the columns that the user has reassigned', () => {
  const summary = summarizeImport('Calone\t5\t10\nIndole\t7\t100', {
    columnRoles: ['name', 'amount', 'dilution'],
  });
  expect(summary).toMatchObject({ rows: ['Calone = 5 @ 10', 'Indole = 7'], problems: [] });
});

test('refuses a table in which a quotation mark is never closed', () => {
  expect(() => reviewImport('Name,Grams\n"Calone,5\nIndole,2')).toThrow('never closed');
});

describe('a list of materials', () => {
  const readMaterial = (text: string) => reviewImport(text).materials[0];

  test('reads every column', () => {
    const material = readMaterial(
      'Name;CAS No.;Family;Note;Density;Price per kg;Stock (ml);Vendor;Comments\nCitral;5392-40-5;citrusy;top;0,89;€ 45,50;100;Acme;Lemony',
    );
    expect(material).toMatchObject({
      fields: {
        casNumber: '5392-40-5',
        family: 'Citrus',
        defaultTier: 'Top',
        specificGravity: 0.89,
        notes: 'Lemony',
      },
      price: { amount: 45.5, grams: 1000 },
      inventory: { stockGrams: 89, supplier: 'Acme' },
      fault: undefined,
    });
  });

  test('reads Profile as the tier, and not Strength as a dilution, in a Perfumers Vault list', () => {
    const material = readMaterial(
      'Name,INCI,CAS,FEMA,Type,Strength,Profile\nIndole,Indole,120-72-9,2593,AC,High,Base',
    );
    expect([material.tier, material.inventory, material.fault]).toEqual(['Base', {}, undefined]);
  });

  test.each([
    ['Name,Price\nCitral,$12 / 10 g', { amount: 12, grams: 10 }],
    ['Name,Price,Size\nCitral,12,30 g', { amount: 12, grams: 30 }],
    ['Name,€/g\nCitral,0.4', { amount: 0.4, grams: 1 }],
    ['Name,Price (EUR/100g)\nCitral,9', { amount: 9, grams: 100 }],
    ['Name,Price\nCitral,12', { amount: 12, grams: undefined }],
    ['Name,Price per g\nCitral 10% in DPG,2', { amount: 2, grams: 0.1 }],
  ])('reads the price in %j', (text, price) => {
    expect(readMaterial(text).price).toEqual(price);
  });

  test('makes an unknown family Other, without a problem', () => {
    const { materials, problems } = reviewImport('Name,Family\nCalone,Marine');
    expect([materials[0].fields.family, problems]).toEqual(['Other', []]);
  });

  test('keeps a CAS cell that holds no valid number in the notes', () => {
    expect(readMaterial('Name,CAS\nMusk base,Mixture').fields).toEqual({ notes: 'CAS: Mixture' });
  });

  test('names the values that cannot be used', () => {
    expect(readMaterial('Name,Density,Stock\nCitral,890,half').fault).toBe(
      "has a value that can't be used: density “890”, stock “half”",
    );
  });

  test('reads a single column of names', () => {
    expect(reviewImport('Material\nCitral\nIndole')).toMatchObject({
      newMaterialCount: 2,
      problems: [],
    });
  });
});

test('reads a Perfumers Vault ingredient list as materials, despite its number columns', () => {
  const { formulas, materials, problems } = reviewImport(
    'Name,INCI,CAS,FEMA,Type,Strength,Profile,Physical State,Allergen,Top Note Impact\nCalone,,,,AC,High,Base,2,0,10',
  );
  expect({ formulas, problems }).toEqual({ formulas: [], problems: [] });
  expect(materials).toMatchObject([{ name: 'Calone', tier: 'Base' }]);
});

test('proposes Quantity as the stock beside a supplier and a price', () => {
  const { materials, problems } = reviewImport(
    'Name,Supplier,Quantity,Price\nCalone,Atelier,50 g,2',
  );
  expect(materials).toMatchObject([{ inventory: { stockGrams: 50 } }]);
  expect(problems).toMatchObject([{ kind: 'inferredColumns' }]);
});

test('keeps Quantity as the amount when a costed formula has a total', () => {
  const text = 'Name,Supplier,Quantity,Price\nCalone,Atelier,50,2\nTotal,,50,';
  expect(summarizeImport(text)).toMatchObject({ rows: ['Calone = 50'], problems: [] });
});

test.each([
  ['10% in DPG', 'Calone = 2 @ 10 DPG'],
  ['diluted to 10%', 'Calone = 2 @ 10'],
  ['harsh at 10%', 'Calone = 2'],
])('reads a row with the note %j as %j', (note, row) => {
  expect(summarizeImport(`Name,Parts,Notes\nCalone,2,${note}`)).toMatchObject({
    rows: [row],
    problems: [],
  });
});
