import { fireEvent, screen } from 'expo-router/testing-library';
import { buildFormula } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/render-app';
import { buildPerfume, SAFETY_MATERIALS } from '@test/safety-fixtures';

const SAFETY_URL = '/formulas/perfume/safety';
const EDITOR_URL = '/formulas/perfume';

const citralPerfume = buildPerfume([
  { materialId: 'lemongrass', parts: 2.5 },
  { materialId: 'litsea', parts: 2.5 },
]);

const buildPerfumeWith = (materialId, parts = 1) => buildPerfume([{ materialId, parts }]);

function renderPerfume(url, ...formulas) {
  return renderApp(url, { materials: SAFETY_MATERIALS, formulas });
}

describe('the verdict', () => {
  test('is over, with the highest strength, when two oils add up past a limit', async () => {
    await renderPerfume(SAFETY_URL, citralPerfume);
    expect(screen.getByRole('heading', { name: '1 substance over its limit' })).toBeVisible();
    expect(
      screen.getByText(/up to 16.9% concentrate by weight. This batch holds 20%/),
    ).toBeVisible();
  });

  test('is within limits when every material is checked and nothing is over', async () => {
    await renderPerfume(SAFETY_URL, buildPerfumeWith('eugenol'));
    expect(screen.getByRole('heading', { name: 'Within limits' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Bring within limits' })).toBeNull();
  });

  test('is incomplete while a material is unknown', async () => {
    await renderPerfume(SAFETY_URL, buildPerfumeWith('house-base'));
    expect(screen.getByRole('heading', { name: 'Check incomplete' })).toBeVisible();
  });

  test('is headed by the highest strength at Pure Concentrate', async () => {
    await renderPerfume(SAFETY_URL, { ...citralPerfume, batchMode: 'bottle', grade: 'Pure' });
    expect(screen.getByRole('heading', { name: '16.9%' })).toBeVisible();
    expect(screen.getByText('3.55%')).toBeVisible();
  });

  test('names the amendment and category, and is not a certificate', async () => {
    await renderPerfume(SAFETY_URL, citralPerfume);
    expect(screen.getByText(/IFRA 51st Amendment, category 4.*not a certificate/)).toBeVisible();
  });

  test('names its batch, and leads to where that is changed', async () => {
    await renderPerfume(SAFETY_URL, citralPerfume);
    expect(screen.getByText('For 10 g at 20%')).toBeVisible();
    await pressControl('Change batch');
    expect(screen.getPathname()).toBe('/formulas/perfume/batch');
  });

  test('is blocked without a material', async () => {
    await renderPerfume(SAFETY_URL, buildFormula('perfume'));
    expect(screen.getByText('Add at least one material')).toBeVisible();
  });

  test.each([SAFETY_URL, '/sheets/balance?formulaId=perfume'])(
    'at %s is not found for an unknown formula',
    async (url) => {
      await renderPerfume(url);
      expect(screen.getByText('Formula not found')).toBeOnTheScreen();
    },
  );
});

describe('the limits', () => {
  test('show the level, the limit, who sets it and the materials inside an accord', async () => {
    const accord = buildFormula('accord', [{ materialId: 'lemongrass' }, { materialId: 'litsea' }]);
    const formula = buildPerfume([{ accordFormulaId: 'accord', parts: 10, dilutionPercent: 50 }]);
    await renderPerfume(SAFETY_URL, accord, formula);
    expect(screen.getByText('0.71%')).toBeVisible();
    expect(screen.getByText('of 0.6%')).toBeVisible();
    expect(screen.getByText('Over the IFRA and EU limit')).toBeVisible();
    expect(screen.getByText('lemongrass 0.365% · litsea 0.345%')).toBeVisible();
  });

  test('name a minor source once the row is opened', async () => {
    const rows = [
      { materialId: 'lemongrass', parts: 2.5 },
      { materialId: 'litsea', parts: 0.1 },
    ];
    await renderPerfume(SAFETY_URL, buildPerfume(rows));
    fireEvent.press(screen.getByText('lemongrass 0.365% · 1 more'));
    expect(screen.getByText('lemongrass 0.365% · litsea 0.014%')).toBeVisible();
  });

  test.each([
    ['lilial', 'Banned in EU cosmetics'],
    ['safrole', /May not be added as such/],
    ['linalool', /Use fresh, unoxidised stock/],
    ['birch-tar', /The crude oil is prohibited/],
    ['oakmoss-absolute', 'Oakmoss and treemoss together'],
  ])('explain %s in plain words', async (materialId, text) => {
    await renderPerfume(SAFETY_URL, buildPerfumeWith(materialId));
    expect(screen.getByText(text)).toBeVisible();
  });

  test('lead from an unchecked material to the form that completes the check', async () => {
    await renderPerfume(SAFETY_URL, buildPerfumeWith('house-base'));
    await pressControl(/house-base/);
    fillField('CAS number', '24851-98-7');
    await pressControl(/Single aroma chemical/, 'switch');
    await pressControl('Save material');
    expect(await screen.findByRole('heading', { name: 'Within limits' })).toBeVisible();
  });
});

describe('the allergen label', () => {
  test('is copied in descending order', async () => {
    const formula = buildPerfume([{ materialId: 'eugenol' }, { materialId: 'litsea', parts: 2 }]);
    const { services } = await renderPerfume(SAFETY_URL, formula);
    await pressControl('Allergen label', 'radio');
    await pressControl('Copy label');
    expect(services.device.clipboardText).toBe('Citral, Eugenol');
  });

  test('lists the naturals to confirm with the supplier', async () => {
    await renderPerfume(SAFETY_URL, buildPerfumeWith('patchouli'));
    await pressControl('Allergen label', 'radio');
    expect(screen.getByRole('button', { name: 'Patchouli Oil' })).toBeVisible();
  });

  test('has nothing to copy without allergens', async () => {
    await renderPerfume(SAFETY_URL, buildPerfume([]));
    await pressControl('Allergen label', 'radio');
    expect(screen.getByText(/No known EU allergen is above 0.001%/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Copy label' })).toBeNull();
  });

  test('is preselected for the PDF by the export button', async () => {
    await renderPerfume(SAFETY_URL, citralPerfume);
    await pressControl('Export safety summary');
    expect(screen.getByRole('switch', { name: /Safety summary/ })).toBeChecked();
  });
});

describe('a formula that is over', () => {
  test('is flagged on the Safety button of the editor', async () => {
    await renderPerfume(EDITOR_URL, citralPerfume);
    expect(screen.getByRole('button', { name: 'Safety, over a limit' })).toBeVisible();
  });

  test('has a banner on Batch that leads to Safety', async () => {
    await renderPerfume('/formulas/perfume/batch', citralPerfume);
    expect(screen.getByText('1 substance over its limit')).toBeVisible();
    await pressControl('Review');
    expect(screen.getPathname()).toBe(SAFETY_URL);
  });

  test('has a banner at the start of a weighing', async () => {
    await renderPerfume('/formulas/perfume/weighing', citralPerfume);
    expect(screen.getByText('1 substance over its limit')).toBeVisible();
  });

  test('opens Balance from Safety with only the safety switch on', async () => {
    await renderPerfume(SAFETY_URL, citralPerfume);
    await pressControl('Bring within limits');
    expect(screen.getAllByRole('switch', { checked: true })).toEqual([
      screen.getByRole('switch', { name: 'Safety limits' }),
    ]);
  });

  test('is within limits after Apply', async () => {
    await renderPerfume(SAFETY_URL, citralPerfume);
    await pressControl('Bring within limits');
    await pressControl('Apply');
    expect(screen.getByRole('heading', { name: 'Within limits' })).toBeVisible();
  });
});
