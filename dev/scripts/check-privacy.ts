import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { DATABASE_FILE_NAME } from '@/data/database/open-database';
import { mergePermissions } from './android-permissions';
import { createTemporaryDirectory, runExpo } from './run-expo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const LIBRARY_MANIFEST_PATTERN = /\/src\/(main|release)\/AndroidManifest[^/]*\.xml$/;

/** Generates the native projects in a copy, because prebuild also edits package.json. */
function prebuildCopy(): string {
  const projectDirectory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS)
    cpSync(name, join(projectDirectory, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', projectDirectory, '--no-install']);
  return projectDirectory;
}

function readLibraryManifests(): string[] {
  const manifests = readdirSync('node_modules', { recursive: true, encoding: 'utf8' })
    .filter((path) => LIBRARY_MANIFEST_PATTERN.test(path))
    .map((path) => readFileSync(join('node_modules', path), 'utf8'));
  assert.notEqual(manifests.length, 0, 'node_modules has no Android manifest to scan');
  return manifests;
}

const projectDirectory = prebuildCopy();
const readAndroidSource = (path: string): string =>
  readFileSync(join(projectDirectory, 'android/app/src', path), 'utf8');

const mainManifest = readAndroidSource('main/AndroidManifest.xml');
const libraryManifests = readLibraryManifests();
const listPermissions = (buildType: string): string[] =>
  mergePermissions([
    ...libraryManifests,
    mainManifest,
    readAndroidSource(`${buildType}/AndroidManifest.xml`),
  ]);

assert.deepEqual(listPermissions('release'), []);
assert.ok(
  listPermissions('debug').includes('android.permission.INTERNET'),
  'The debug build lacks INTERNET, so it cannot reach Metro',
);

assert.match(mainManifest, /android:fullBackupContent="@xml\/backup_rules"/);
assert.match(mainManifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
assert.doesNotMatch(readAndroidSource('main/res/xml/backup_rules.xml'), /SQLite/);
assert.doesNotMatch(
  readAndroidSource('main/res/xml-v28/backup_rules.xml'),
  /<include(?![^>]*requireFlags="(clientSideEncryption|deviceToDeviceTransfer)")/,
);
assert.match(
  readAndroidSource('main/res/xml/data_extraction_rules.xml'),
  /<cloud-backup disableIfNoEncryptionCapabilities="true">/,
);
for (const path of ['xml-v28/backup_rules.xml', 'xml/data_extraction_rules.xml']) {
  const rules = readAndroidSource(`main/res/${path}`);
  assert.ok(
    rules.includes(`"SQLite/${DATABASE_FILE_NAME}"`),
    `${path} omits ${DATABASE_FILE_NAME}`,
  );
}

// iOS declares each permission as a usage description.
const infoPlist = readFileSync(join(projectDirectory, 'ios/Mouillette/Info.plist'), 'utf8');
assert.doesNotMatch(infoPlist, /UsageDescription|UIFileSharingEnabled/);

console.log(
  `The release has no permissions (${libraryManifests.length} library manifests scanned).`,
);
