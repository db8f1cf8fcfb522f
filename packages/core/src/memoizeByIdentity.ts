/** Caches computeValue for as long as its immutable argument is alive. */
export function memoizeByIdentity<Source extends object, Value>(
  computeValue: (source: Source) => Value,
): (source: Source) => Value {
  const cache = new WeakMap<Source, Value>();
  return source => {
    let value = cache.get(source);
    if (value === undefined) {
      value = computeValue(source);
      cache.set(source, value);
    }
    return value;
  };
}
