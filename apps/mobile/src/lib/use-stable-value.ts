import { useState } from "react";
import { shallow } from "zustand/shallow";

/** Returns the previous result while `value` equals it, so that memoized children skip a render. */
export function useStableValue<Value>(
  value: Value,
  isEqual: (first: Value, second: Value) => boolean = shallow,
): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(value, stableValue)) {
    return stableValue;
  }
  setStableValue(value);
  return value;
}
