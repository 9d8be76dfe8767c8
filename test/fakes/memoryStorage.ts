/**
 * In-memory `AppStorage`. `beforeCall(methodName, argument)` runs before every call and can throw
 * to fail it. Pass the `contents` of an earlier storage to simulate a restart.
 */
export function createMemoryStorage(
  contents = { values: new Map(), files: new Map() },
  rootUri = 'file:///app',
) {
  const { values, files } = contents;

  const getFile = (path) => {
    if (!files.has(path)) throw new Error(`No file at path=${path}`);
    return files.get(path);
  };
  const listFiles = (directory) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  const methods = {
    listKeys: () => [...values.keys()],
    readValues: (keys) => keys.map((key) => values.get(key) ?? null),
    writeValue: (key, value) => void values.set(key, value),
    removeValue: (key) => void values.delete(key),
    listFiles,
    hasFile: (path) => files.has(path),
    readFile: (path) => getFile(path).toString('base64'),
    readFileBytes: (path) => new Uint8Array(getFile(path)),
    writeFile: (path, data) => void files.set(path, Buffer.from(data, 'base64')),
    appendFile: (path, data) =>
      void files.set(path, Buffer.concat([getFile(path), Buffer.from(data, 'base64')])),
    removePath: (path) => [path, ...listFiles(path)].forEach((filePath) => files.delete(filePath)),
    getFileUri: (path) => `${rootUri}/${path}`,
  };

  const storage = {
    contents,
    beforeCall: (_methodName, _argument) => {},
    /** Fails every call of `methodNames` until `stopFailing`. */
    failWrites(methodNames = ['writeValue', 'writeFile', 'appendFile']) {
      storage.beforeCall = (methodName) => {
        if (methodNames.includes(methodName)) throw new Error(`ENOSPC: ${methodName} failed`);
      };
    },
    stopFailing() {
      storage.beforeCall = () => {};
    },
  };
  for (const [methodName, method] of Object.entries(methods)) {
    storage[methodName] = async (...methodArguments) => {
      await storage.beforeCall(methodName, methodArguments[0]);
      return method(...methodArguments);
    };
  }
  return storage;
}
