import manifest from '../../package.json';

/** `npm run test:native` fails if a bundle contains a package that is not listed. */
const TRANSITIVE_PACKAGES: string[] = [];

export const SHIPPED_PACKAGES = [
  ...Object.keys(manifest.dependencies),
  ...TRANSITIVE_PACKAGES,
].sort();
