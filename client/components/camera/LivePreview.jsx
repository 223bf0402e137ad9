import { useEffect } from "react";

import { useAdapters } from "../../hooks/useAdapters";

/** The camera adapter's preview. `onReadyChange` receives true when it can take a picture, and false when it unmounts. */
export function LivePreview({ onReadyChange, ...previewProps }) {
  const { camera } = useAdapters();

  useEffect(() => () => onReadyChange(false), [onReadyChange]);

  return <camera.Preview {...previewProps} onReady={() => onReadyChange(true)} />;
}
