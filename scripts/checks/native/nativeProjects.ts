import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { listReleasePermissions } from './androidPermissions';
import { runExpo } from './expoCli';

describe('generated native projects', () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'facelet-prebuild-'));
  const androidAppDirectory = path.join(projectDirectory, 'android/app');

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
      // Adding to the photo library, on versions where expo-media-library requires it.
      'WRITE_EXTERNAL_STORAGE up to API 32',
    ]);
  });

  test('android: WebView metrics and Safe Browsing requests are off', async () => {
    const { readAndroidManifestAsync, getMainApplicationMetaDataValue } = AndroidConfig.Manifest;
    const manifest = await readAndroidManifestAsync(
      path.join(androidAppDirectory, 'src/main/AndroidManifest.xml'),
    );
    const getValue = (name: string): string | null =>
      getMainApplicationMetaDataValue(manifest, `android.webkit.WebView.${name}`);
    assert.equal(getValue('MetricsOptOut'), 'true');
    assert.equal(getValue('EnableSafeBrowsing'), 'false');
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
