const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidSourceFiles = require('./with-android-source-files');

// expo-sqlite keeps its databases in this directory of the "file" domain.
const DATABASE_LOCATION = 'domain="file" path="SQLite"';

// Android 8 and earlier cannot encrypt a backup end to end, and ignore `requireFlags`. One include
// excludes everything else, and nothing exists at this path.
const ANDROID_8_RULES = `
<full-backup-content>
  <include domain="file" path="no-backup" />
</full-backup-content>`;

const ANDROID_9_RULES = `
<full-backup-content>
  <include ${DATABASE_LOCATION} requireFlags="clientSideEncryption" />
  <include ${DATABASE_LOCATION} requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`;

const ANDROID_12_RULES = `
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include ${DATABASE_LOCATION} />
  </cloud-backup>
  <device-transfer>
    <include ${DATABASE_LOCATION} />
  </device-transfer>
</data-extraction-rules>`;

/**
 * Lets Android's system backup copy the database only device to device or end-to-end encrypted.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPrivateBackup(config) {
  const configWithRules = withAndroidSourceFiles(config, {
    'main/res/xml/backup_rules.xml': ANDROID_8_RULES,
    'main/res/xml-v28/backup_rules.xml': ANDROID_9_RULES,
    'main/res/xml/data_extraction_rules.xml': ANDROID_12_RULES,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
