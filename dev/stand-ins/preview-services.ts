import { createRandomId } from '@/shared/create-random-id';
import type { Services } from '@/shared/services';
import { version } from '../../package.json';
import { createBrowserExports, pickBrowserFile, printInBrowser } from './browser-files';
import { BrowserDatePicker } from './browser-date-picker';
import { getBrowserLocale } from './browser-locale';
import { createPreviewDatabaseDriver } from './preview-database-driver';

export async function createPreviewServices(parameters: URLSearchParams): Promise<Services> {
  return {
    ...createBrowserExports(),
    databaseDriver: await createPreviewDatabaseDriver(parameters),
    pickFile: pickBrowserFile,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    printHtmlToPdf: printInBrowser,
    playHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,
    DatePicker: BrowserDatePicker,
    getCurrentTime: () => new Date(),
    createId: () => createRandomId((bytes) => crypto.getRandomValues(bytes)),
    locale: getBrowserLocale(),
    appVersion: version,
  };
}
