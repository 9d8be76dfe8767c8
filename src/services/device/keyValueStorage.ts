import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppStorage } from '../../types/storage';

/** AsyncStorage works in a browser too, so both entry points use this. */
export const keyValueStorage: Pick<
  AppStorage,
  'listKeys' | 'readValues' | 'writeValue' | 'removeValue'
> = {
  listKeys: () => AsyncStorage.getAllKeys(),
  readValues: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  writeValue: (key, value) => AsyncStorage.setItem(key, value),
  removeValue: (key) => AsyncStorage.removeItem(key),
};
