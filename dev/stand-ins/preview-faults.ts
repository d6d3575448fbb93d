import { DATABASE_FILE_NAME } from '@/data/database/open-database';
import { NewerDatabaseError, RestorePointError } from '@/data/database/storage-errors';
import type { DatabaseDriver } from '@/shared/database-driver';
import { interceptDriver, type DriverOperation } from './intercept-driver';

interface Fault {
  matches(operation: DriverOperation): boolean;
  /** Without an error, the operation never finishes. */
  error?: Error;
  /** How many operations fail. By default, all until the page is reloaded. */
  failureCount?: number;
}

const DISK_FULL_ERROR = new Error('database or disk is full');

const isLaunch = ({ method, fileNames }: DriverOperation): boolean =>
  method === 'open' && fileNames[0] === DATABASE_FILE_NAME;
const isCopy = ({ method }: DriverOperation): boolean => method === 'copyDatabase';

const FAULTS: Record<string, Fault> = {
  damaged: {
    matches: isLaunch,
    error: new Error('database disk image is malformed'),
    failureCount: 1,
  },
  'cannot-open': {
    matches: isLaunch,
    error: new Error('unable to open database file'),
    failureCount: 1,
  },
  'disk-full-at-launch': { matches: isLaunch, error: DISK_FULL_ERROR },
  'newer-version': { matches: isLaunch, error: new NewerDatabaseError('fault=newer-version') },
  migration: {
    matches: isLaunch,
    error: new RestorePointError('fault=migration', { cause: DISK_FULL_ERROR }),
    failureCount: 1,
  },
  'disk-full': {
    matches: (operation) => isCopy(operation) || operation.sql === 'BEGIN IMMEDIATE',
    error: DISK_FULL_ERROR,
  },
  'stalled-copy': { matches: isCopy },
  crash: {
    matches: ({ sql }) => sql.includes('JOIN formula_items'),
    error: new Error('fault=crash'),
    // React renders a failed tree a second time before it gives up.
    failureCount: 2,
  },
};

/** Returns a driver that shows the failure that `?fault=` names. No stored file is harmed. */
export function injectPreviewFault(driver: DatabaseDriver, name: string): DatabaseDriver {
  const fault = FAULTS[name];
  if (!fault) throw new Error(`fault=${name} is not one of ${Object.keys(FAULTS).join(', ')}`);
  let remainingCount = fault.failureCount ?? Infinity;
  return interceptDriver(driver, <Result>(operation: DriverOperation, proceed: () => Result) => {
    if (remainingCount === 0 || !fault.matches(operation)) return proceed();
    remainingCount -= 1;
    if (fault.error) throw fault.error;
    return new Promise(() => undefined) as Result;
  });
}
