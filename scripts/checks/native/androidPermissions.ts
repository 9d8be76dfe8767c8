import { existsSync } from 'node:fs';
import path from 'node:path';
import { XML, type AndroidConfig } from 'expo/config-plugins';
import { listNativeModules } from './autolinking';

/**
 * Returns the permissions of a release build as Gradle's manifest merger derives them: the first
 * declaration in priority order decides, and `tools:node="remove"` drops the permission.
 */
export async function listReleasePermissions(appDirectory: string): Promise<string[]> {
  const libraryDirectories = [
    ...listNativeModules('android').map(({ directory }) => directory),
    'node_modules/react-native/ReactAndroid',
  ];
  const manifestPaths = [
    path.join(appDirectory, 'src/release/AndroidManifest.xml'),
    ...[appDirectory, ...libraryDirectories].map((directory) =>
      path.join(directory, 'src/main/AndroidManifest.xml'),
    ),
  ].filter(existsSync);

  const permissions = new Map<string, string | null>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = (await XML.readXMLAsync({
      path: manifestPath,
    })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $ } of manifest['uses-permission'] ?? []) {
      const attributes: Record<string, string | undefined> = $;
      const name = $['android:name'].replace('android.permission.', '');
      const maxSdkVersion = attributes['android:maxSdkVersion'];
      const description = maxSdkVersion ? `${name} up to API ${maxSdkVersion}` : name;
      if (!permissions.has(name))
        permissions.set(name, $['tools:node'] === 'remove' ? null : description);
    }
  }
  return [...permissions.values()].filter((description) => description !== null).sort();
}
