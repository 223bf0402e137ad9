import { Canvas, createPicture, Picture } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { listCones } from "./clusters";
import { drawMap } from "./drawing";
import { toPosition } from "./projection";
import { useThemeColors } from "../../hooks/useTheme";

export function MapCanvas({ camera, size, gridOrigin, site, tiles, pins }) {
  const colors = useThemeColors();
  const scene = useMemo(
    () => ({
      size,
      colors,
      tiles,
      gridOrigin,
      cones: listCones(pins),
      site: site && { position: toPosition(site), radiusM: site.radiusM },
    }),
    [colors, gridOrigin, pins, site, size, tiles],
  );
  const picture = useDerivedValue(() =>
    createPicture((canvas) => drawMap(canvas, { ...scene, camera: camera.get() }), scene.size),
  );

  return (
    <Canvas style={size}>
      <Picture picture={picture} />
    </Canvas>
  );
}
