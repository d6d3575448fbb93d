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
    createId: () => crypto.randomUUID(),
    locale: getBrowserLocale(),
    appVersion: version,
  };
}
