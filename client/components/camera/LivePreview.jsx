import { useEffect } from "react";

import { useAdapters } from "../../hooks/useAdapters";

/** The camera adapter's preview. `onStatusChange` receives "ready" or "failed", and "stopped" when it unmounts. */
export function LivePreview({ onStatusChange, ...previewProps }) {
  const { camera } = useAdapters();

  useEffect(() => () => onStatusChange("stopped"), [onStatusChange]);

  return (
    <camera.Preview
      {...previewProps}
      onReady={() => onStatusChange("ready")}
      onError={() => onStatusChange("failed")}
    />
  );
}
