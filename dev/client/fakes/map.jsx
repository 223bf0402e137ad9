import { Fragment } from "react";
import { View } from "react-native";

/** Lists one pin for each point, without drawing or clustering. */
function FakeMapView({ points, renderPin, onPointPress }) {
  return (
    <View aria-label="Map">
      {points.map((point) => (
        <Fragment key={point.id}>
          {renderPin({ point, count: point.count, isCluster: false, onPress: () => onPointPress(point) })}
        </Fragment>
      ))}
    </View>
  );
}

export const fakeMap = { MapView: FakeMapView };
