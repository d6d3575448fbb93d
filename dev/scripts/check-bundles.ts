import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TYPOGRAPHY } from '@/shared/theme/typography';
import { runExpo } from './run-expo';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|\.test\.tsx?$|\/node_modules\/sql\.js\//;
/** expo-router imports this font on Android, whether or not the app uses its native tabs. */
const ROUTER_FONT_NAME = 'MaterialSymbols_400Regular';

function readOutputJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8')) as Value;
}

// The bytecode compiler has no build for Linux on Arm, and the source maps are the same without it.
runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

const usedFontNames = new Set(Object.values(TYPOGRAPHY).map(({ fontFamily }) => fontFamily));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(sources.includes('/src/app/_layout.tsx'), `The ${platform} bundle has no root layout`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  const fontNames = sources.flatMap((source) => /([^/]+)\.[ot]tf$/.exec(source)?.[1] ?? []);
  assert.deepEqual(new Set(fontNames.filter((name) => name !== ROUTER_FONT_NAME)), usedFontNames);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/.`);
}
