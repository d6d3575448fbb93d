import { fireEvent, screen } from 'expo-router/testing-library';
import { selectSettings } from '@/data/repositories/settings-repository';
import { DEFAULT_TIER_TARGETS } from '@/shared/formulation/records/settings';
import { fillField, pressControl, renderApp } from '@test/render-app';

describe('toolkit', () => {
  test('stock dilution follows the typed amount', async () => {
    await renderApp('/toolkit');
    fillField('Neat amount', '0,05');
    expect(screen.getByText('0.500 g')).toBeOnTheScreen();
  });

  test('a strength out of range is explained', async () => {
    await renderApp('/toolkit');
    fillField('Stock strength', '0');
    expect(screen.getByText('Enter a number from 1 to 100')).toBeOnTheScreen();
  });

  test('no result is shown for invalid input', async () => {
    await renderApp('/toolkit');
    fillField('Stock strength', 'ten');
    expect(screen.queryByText('2.500 g')).not.toBeOnTheScreen();
  });

  test('mass to drops uses the manual drop mass', async () => {
    await renderApp('/toolkit');
    await pressControl('Mass to drops', 'radio');
    fillField('Drop mass', '25');
    expect(screen.getByText('40 drops')).toBeOnTheScreen();
  });

  test("mass to drops uses a picked material's drop mass", async () => {
    await renderApp('/toolkit');
    await pressControl('Mass to drops', 'radio');
    await pressControl(/Choose/);
    fireEvent.press(await screen.findByText('Hedione'));
    expect(await screen.findByText('45 drops')).toBeOnTheScreen();
  });

  test('flacon yield counts an exact fit', async () => {
    await renderApp('/toolkit');
    await pressControl('Flacon yield', 'radio');
    fillField('Concentrate in stock', '82.8');
    fillField('Average specific gravity', '0.92');
    expect(screen.getByText('10 bottles')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('stores drops first', async () => {
    const { database } = await renderApp('/settings');
    await pressControl('Drops', 'radio');
    expect(selectSettings(database)?.unitsFirst).toBe('drops');
  });

  test('stores a valid band', async () => {
    const { database } = await renderApp('/settings');
    fillField('Top maximum', '35');
    expect(selectSettings(database)?.targets.top).toEqual([15, 35]);
  });

  test('explains a minimum above its maximum', async () => {
    await renderApp('/settings');
    fillField('Top minimum', '45');
    expect(screen.getByText(/The minimum is above the maximum/)).toBeOnTheScreen();
  });

  test('does not keep the valid prefix of an invalid band', async () => {
    const { database } = await renderApp('/settings');
    fireEvent(screen.getByLabelText('Top minimum'), 'focus');
    fireEvent.changeText(screen.getByLabelText('Top minimum'), '4');
    fireEvent.changeText(screen.getByLabelText('Top minimum'), '45');
    expect(selectSettings(database)?.targets.top).toEqual([15, 30]);
  });

  test('stores a band once its second limit makes it valid', async () => {
    const { database } = await renderApp('/settings');
    fillField('Top minimum', '35');
    fillField('Top maximum', '40');
    expect(selectSettings(database)?.targets.top).toEqual([35, 40]);
  });

  test('resets the bands', async () => {
    const { database } = await renderApp('/settings');
    fillField('Top maximum', '35');
    await pressControl('Reset to the defaults');
    expect(selectSettings(database)?.targets).toEqual(DEFAULT_TIER_TARGETS);
  });

  test('stores a currency code in upper case', async () => {
    const { database } = await renderApp('/settings');
    await pressControl(/Currency/);
    fillField('Currency code', 'chf');
    await pressControl('Save');
    expect(selectSettings(database)?.currencyCode).toBe('CHF');
  });

  test('About shows the version', async () => {
    await renderApp('/settings');
    await pressControl('About');
    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });
});
