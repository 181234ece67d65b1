import { useState } from 'react';

/** Keeps a deleted record on its screen during the closing transition. */
export function useLastDefinedValue<Value>(value: Value | undefined, description: string): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  const result = value ?? lastValue;
  if (result === undefined) throw new Error(`${description} does not exist`);
  return result;
}
