export function toggleMember<Value>(set: ReadonlySet<Value>, value: Value): Set<Value> {
  const result = new Set(set);
  if (!result.delete(value)) result.add(value);
  return result;
}
