import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs the Expo CLI without network access or prompts. Throws if it fails. */
export function runExpo(commandArguments: string[]): void {
  execFileSync('npx', ['expo', ...commandArguments], {
    stdio: 'inherit',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Returns an empty directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'mouillette-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
