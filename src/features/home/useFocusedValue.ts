import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` as it was when the screen last had focus. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
