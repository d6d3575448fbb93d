const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes XML files whose paths are relative to `android/app/src`.
 * @type {import('expo/config-plugins').ConfigPlugin<Record<string, string>>}
 */
module.exports = function withAndroidSourceFiles(config, xmlByPath) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      for (const [relativePath, xml] of Object.entries(xmlByPath)) {
        const path = join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, `<?xml version="1.0" encoding="utf-8"?>${xml}\n`);
      }
      return modConfig;
    },
  ]);
};
