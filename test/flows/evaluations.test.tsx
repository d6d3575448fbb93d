import { addDays, lightFormat } from 'date-fns';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { selectEvaluation } from '@/data/repositories/evaluation-repository';
import { selectMaceration } from '@/data/repositories/maceration-repository';
import type { Evaluation } from '@/shared/formulation/records/evaluation';
import { buildEvaluation, buildFormula } from '@test/builders';
import { TEST_TIME } from '@test/fake-services';
import { fillField, pressControl, renderApp } from '@test/render-app';

const URL = '/formulas/fig/evaluations';
const formulas = [buildFormula('fig')];
const RADAR = { freshness: 8, sweetness: 3, warmth: 6, intensity: 7, longevity: 6 };

async function renderEvaluation(fields?: Partial<Evaluation>) {
  const evaluations = fields && [buildEvaluation('fig', fields)];
  const app = await renderApp(URL, { formulas, evaluations });
  return { ...app, readEvaluation: () => selectEvaluation(app.database, 'fig') };
}

const formatDateFromToday = (dayOffset: number) =>
  lightFormat(addDays(TEST_TIME, dayOffset), 'yyyy-MM-dd');

function renderMaceration(startDayOffset: number, targetDays = 21) {
  const startDate = formatDateFromToday(startDayOffset);
  return renderApp(URL, { formulas, macerations: [{ formulaId: 'fig', startDate, targetDays }] });
}

function slideRating(label: string, rating: number) {
  const slider = screen.getByTestId(`slider-${label}`, { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', rating);
}

const getRatingControl = (name: string) => screen.getByRole('adjustable', { name });

test('says so when the formula does not exist', async () => {
  await renderApp(URL);
  expect(screen.getByText('Formula not found')).toBeOnTheScreen();
});

describe('blotter notes', () => {
  test.each([
    ['0 min', 'notes0m'],
    ['30 min', 'notes30m'],
    ['4 h', 'notes4h'],
    ['24 h', 'notes24h'],
  ])('the note at %s is saved as it is typed', async (time, key) => {
    const { readEvaluation } = await renderEvaluation();
    fireEvent.changeText(screen.getByLabelText(`Blotter at ${time}`), 'Green');
    expect(readEvaluation()).toMatchObject({ [key]: 'Green', radar: null });
  });

  test('a note counts its characters up to 500', async () => {
    await renderEvaluation();
    fillField('Blotter at 4 h', 'Dry cedar');
    expect(screen.getByText('9/500')).toBeOnTheScreen();
    expect(screen.getByLabelText('Blotter at 4 h')).toHaveProp('maxLength', 500);
  });

  test('a note keeps the other notes and the ratings', async () => {
    const { readEvaluation } = await renderEvaluation({ notes0m: 'Sharp', radar: RADAR });
    fillField('Blotter at 4 h', 'Dry');
    expect(readEvaluation()).toMatchObject({ notes0m: 'Sharp', notes4h: 'Dry', radar: RADAR });
  });
});

describe('ratings', () => {
  test('an unrated trial has no figures and no polygon', async () => {
    await renderEvaluation({ notes0m: 'Sharp' });
    expect(screen.getAllByRole('adjustable', { value: { text: 'Not rated' } })).toHaveLength(5);
    expect(screen.queryByTestId(/^radar-/)).toBeNull();
  });

  test('the first rating leaves the other four in the middle', async () => {
    const { readEvaluation } = await renderEvaluation();
    slideRating('Warmth', 0);
    const expected = { freshness: 5, sweetness: 5, warmth: 0, intensity: 5, longevity: 5 };
    expect(readEvaluation()?.radar).toEqual(expected);
  });

  test('the radar follows a slider', async () => {
    await renderEvaluation({ radar: RADAR });
    slideRating('Sweetness', 9);
    expect(screen.getByRole('img', { name: /Freshness 8, Sweetness 9/ })).toBeOnTheScreen();
  });

  test('a screen reader steps a rating', async () => {
    await renderEvaluation({ radar: RADAR });
    const nativeEvent = { actionName: 'increment' };
    fireEvent(getRatingControl('Warmth'), 'accessibilityAction', { nativeEvent });
    expect(getRatingControl('Warmth')).toHaveAccessibilityValue({ text: '7 of 10' });
  });

  test('a failed save keeps the stored rating', async () => {
    const { services } = await renderEvaluation({ radar: RADAR });
    services.databaseDriver.failNextWrite();
    slideRating('Warmth', 2);
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getRatingControl('Warmth')).toHaveAccessibilityValue({ text: '6 of 10' });
  });

  test('clearing makes the trial unrated', async () => {
    const { readEvaluation } = await renderEvaluation({ radar: RADAR });
    await pressControl('Clear ratings');
    expect(readEvaluation()?.radar).toBeNull();
  });

  test('Undo brings cleared ratings back', async () => {
    const { readEvaluation } = await renderEvaluation({ radar: RADAR });
    await pressControl('Clear ratings');
    await pressControl('Undo');
    expect(readEvaluation()?.radar).toEqual(RADAR);
  });
});

describe('maceration', () => {
  test.each([
    [5, 'Starts in 5 days'],
    [1, 'Starts in 1 day'],
    [0, 'Day 1 of 21'],
    [-20, 'Day 21 of 21'],
    [-21, 'Ready'],
  ])('a start %d days from today reads "%s"', async (dayOffset, expectedTitle) => {
    await renderMaceration(dayOffset);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('names the start date and the ready date', async () => {
    const macerations = [{ formulaId: 'fig', startDate: '2027-01-07', targetDays: 21 }];
    await renderApp(URL, { formulas, macerations });
    expect(screen.getByText('Started 7 Jan · ready 28 Jan')).toBeOnTheScreen();
  });

  test('its sheet says so when the formula does not exist', async () => {
    await renderApp('/sheets/maceration?formulaId=deleted');
    expect(screen.getByText('Formula not found')).toBeOnTheScreen();
  });

  test('the count is refreshed when the app returns to the foreground', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { services } = await renderMaceration(0);
    services.device.currentTime = addDays(TEST_TIME, 2);
    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    expect(screen.getByText('Day 3 of 21')).toBeOnTheScreen();
  });

  test('starts today, for 21 days, by default', async () => {
    await renderEvaluation();
    await pressControl(/Not started/);
    await pressControl('Start maceration');
    expect(screen.getByText('Day 1 of 21')).toBeOnTheScreen();
  });

  test('the date and the length can be edited', async () => {
    const { database } = await renderMaceration(0);
    await pressControl(/^Edit maceration/);
    fireEvent(screen.getByLabelText('Start date'), 'change', addDays(TEST_TIME, -9));
    fillField('Length', '30');
    await pressControl('Save');
    const expected = { formulaId: 'fig', startDate: formatDateFromToday(-9), targetDays: 30 };
    expect(selectMaceration(database, 'fig')).toEqual(expected);
  });

  test('a preset fills in the length', async () => {
    await renderMaceration(0);
    await pressControl(/^Edit maceration/);
    await pressControl('42 days', 'checkbox');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('42');
  });

  test.each([
    ['91', 'Enter a number from 1 to 90'],
    ['2.5', 'Enter a whole number'],
    ['', 'Enter a number'],
  ])('a length of "%s" is explained and cannot be saved', async (text, expectedMessage) => {
    await renderMaceration(0);
    await pressControl(/^Edit maceration/);
    fillField('Length', text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a failed save keeps the sheet open with what was typed', async () => {
    const { services } = await renderMaceration(0);
    await pressControl(/^Edit maceration/);
    fillField('Length', '30');
    services.databaseDriver.failNextWrite();
    await pressControl('Save');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('30');
  });

  test('clearing returns to "Not started"', async () => {
    await renderMaceration(-3);
    await pressControl(/^Edit maceration/);
    await pressControl('Clear');
    expect(screen.getByText('Not started')).toBeOnTheScreen();
  });

  test('Undo brings a cleared maceration back', async () => {
    await renderMaceration(-3);
    await pressControl(/^Edit maceration/);
    await pressControl('Clear');
    await pressControl('Undo');
    expect(screen.getByText('Day 4 of 21')).toBeOnTheScreen();
  });
});
