import { useEffect, useState } from "react";

import { useIsScreenActive } from "./useDeviceState";

/** The result of `readValue()`, which may be async. It is read every `intervalMs` while the screen is active. */
export function usePolledValue(readValue, { intervalMs, initialValue }) {
  const isScreenActive = useIsScreenActive();
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    if (!isScreenActive) return undefined;
    const updateValue = () => Promise.resolve(readValue()).then(setValue);
    const timer = setInterval(updateValue, intervalMs);
    updateValue();
    return () => clearInterval(timer);
  }, [intervalMs, isScreenActive, readValue]);

  return value;
}
