import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { createRandomId } from '@/shared/create-random-id';
import type { Services } from '@/shared/services';
import { DeviceDatePicker } from './device-date-picker';
import { keepScreenAwake, playHaptic } from './device-feedback';
import { exportStorage, pickFile, printHtmlToPdf, shareSheet } from './device-files';
import { getDeviceLocale } from './device-locale';
import { sqliteDriver } from './sqlite-driver';

export function createDeviceServices(): Services {
  return {
    databaseDriver: sqliteDriver,
    exportStorage,
    shareSheet,
    pickFile,
    clipboard: {
      readText: () => getStringAsync(),
      async writeText(text) {
        const isWritten = await setStringAsync(text);
        if (!isWritten) throw new Error('setStringAsync did not write to the clipboard');
      },
    },
    printHtmlToPdf,
    playHaptic,
    keepScreenAwake,
    DatePicker: DeviceDatePicker,
    getCurrentTime: () => new Date(),
    createId: () => createRandomId(getRandomValues),
    locale: getDeviceLocale(),
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
