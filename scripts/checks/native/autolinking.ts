import path from 'node:path';
import { runExpo } from './expoCli';

interface NativeModule {
  packageName: string;
  /** Contains the module's Gradle build file or its podspec. */
  directory: string;
}

interface ExpoModule {
  packageName: string;
  projects?: { sourceDir: string }[];
  pods?: { podspecDir: string }[];
}

interface CommunityModule {
  name: string;
  platforms: { android: { sourceDir: string }; ios: { podspecPath: string } };
}

/** Returns the native modules that autolinking adds to the app on `platform`. */
export function listNativeModules(platform: 'android' | 'ios'): NativeModule[] {
  const queryAutolinking = <Result>(command: string, platformName: string): Result =>
    JSON.parse(runExpo('autolinking', [command, '--platform', platformName, '--json']));
  const { modules } = queryAutolinking<{ modules: ExpoModule[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const { dependencies } = queryAutolinking<{ dependencies: Record<string, CommunityModule> }>(
    'react-native-config',
    platform,
  );
  return [
    ...modules.flatMap(({ packageName, projects = [], pods = [] }) => [
      ...projects.map(({ sourceDir }) => ({ packageName, directory: sourceDir })),
      ...pods.map(({ podspecDir }) => ({ packageName, directory: podspecDir })),
    ]),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      packageName: name,
      directory:
        platform === 'ios' ? path.dirname(platforms.ios.podspecPath) : platforms.android.sourceDir,
    })),
  ];
}
