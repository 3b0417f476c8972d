/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Keeps the order of `values`, within each group and between the groups. */
export function groupByKey<Key, Value>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  const batches: Value[][] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += batchSize) {
    batches.push(values.slice(startIndex, startIndex + batchSize));
  }
  return batches;
}
