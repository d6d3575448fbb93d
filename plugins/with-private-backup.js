const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidSourceFiles = require('./with-android-source-files');

// A transfer copies expo-sqlite's whole directory. A cloud backup leaves out the restore points in
// it, because Android skips an app whose data exceeds 25 MB.
const DIRECTORY = 'domain="file" path="SQLite"';
const DATABASE = 'domain="file" path="SQLite/mouillette.db"';
const WRITE_AHEAD_LOG = 'domain="file" path="SQLite/mouillette.db-wal"';

// Android 8 and earlier cannot encrypt a backup end to end, and ignore `requireFlags`. One include
// excludes everything else, and nothing exists at this path.
const ANDROID_8_RULES = `
<full-backup-content>
  <include domain="file" path="no-backup" />
</full-backup-content>`;

const ANDROID_9_RULES = `
<full-backup-content>
  <include ${DATABASE} requireFlags="clientSideEncryption" />
  <include ${WRITE_AHEAD_LOG} requireFlags="clientSideEncryption" />
  <include ${DIRECTORY} requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`;

const ANDROID_12_RULES = `
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include ${DATABASE} />
    <include ${WRITE_AHEAD_LOG} />
  </cloud-backup>
  <device-transfer>
    <include ${DIRECTORY} />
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
