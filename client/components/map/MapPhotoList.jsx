import { useIsFocused } from "expo-router";
import { View } from "react-native";

import { useBackButton } from "../../hooks/useBackButton";
import { FilteredPhotos } from "../gallery/FilteredPhotos";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Text } from "../ui/Text";

export function MapPhotoList({ project, title, filter, onClose }) {
  useBackButton(useIsFocused(), onClose);

  const header = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 pt-2">
      <Text role="heading" variant="header" maxFontSizeMultiplier={1.4} className="flex-1">
        {title}
      </Text>
      <Button
        label="Map"
        aria-label="Back to the map"
        icon="map-outline"
        variant="secondary"
        isCompact
        onPress={onClose}
      />
    </View>
  );
  const emptyState = (
    <EmptyState icon="images-outline" title="No photos left here" message="They were moved or deleted." />
  );

  return (
    <View className="absolute inset-0 bg-background">
      <FilteredPhotos project={project} filter={filter} header={header} emptyState={emptyState} />
    </View>
  );
}
