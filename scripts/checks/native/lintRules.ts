import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';

/** The directories under src/ in which each expression is an error. */
const REJECTING_DIRECTORIES = {
  'WebAssembly.compile': ['services', 'core'],
  'crypto.randomUUID()': ['services', 'core'],
  'Intl.RelativeTimeFormat': ['services', 'core'],
  'Promise.withResolvers()': ['core', 'worker'],
  '[].toSorted()': ['services', 'core', 'worker'],
  'new Map().keys().toArray()': ['services', 'core', 'worker'],
  '[].at(-1)': [],
};

test('lint rejects an API wherever the code runs on an engine that lacks it', async () => {
  const eslint = new ESLint();
  for (const [expression, expectedDirectories] of Object.entries(REJECTING_DIRECTORIES)) {
    const directories: string[] = [];
    for (const directory of ['services', 'core', 'worker']) {
      const [{ errorCount }] = await eslint.lintText(`export const value = ${expression};\n`, {
        filePath: `src/${directory}/example.ts`,
      });
      if (errorCount > 0) directories.push(directory);
    }
    assert.deepEqual(directories, expectedDirectories, `expression=${expression}`);
  }
});
