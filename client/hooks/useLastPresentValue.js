import { useState } from "react";

/** `value`, or its most recent value that was not null or undefined. A closing sheet keeps its content with it. */
export function useLastPresentValue(value) {
  const [lastValue, setLastValue] = useState(value);
  if (value != null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
