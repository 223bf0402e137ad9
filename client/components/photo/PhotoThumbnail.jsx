import { View } from "react-native";

import { PhotoImage } from "./PhotoImage";
import { Icon } from "../ui/Icon";

/** A photo cropped to the size that `className` gives. The icon shows while it loads and when `photo` is null. */
export function PhotoThumbnail({ photo, versionId, icon = "image-outline", className }) {
  return (
    <View className={`items-center justify-center overflow-hidden bg-border ${className}`}>
      <Icon name={icon} size={24} color="muted" />
      {photo && <PhotoImage photo={photo} versionId={versionId} rendition="thumbnail" />}
    </View>
  );
}
