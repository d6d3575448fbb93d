/** Returns a function that calls `createValue` on its first call and then repeats that result. */
export function createLazyGetter<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
