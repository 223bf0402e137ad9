import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { MAX_ZOOM, MIN_ZOOM } from "./camera";
import { createClusterIndex, listPins } from "./clusters";
import { getExpansionCamera, getInitialCamera, getOverviewCamera } from "./framing";
import { MapCanvas } from "./MapCanvas";
import { PinAnchor } from "./PinAnchor";
import { getViewBounds } from "./projection";
import { getScale } from "./scale";
import { useCoarseCamera } from "./useCoarseCamera";
import { useMapCamera } from "./useMapCamera";
import { useMapGestures } from "./useMapGestures";
import { listTiles } from "./worldTiles";
import { MapControls } from "../../components/map/MapControls";
import { MapScaleBar } from "../../components/map/MapScaleBar";

// Pins and tiles are ready this many pixels beyond the view.
const PIN_MARGIN = 112;
const TILE_MARGIN = 320;
const BOUNDS_CHANGE_DELAY_MS = 200;

function SizedMapView({
  size,
  points,
  overviewPoints,
  site,
  renderPin,
  bottomInset,
  onPointPress,
  onBackgroundPress,
  onBoundsChange,
}) {
  const [initialCamera] = useState(() => getInitialCamera({ points: overviewPoints, site }, size));
  const cameraControls = useMapCamera(initialCamera);
  const { camera, animateCamera, animateZoom } = cameraControls;
  const { moveGesture, tapGesture, isDragRelease } = useMapGestures(cameraControls, size, onBackgroundPress);
  const scale = useDerivedValue(() => getScale(camera.get()));
  const coarseCamera = useCoarseCamera(camera, initialCamera);
  const { zoom } = coarseCamera;

  const clusterIndex = useMemo(() => createClusterIndex(points), [points]);
  const pinBounds = useMemo(() => getViewBounds(coarseCamera, size, PIN_MARGIN), [coarseCamera, size]);
  const pins = useMemo(() => listPins(clusterIndex, pinBounds, zoom), [clusterIndex, pinBounds, zoom]);
  const tiles = useMemo(
    () => listTiles(getViewBounds(coarseCamera, size, TILE_MARGIN), zoom),
    [coarseCamera, size, zoom],
  );

  const reportBounds = useEffectEvent(onBoundsChange);
  useEffect(() => {
    const timer = setTimeout(() => reportBounds(pinBounds), BOUNDS_CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pinBounds]);

  const moveCamera = (nextCamera) => scheduleOnUI(animateCamera, nextCamera);
  const isCluster = ({ clusterId, point }) => clusterId !== null || (point.isArea && zoom < MAX_ZOOM);

  function handlePinPress(pin) {
    if (isDragRelease()) return;
    if (isCluster(pin)) moveCamera(getExpansionCamera(clusterIndex, pin, size));
    else onPointPress(pin.point);
  }

  return (
    <>
      <GestureDetector gesture={moveGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={tapGesture}>
            <View accessible role="img" aria-label="Map" collapsable={false}>
              <MapCanvas camera={camera} size={size} gridOrigin={initialCamera} site={site} tiles={tiles} pins={pins} />
            </View>
          </GestureDetector>
          {pins.map((pin) => (
            <PinAnchor key={pin.point.id} position={pin.position} camera={camera} size={size}>
              {renderPin({
                point: pin.point,
                count: pin.count,
                isCluster: isCluster(pin),
                onPress: () => handlePinPress(pin),
              })}
            </PinAnchor>
          ))}
        </View>
      </GestureDetector>
      <MapScaleBar scale={scale} bottomInset={bottomInset} />
      <MapControls
        bottomInset={bottomInset}
        canZoomIn={zoom < MAX_ZOOM}
        canZoomOut={zoom > MIN_ZOOM}
        onZoom={(zoomDelta) => scheduleOnUI(animateZoom, zoomDelta)}
        onShowAll={() => moveCamera(getOverviewCamera({ points: overviewPoints, site }, size))}
        onShowSite={site && (() => moveCamera(getOverviewCamera({ points: [], site }, size)))}
      />
    </>
  );
}

/** @param {import(".").MapViewProps} props */
export function SkiaMapView(props) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={{ flex: 1, overflow: "hidden" }} onLayout={handleLayout}>
      {size && <SizedMapView size={size} {...props} />}
    </View>
  );
}
