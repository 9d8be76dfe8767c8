import { createAsyncCache } from '../../../src/core/asyncCache';

test('evicts the least recently requested value', async () => {
  const loadCached = createAsyncCache(2);
  const loadedKeys = [];
  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) {
    await loadCached(key, async () => loadedKeys.push(key));
  }
  expect(loadedKeys).toEqual(['a', 'b', 'c', 'b']);
});

test('loads a value again after a rejection', async () => {
  const loadCached = createAsyncCache(2);
  await expect(loadCached('a', () => Promise.reject(new Error('failed')))).rejects.toThrow();
  expect(await loadCached('a', async () => 'value')).toBe('value');
});
