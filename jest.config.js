/** Packages that ship untranspiled syntax or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'three',
  'birpc',
  'n2words',
];

/** Converts types and module syntax only, in a fraction of Babel's time. */
const MODULE_TRANSFORMER = '@sucrase/jest-plugin';

const sharedConfig = {
  roots: ['<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/{screens,device,${platform}}/**/*.test.{ts,tsx}`],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.mjs$|/node_modules/three/': MODULE_TRANSFORMER,
      '\\.bin$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    // Metro selects this entry through the package's `react-native` field.
    moduleNameMapper: { '^@react-three/fiber$': '@react-three/fiber/native' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.ts'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': MODULE_TRANSFORMER },
      setupFilesAfterEnv: ['<rootDir>/test/support/unitSetup.ts'],
      // Global lookups through Jest's VM context are slow in numeric loops.
      sandboxInjectedGlobals: ['Math'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
