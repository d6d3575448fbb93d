import { act, screen } from 'expo-router/testing-library';
import { selectCustomMaterials } from '@/data/repositories/material-repository';
import { TIER_DEFAULTS } from '@/shared/formulation/records/material';
import { buildMaterial } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/render-app';

async function enterText(label: string, text: string) {
  await act(async () => fillField(label, text));
}

async function openForm(name = 'Calone') {
  const { database, services } = await renderApp(`/materials/new?query=${name}`);
  async function saveMaterial() {
    await pressControl('Save material');
    return selectCustomMaterials(database)[0];
  }
  return { saveMaterial, services };
}

async function fillFromOil(query: string, name: RegExp) {
  await enterText('Oil name', query);
  await pressControl(name);
}

describe('properties', () => {
  test('a name alone makes an estimated Heart material', async () => {
    const { saveMaterial } = await openForm();
    expect(await saveMaterial()).toMatchObject({
      ...TIER_DEFAULTS.Heart,
      ceilingPercent: 100,
      isEstimated: true,
    });
  });

  test('the name is required', async () => {
    const { saveMaterial } = await openForm('');
    expect(await saveMaterial()).toBeUndefined();
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('a tier fills in its defaults', async () => {
    const { saveMaterial } = await openForm();
    await pressControl('Base', 'radio');
    expect(await saveMaterial()).toMatchObject({ ...TIER_DEFAULTS.Base, isEstimated: true });
  });

  test('a typed property ends the estimate', async () => {
    const { saveMaterial } = await openForm();
    await enterText('Specific gravity', '1,05');
    expect(await saveMaterial()).toMatchObject({ specificGravity: 1.05, isEstimated: false });
  });

  test('a tier keeps a typed property', async () => {
    const { saveMaterial } = await openForm();
    await enterText('Specific gravity', '1.05');
    await pressControl('Top', 'radio');
    expect(await saveMaterial()).toMatchObject({ specificGravity: 1.05, volatilityIndex: 75 });
  });

  test('a tier leaves the properties of a measured material', async () => {
    const material = buildMaterial('calone');
    const { database } = await renderApp('/materials/calone/edit', { materials: [material] });
    await pressControl('Top', 'radio');
    await pressControl('Save material');
    expect(selectCustomMaterials(database)).toEqual([{ ...material, defaultTier: 'Top' }]);
  });

  test('a value out of range is explained beside its field', async () => {
    await openForm();
    await enterText('Specific gravity', '9');
    expect(screen.getByText('Enter a number from 0.7 to 1.3')).toBeOnTheScreen();
  });

  test('saves the descriptive fields', async () => {
    const { saveMaterial } = await openForm();
    await pressControl(/^Family/);
    await pressControl('Floral', 'radio');
    await pressControl(/^Physical state/);
    await pressControl('Solid', 'radio');
    await enterText('Smells', 'marine, melon');
    await enterText('Other names', 'Watermelon ketone');
    await enterText('Notes', 'Use at 1%');
    expect(await saveMaterial()).toMatchObject({
      family: 'Floral',
      physicalState: 'solid',
      odorDescriptors: ['marine', 'melon'],
      aliases: ['Watermelon ketone'],
      notes: 'Use at 1%',
    });
  });

  test('takes pairings from the picker', async () => {
    const { saveMaterial } = await openForm();
    await pressControl('Add pairings');
    await pressControl(/^Hedione/, 'checkbox');
    await pressControl('Add 1 material');
    expect(await saveMaterial()).toMatchObject({ pairingIds: ['hedione'] });
  });
});

describe('safety data', () => {
  test('a wrong check digit is refused', async () => {
    const { saveMaterial } = await openForm();
    await enterText('CAS number', '5392-40-6');
    expect(await saveMaterial()).toBeUndefined();
    expect(screen.getByText(/The last digit doesn’t match/)).toBeOnTheScreen();
  });

  test('a CAS number shows its standard at once', async () => {
    await openForm();
    await enterText('CAS number', '5392-40-5');
    expect(screen.getByText('Citral')).toBeOnTheScreen();
    expect(screen.getByText(/Limit in the finished perfume: 0.6%/)).toBeOnTheScreen();
  });

  test('a trade name suggests its CAS number', async () => {
    await openForm('Lilial');
    await pressControl('Use it');
    expect(screen.getByLabelText('CAS number')).toHaveDisplayValue('80-54-6');
  });

  test('a single aroma chemical with a CAS number counts as checked', async () => {
    await openForm();
    await enterText('CAS number', '5392-40-5');
    expect(screen.getByText('Not checked for safety')).toBeOnTheScreen();
    await pressControl(/^Single aroma chemical/, 'switch');
    expect(screen.queryByText('Not checked for safety')).toBeNull();
  });

  test('furocoumarin-free lifts the limit of the expressed oil', async () => {
    await openForm();
    await enterText('CAS number', '8007-75-8');
    expect(screen.getByText(/Limit in the finished perfume: 0.4%/)).toBeOnTheScreen();
    await pressControl(/^Furocoumarin-free/, 'switch');
    expect(screen.queryByText(/0.4%/)).toBeNull();
  });

  test('adds a constituent from the known substances', async () => {
    const { saveMaterial } = await openForm();
    await pressControl('Add a constituent');
    await enterText('Substance name or CAS', '5392-40-5');
    await pressControl(/^Citral/);
    await enterText('Citral', '69');
    expect((await saveMaterial())?.constituents).toEqual([
      { name: 'Citral', casNumber: '5392-40-5', massPercent: 69 },
    ]);
  });

  test('a constituent needs its percentage', async () => {
    const { saveMaterial } = await openForm();
    await pressControl('Add a constituent');
    await enterText('Substance name or CAS', '7732-18-5');
    await pressControl(/^Substance 7732-18-5/);
    expect(await saveMaterial()).toBeUndefined();
    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
  });

  test('removes a constituent', async () => {
    const constituents = [
      { name: 'Citral', casNumber: '5392-40-5', massPercent: 69 },
      { name: 'Linalool', casNumber: '78-70-6', massPercent: 2 },
    ];
    const { database } = await renderApp('/materials/litsea/edit', {
      materials: [buildMaterial('litsea', { constituents })],
    });
    await pressControl('Remove Citral');
    await pressControl('Save material');
    expect(selectCustomMaterials(database)[0]?.constituents).toEqual(constituents.slice(1));
  });

  test('a reference oil fills the constituents, CAS number and grade', async () => {
    const { saveMaterial } = await openForm();
    await pressControl('Fill from a reference oil');
    await fillFromOil('lime', /^Lime Oil \(distilled/);
    const material = await saveMaterial();
    expect(material).toMatchObject({ casNumber: '8008-26-2', isFurocoumarinFree: true });
    expect(material?.constituents).toHaveLength(5);
  });

  test('a second reference oil leaves nothing of the first', async () => {
    const { saveMaterial } = await openForm();
    await pressControl('Fill from a reference oil');
    await fillFromOil('lime', /^Lime Oil \(distilled/);
    await pressControl('Fill from a reference oil');
    await pressControl('Choose an oil');
    await fillFromOil('ginger', /^Ginger/);
    const material = await saveMaterial();
    expect(material).toMatchObject({ casNumber: '', isFurocoumarinFree: false });
    expect(material?.constituents).toHaveLength(4);
  });
});

describe('typed text', () => {
  async function leaveEditedForm() {
    await renderApp('/materials');
    await pressControl('New material');
    await enterText('Name', 'Calone');
    await pressControl('Back');
  }

  test('stays after "Keep editing"', async () => {
    await leaveEditedForm();
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Calone');
  });

  test('is dropped after "Discard"', async () => {
    await leaveEditedForm();
    await pressControl('Discard');
    expect(screen).toHavePathname('/materials');
  });

  test('survives a failed save', async () => {
    const { saveMaterial, services } = await openForm();
    await enterText('Notes', 'Use at 1%');
    services.databaseDriver.failNextWrite();
    await saveMaterial();
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(await saveMaterial()).toMatchObject({ notes: 'Use at 1%' });
  });
});
