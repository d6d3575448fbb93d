import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { ServicesContext } from '@/shared/services';
import { createDeviceServices } from './device-services';

jest.mock('./sqlite-driver', () => ({}));
// The date picker's own mock replaces the dialog, but its native modules must exist at import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock('expo-clipboard');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-localization');

const [LIBRARY_LOCALE] = jest.requireActual('expo-localization').getLocales();

function createServices(localeFields = {}) {
  jest.mocked(getLocales).mockReturnValue([{ ...LIBRARY_LOCALE, ...localeFields }]);
  return createDeviceServices();
}

beforeEach(() => {
  [impactAsync, performAndroidHapticsAsync, activateKeepAwakeAsync, deactivateKeepAwake].forEach(
    (mockFunction) => jest.mocked(mockFunction).mockClear().mockResolvedValue(undefined),
  );
});

test("the locale has the region's separators and currency", () => {
  const fields = { languageTag: 'de-DE', decimalSeparator: ',', currencyCode: 'CHF' };
  const { locale } = createServices({ ...fields, digitGroupingSeparator: '.' });
  expect(locale).toEqual({ ...fields, groupingSeparator: '.' });
});

test('a decimal separator that number fields cannot read becomes a point', () => {
  expect(createServices({ decimalSeparator: '٫' }).locale.decimalSeparator).toBe('.');
});

test('a device without a region still has a currency', () => {
  expect(createServices({ currencyCode: null }).locale.currencyCode).toBe('EUR');
});

test('a refused clipboard write is an error', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);
  await expect(createServices().clipboard.writeText('Rose')).rejects.toThrow('clipboard');
});

test('the haptic uses the call that needs no permission on this platform', () => {
  createServices().playHaptic();
  const callCounts = {
    ios: jest.mocked(impactAsync).mock.calls.length,
    android: jest.mocked(performAndroidHapticsAsync).mock.calls.length,
  };
  expect(callCounts).toEqual({ ios: 0, android: 0, [Platform.OS]: 1 });
});

test("releasing the screen leaves another caller's hold in force", () => {
  const { keepScreenAwake } = createServices();
  const releaseScreen = keepScreenAwake();
  keepScreenAwake();
  releaseScreen();
  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});

const chooseDate = Platform.select({
  async ios(date: Date) {
    const nativePicker = screen.UNSAFE_getByType(DateTimePicker).children[0];
    fireEvent(nativePicker, 'change', { nativeEvent: { timestamp: date.getTime() } });
  },
  async android(date: Date) {
    mockAndroidDialogDateChange(date);
    const button = screen.getByRole('button', { name: 'Start date, Jan 10, 2027' });
    await act(async () => fireEvent.press(button));
  },
});

test("the platform's date picker reports the chosen date", async () => {
  const services = createServices();
  const onChange = jest.fn();
  render(
    <ServicesContext value={services}>
      <services.DatePicker label="Start date" value={new Date(2027, 0, 10)} onChange={onChange} />
    </ServicesContext>,
  );
  await chooseDate(new Date(2027, 0, 7));
  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 7)]]);
});
