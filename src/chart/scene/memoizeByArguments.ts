type Primitive = string | number | boolean | null;

/** Caches `compute` without eviction, so its arguments must come from a small finite set. */
export function memoizeByArguments<Arguments extends Primitive[], Value>(
  compute: (...values: Arguments) => Value,
): (...values: Arguments) => Value {
  const cache = new Map<string, Value>();
  return (...values) => {
    const key = values.join();
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(...values);
      cache.set(key, value);
    }
    return value;
  };
}
