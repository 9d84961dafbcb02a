export type AsyncCache<Value> = (
  key: string,
  loadValue: () => Promise<Value>,
) => Promise<Value>;

/** Keeps the `capacity` most recently used values. A failed load is not kept. */
export function createAsyncCache<Value>(capacity: number): AsyncCache<Value> {
  const values = new Map<string, Promise<Value>>();
  return (key, loadValue) => {
    const cachedValue = values.get(key);
    const value = cachedValue ?? loadValue();
    if (!cachedValue) {
      value.catch(() => values.delete(key));
    }
    values.delete(key);
    values.set(key, value);
    if (values.size > capacity) {
      const [oldestKey] = values.keys();
      values.delete(oldestKey);
    }
    return value;
  };
}
