import { createContext, useContext, type ComponentType } from 'react';
import type { DatabaseDriver } from './database-driver';
import type { Locale } from './format/locale';

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is refused unread. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  onChange(date: Date): void;
}

/** Everything that touches the device. Each entry point passes its own implementation. */
export interface Services {
  databaseDriver: DatabaseDriver;
  exportStorage: {
    /** Writes `fileName` to the export cache and returns its URI. */
    writeFile(fileName: string, content: string | Uint8Array): Promise<string>;
    clearFiles(): void;
  };
  shareSheet: {
    isAvailable(): Promise<boolean>;
    /** Also resolves when the user cancels. */
    shareFile(uri: string, mimeType: string): Promise<void>;
  };
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  clipboard: {
    readText(): Promise<string>;
    writeText(text: string): Promise<void>;
  };
  /** Renders `html` to A4 PDF bytes with the platform's fonts. */
  printHtmlToPdf(html: string): Promise<Uint8Array>;
  playHaptic(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  DatePicker: ComponentType<DatePickerProps>;
  getCurrentTime(): Date;
  createId(): string;
  locale: Locale;
  appVersion: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
