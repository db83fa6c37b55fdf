import { useState } from "react";
import { shallow } from "zustand/shallow";

/** Returns the previous result for as long as `value` equals it, which spares children a render. */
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
