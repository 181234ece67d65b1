export function insertAt<Value>(values: readonly Value[], index: number, value: Value): Value[] {
  return values.slice(0, index).concat([value], values.slice(index));
}

export function removeAt<Value>(values: readonly Value[], index: number): Value[] {
  return values.slice(0, index).concat(values.slice(index + 1));
}

/** Binary search: the first index whose value fails `isBefore`, or the length if none does. */
export function findLowerBound<Value>(
  values: readonly Value[],
  isBefore: (value: Value) => boolean,
): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(values[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}
