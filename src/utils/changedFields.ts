/** Returns the fields of `values` that differ from `original`, as the `changes` of an update mutation. */
export function getChangedFields<T extends object>(original: NoInfer<T>, values: T): Partial<T> {
  const changes: Partial<T> = {};
  for (const field in values) {
    if (values[field] !== original[field]) changes[field] = values[field];
  }
  return changes;
}
