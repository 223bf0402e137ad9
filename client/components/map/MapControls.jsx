import { View } from "react-native";

import { RAISED_SHADOW } from "../../config/theme";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

function ButtonGroup({ className = "", children }) {
  return (
    <View className={`rounded-xl border border-border bg-background ${className}`} style={{ boxShadow: RAISED_SHADOW }}>
      {children}
    </View>
  );
}

/** The north arrow and the buttons over a map. Without `onShowSite`, that button is absent. */
export function MapControls({ canZoomIn, canZoomOut, bottomInset, onZoom, onShowAll, onShowSite }) {
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="North is up"
        className="absolute left-3 top-3 items-center rounded-lg bg-background px-1.5 pb-0.5 pt-1"
        style={{ pointerEvents: "none" }}
      >
        <Icon name="triangle" size={13} />
        <Text variant="secondary" weight="bold" allowFontScaling={false}>
          N
        </Text>
      </View>
      <ButtonGroup className="absolute right-3 top-3 flex-row">
        {onShowSite && <IconButton icon="locate-outline" label="Show the site" size={22} onPress={onShowSite} />}
        <IconButton icon="scan-outline" label="Show all photos" size={22} onPress={onShowAll} />
      </ButtonGroup>
      <View className="absolute right-3 mb-3" style={{ bottom: bottomInset }}>
        <ButtonGroup className="flex-row">
          <IconButton icon="remove" label="Zoom out" isDisabled={!canZoomOut} onPress={() => onZoom(-1)} />
          <IconButton icon="add" label="Zoom in" isDisabled={!canZoomIn} onPress={() => onZoom(1)} />
        </ButtonGroup>
      </View>
    </>
  );
}
