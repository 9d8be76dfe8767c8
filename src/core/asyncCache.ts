interface AsyncCache<Value> {
  (key: string, loadValue: () => Promise<Value>): Promise<Value>;
  clear(): void;
}

/** Returns a cache of the `capacity` most recently requested values. A rejection is not cached. */
export function createAsyncCache<Value>(capacity: number): AsyncCache<Value> {
  const values = new Map<string, Promise<Value>>();

  async function getValue(key: string, loadValue: () => Promise<Value>): Promise<Value> {
    const value = values.get(key) ?? loadValue();
    values.delete(key);
    values.set(key, value);
    if (values.size > capacity) values.delete([...values.keys()][0]);
    try {
      return await value;
    } catch (error) {
      if (values.get(key) === value) values.delete(key);
      throw error;
    }
  }

  return Object.assign(getValue, { clear: () => values.clear() });
}
