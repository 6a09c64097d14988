interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

function memoize<Key, Value>(
  compute: (key: Key) => Value,
  cache: Cache<Key, Value>,
): (key: Key) => Value {
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Caches the result of `compute` for as long as its argument is referenced. */
export function memoizeByObject<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return memoize(compute, new WeakMap<Key, Value>());
}

/** Calls `compute` on the first call only. */
export function memoizeResult<Value extends object>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/** Caches every result of `compute` for as long as the returned function is referenced. */
export function memoizeByValue<Key extends string | number | undefined, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return memoize(compute, new Map<Key, Value>());
}
