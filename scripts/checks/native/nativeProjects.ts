import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { listReleasePermissions } from './androidPermissions';
import { runExpo } from './expoCli';

const { readAndroidManifestAsync, getMainApplicationMetaDataValue } = AndroidConfig.Manifest;

describe('generated native projects', () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'facelet-prebuild-'));
  const androidAppDirectory = path.join(projectDirectory, 'android/app');
  const manifestPath = path.join(androidAppDirectory, 'src/main/AndroidManifest.xml');

  function readPlist(fileName: string): Record<string, unknown> {
    return plist.parse(readFileSync(path.join(projectDirectory, 'ios/Facelet', fileName), 'utf8'));
  }

  before(() => {
    for (const entry of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
      cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    runExpo('cli', ['prebuild', '--no-install'], projectDirectory);
  });
  after(() => rmSync(projectDirectory, { recursive: true }));

  test('android: a release build has exactly the expected permissions', async () => {
    assert.deepEqual(await listReleasePermissions(androidAppDirectory), [
      'CAMERA',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      // Media3's ExoPlayer, a Maven dependency of expo-audio and expo-video, merges it in any case.
      'WAKE_LOCK',
      // Adding to the photo library, on versions where expo-media-library requires it.
      'WRITE_EXTERNAL_STORAGE up to API 29',
    ]);
  });

  test('android: WebView metrics and Safe Browsing requests are off', async () => {
    const manifest = await readAndroidManifestAsync(manifestPath);
    const getValue = (name: string): string | null =>
      getMainApplicationMetaDataValue(manifest, `android.webkit.WebView.${name}`);
    assert.equal(getValue('MetricsOptOut'), 'true');
    assert.equal(getValue('EnableSafeBrowsing'), 'false');
  });

  test('android: OpenGL ES 3.0 is required, and AsyncStorage can hold 64 MB', async () => {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    assert.deepEqual(
      manifest['uses-feature']?.map(({ $ }) => ({ ...$ })),
      [{ 'android:glEsVersion': '0x00030000', 'android:required': 'true' }],
    );
    assert.match(
      readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8'),
      /^AsyncStorage_db_size_in_MB=64$/m,
    );
  });

  test('android: a right-to-left system language does not mirror the layout', async () => {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    assert.equal(manifest.application?.[0].$['android:supportsRtl'], 'false');
  });

  test('android: the cloud backup includes only the database and the projects directory', async () => {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    const attributes: Record<string, string | undefined> = manifest.application?.[0].$ ?? {};
    for (const name of ['android:fullBackupContent', 'android:dataExtractionRules']) {
      const rulesPath = path.join(
        androidAppDirectory,
        `src/main/res/${attributes[name]?.slice(1)}.xml`,
      );
      const [cloudRules] = readFileSync(rulesPath, 'utf8').split('<device-transfer>');
      assert.deepEqual(cloudRules.match(/domain="\w+" path="[^"]+"/g), [
        'domain="database" path="."',
        'domain="file" path="projects"',
      ]);
    }
  });

  test('ios: the local directory is excluded from the backup at launch', () => {
    assert.match(
      readFileSync(path.join(projectDirectory, 'ios/Facelet/AppDelegate.swift'), 'utf8'),
      /didFinishLaunchingWithOptions[^]+"local"[^]+isExcludedFromBackup = true[^]+return super/,
    );
  });

  test('ios: the scene life cycle is adopted, without which an Xcode 27 build cannot launch', () => {
    assert.match(
      JSON.stringify(readPlist('Info.plist').UIApplicationSceneManifest),
      /ExpoAppSceneDelegate/,
    );
    assert.match(
      readFileSync(path.join(projectDirectory, 'ios/Facelet/AppDelegate.swift'), 'utf8'),
      /ExpoReactNativeFactoryProvider/,
    );
  });

  test('ios: usage descriptions cover exactly the camera, the microphone and photos', () => {
    const descriptions = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(descriptions.map(([key]) => key).sort(), [
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      // Never prompted for. App Store validation requires it of any app that links PhotoKit.
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const [, description] of descriptions) assert.match(String(description), /^Facelet .+\.$/);
  });

  test('ios: there is no background mode, and records are in the device backup', () => {
    const infoPlist = readPlist('Info.plist');
    assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  test('ios: the privacy manifest declares no collection and no tracking', () => {
    const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
    assert.equal(privacyManifest.NSPrivacyTracking, false);
  });
});
