import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { NATIVE_LIBRARIES } from '../../licences/nativeLibraries';
import { SHIPPED_PACKAGES } from '../../licences/shippedPackages';
import { listNativeModules } from './autolinking';

/** The first group of `dependencyPattern` is a Maven group or a pod's name. */
const BUILD_FILE_FORMATS = [
  {
    platform: 'android',
    filePattern: /^build\.gradle/,
    dependencyPattern: /^\s*(?:api|implementation)[ (]+["']([^:"']+):/gm,
  },
  {
    platform: 'ios',
    filePattern: /\.podspec$/,
    dependencyPattern: /\.dependency[ (]+["']([^"']+)/g,
  },
] as const;

/** The code of these dependencies is in the npm packages of React Native, Expo and Worklets. */
const NPM_DEPENDENCY_PREFIXES = [
  'com.facebook.react',
  'Expo',
  'RCT',
  'React',
  'react-native',
  'RNWorklets',
];

const LISTED_PREFIXES = [
  ...NPM_DEPENDENCY_PREFIXES,
  ...NATIVE_LIBRARIES.flatMap(({ dependencyPrefixes }) => dependencyPrefixes ?? []),
];

for (const { platform, filePattern, dependencyPattern } of BUILD_FILE_FORMATS) {
  test(`${platform}: the Licences screen lists every native module and its libraries`, () => {
    const modules = listNativeModules(platform);
    const dependencies = modules.flatMap(({ directory }) =>
      readdirSync(directory)
        .filter((fileName) => filePattern.test(fileName))
        .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
        .flatMap((source) => [...source.matchAll(dependencyPattern)].map(([, name]) => name)),
    );
    assert.notEqual(dependencies.length, 0);
    assert.deepEqual(
      dependencies.filter((name) => !LISTED_PREFIXES.some((prefix) => name.startsWith(prefix))),
      [],
    );
    assert.deepEqual(
      modules.filter(({ packageName }) => !SHIPPED_PACKAGES.includes(packageName)),
      [],
    );
  });
}
