import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// Users hold files like these for years, so the fixtures never change. When a test of them fails,
// add a migration or fix the backup reader.
export const BACKUP_V1_TEXT = readFileSync(join(__dirname, '../fixtures/backup-v1.json'), 'utf8');
export const DATABASE_V1_BYTES = new Uint8Array(
  readFileSync(join(__dirname, '../fixtures/database-v1.db')),
);
