import { deviceStorage } from '../../src/services/device/deviceStorage';
import { createMemoryStorage } from '../fakes/memoryStorage';

describe.each([
  ['deviceStorage', deviceStorage],
  ['the in-memory fake', createMemoryStorage()],
])('%s', (_, storage) => {
  test('returns values in key order, with null for a removed key', async () => {
    await storage.writeValue('first', '1');
    await storage.writeValue('second', '2');
    await storage.removeValue('first');
    expect(await storage.listKeys()).toEqual(['second']);
    expect(await storage.readValues(['second', 'first'])).toEqual(['2', null]);
  });

  test('writes, appends to and reads a file in a new directory', async () => {
    await storage.writeFile('written/nested/file.bin', btoa('a'));
    await storage.appendFile('written/nested/file.bin', btoa('bc'));
    expect(await storage.readFile('written/nested/file.bin')).toBe(btoa('abc'));
    expect([...(await storage.readFileBytes('written/nested/file.bin'))]).toEqual([97, 98, 99]);
  });

  test('lists recursively and removes a file, a directory or a missing path', async () => {
    const paths = ['listed/first/a.bin', 'listed/first/Été 1.mp4', 'listed/second/c.bin'];
    for (const path of paths) await storage.writeFile(path, btoa('a'));
    expect(await storage.listFiles('listed')).toEqual(paths);

    for (const path of [paths[0], 'listed/second', 'listed/missing'])
      await storage.removePath(path);
    expect(await storage.listFiles('listed')).toEqual([paths[1]]);
    expect(await storage.hasFile(paths[0])).toBe(false);
    expect(await storage.listFiles('missing')).toEqual([]);
  });
});
