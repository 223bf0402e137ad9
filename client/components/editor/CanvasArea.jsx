import { Fragment, useState } from "react";
import { View } from "react-native";

/** Fills the free space, and mounts `renderCanvas(size)` anew for each size that it has. */
export function CanvasArea({ renderCanvas, ...viewProps }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View accessible role="img" className="flex-1 overflow-hidden" onLayout={handleLayout} {...viewProps}>
      {size && <Fragment key={`${size.width}x${size.height}`}>{renderCanvas(size)}</Fragment>}
    </View>
  );
}
