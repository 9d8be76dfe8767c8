const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Without these, the system WebView contacts Google on the app's behalf. */
const WEBVIEW_META_DATA = {
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** Debug builds keep INTERNET, because they load the bundle from Metro. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

function withWebViewMetaData(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const [name, value] of Object.entries(WEBVIEW_META_DATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return manifestConfig;
  });
}

function withReleaseManifest(config) {
  return withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const directory = path.join(projectConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return projectConfig;
    },
  ]);
}

/** Removes network access from Android release builds and turns off WebView reporting. */
module.exports = (config) => withReleaseManifest(withWebViewMetaData(config));
