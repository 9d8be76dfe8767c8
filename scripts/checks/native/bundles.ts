import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { SHIPPED_PACKAGES } from '../../licences/shippedPackages';
import { runExpo } from './expoCli';
import { compileBytecode, evaluateThree } from './hermesLaunch';

const MAX_TOTAL_BYTES = 100e6;

describe('production bundles', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'facelet-bundles-'));

  /** Returns the path of the bundle, followed by the paths of its assets. */
  function listOutputPaths(platform: string): string[] {
    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    const { bundle, assets } = metadata.fileMetadata[platform] as {
      bundle: string;
      assets: { path: string }[];
    };
    return [bundle, ...assets.map((asset) => asset.path)].map((file) =>
      path.join(outputDirectory, file),
    );
  }

  function listSources(platform: string): string[] {
    return JSON.parse(readFileSync(`${listOutputPaths(platform)[0]}.map`, 'utf8')).sources;
  }

  before(() => {
    runExpo('cli', ['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);
  });
  after(() => rmSync(outputDirectory, { recursive: true }));

  for (const platform of ['ios', 'android']) {
    test(`${platform}: has the device services and nothing from dev/, test/ or scripts/`, () => {
      const sources = listSources(platform);
      assert.ok(sources.includes('/src/services/device/deviceServices.ts'));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|scripts|src\/worker)\//.test(source)),
        [],
      );
    });

    test(`${platform}: the Licences screen lists every bundled package`, () => {
      const packageNames = listSources(platform).flatMap(
        (source) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
      );
      assert.deepEqual(
        [...new Set(packageNames)].filter((name) => !SHIPPED_PACKAGES.includes(name)).sort(),
        [],
      );
    });

    test(`${platform}: bundle and assets total less than 100 MB`, (context) => {
      const byteCount = listOutputPaths(platform).reduce(
        (sum, file) => sum + statSync(file).size,
        0,
      );
      context.diagnostic(`${(byteCount / 1e6).toFixed(1)} MB`);
      assert.ok(byteCount < MAX_TOTAL_BYTES, `byteCount=${byteCount}`);
    });

    test(`${platform}: compiles to Hermes bytecode`, () => {
      assert.equal(compileBytecode(listOutputPaths(platform)[0]), '');
    });
  }

  test('android: three.js evaluates on Hermes, and only after the polyfills', () => {
    const [bundlePath] = listOutputPaths('android');
    assert.equal(evaluateThree(bundlePath, true), '7');
    assert.match(evaluateThree(bundlePath, false), /TypeError/);
  });
});
