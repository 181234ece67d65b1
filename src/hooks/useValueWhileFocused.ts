import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds `value` at its last focused state, so a covered screen recomputes nothing on an edit. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
