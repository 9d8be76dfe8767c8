import { Asset } from 'expo-asset';
import { assetModules } from '../../../generated/assetRegistry';

/** Returns the bundled `.bin` file whose name without the extension is `name`. */
export function getBundledAsset(name: string): Asset {
  const assetModule = assetModules[name];
  if (assetModule === undefined) {
    throw new Error(`asset name=${name} is not registered; run "npm run build:worker"`);
  }
  return Asset.fromModule(assetModule);
}
