const withAndroidSourceFiles = require('./with-android-source-files');

const RELEASE_MANIFEST = `
<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>`;

/**
 * Removes INTERNET from release builds only; a debug build needs it to load its bundle from Metro.
 * `android.blockedPermissions` in app.json removes the other permissions.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOfflineRelease(config) {
  return withAndroidSourceFiles(config, { 'release/AndroidManifest.xml': RELEASE_MANIFEST });
};
