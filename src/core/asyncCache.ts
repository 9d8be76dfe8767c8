type AsyncCache<Value> = (key: string, loadValue: () => Promise<Value>) => Promise<Value>;

/** Returns a cache of the `capacity` most recently requested values. A rejection is not cached. */
export function createAsyncCache<Value>(capacity: number): AsyncCache<Value> {
  const values = new Map<string, Promise<Value>>();
  return (key, loadValue) => {
    const value = values.get(key) ?? loadValue();
    values.delete(key);
    values.set(key, value);
    if (values.size > capacity) values.delete([...values.keys()][0]);
    value.catch(() => values.get(key) === value && values.delete(key));
    return value;
  };
}
