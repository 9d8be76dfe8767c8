import { configure } from '@testing-library/react-native';
import { HERMES_MISSING_APIS } from '../../scripts/checks/missingApis';
import './unitSetup';

// A dependency that needs one of these built-ins then fails here, as it would on a phone.
for (const path of [...HERMES_MISSING_APIS, 'process.emitWarning']) {
  const keys = path.split('.');
  const lastKey = keys.pop();
  delete keys.reduce((object, key) => object[key], globalThis)[lastKey];
}
jest.requireActual('../../src/services/device/hermesPolyfills');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views, which Jest does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 240 }),
  };
});

configure({ asyncUtilTimeout: 20_000 });
