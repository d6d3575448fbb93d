import { z } from 'zod';
import { timestampSchema } from '@/shared/formulation/records/field-schemas';
import { RefusalError } from '@/shared/refusal-error';
import { assertWithinLimit } from '../workspace/assert-within-limit';
import { BACKUP_SCHEMA_VERSION } from './backup';
import { parseBackupRecord } from './parse-backup-record';

function createListSchema(label: string): z.ZodType<unknown[]> {
  return z.custom<unknown[]>(Array.isArray, `The list of ${label} is missing`);
}

const sectionsSchema = z.object({
  exportedAt: timestampSchema,
  materials: createListSchema('materials'),
  formulas: createListSchema('formulas'),
  items: createListSchema('formula rows'),
  evaluations: createListSchema('evaluations'),
  macerations: createListSchema('macerations'),
  inventory: createListSchema('prices and stock').default([]),
  batchRecords: createListSchema('batches').default([]),
  settings: z.custom<unknown>(Boolean, 'The settings are missing'),
});

/** A backup file's sections, whose records are not validated yet. */
type BackupSections = z.output<typeof sectionsSchema>;

/** Tells a backup, even a faulty one, from the other files that can be imported. */
export function isBackupText(text: string): boolean {
  return /^\s*\{/.test(text) && /"(schemaVersion|macerations)"\s*:/.test(text);
}

/** Checks the syntax, the version, the sections and their sizes. */
export function parseBackupSections(text: string): BackupSections {
  if (text.trim() === '') throw new RefusalError('This file is empty.');
  if (!isBackupText(text)) throw new RefusalError("This file isn't a Mouillette backup.");
  const content = parseJson(text);
  assertSupportedVersion(content.schemaVersion);
  const sections = parseBackupRecord(sectionsSchema, content, () => 'This backup');
  assertWithinLimit('materials', sections.materials.length);
  assertWithinLimit('formulas', sections.formulas.length);
  assertWithinLimit('rowsPerWorkspace', sections.items.length);
  return sections;
}

function parseJson(text: string): Record<string, unknown> {
  try {
    return JSON.parse(text) as Record<string, unknown>;
  } catch (cause) {
    throw new RefusalError('This backup is cut short or damaged: it is not valid JSON.', { cause });
  }
}

function assertSupportedVersion(version: unknown): void {
  if (version === BACKUP_SCHEMA_VERSION) return;
  if (typeof version === 'number' && version > BACKUP_SCHEMA_VERSION) {
    throw new RefusalError(
      `This backup is from a newer version of Mouillette (format ${version}). Update the app, then import it again.`,
    );
  }
  throw new RefusalError(
    `This backup's format version is missing or unknown. Mouillette reads format ${BACKUP_SCHEMA_VERSION}.`,
  );
}
