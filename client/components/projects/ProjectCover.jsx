import { View } from "react-native";

import { PhotoImage } from "../photo/PhotoImage";
import { Icon } from "../ui/Icon";

/** A project's cover `photo`, or an icon when it has none, at the size that `className` gives. */
export function ProjectCover({ photo, isLarge, className }) {
  if (!photo) {
    return (
      <View className={`items-center justify-center bg-border ${className}`}>
        <Icon name="business-outline" size={isLarge ? 40 : 28} color="muted" />
      </View>
    );
  }
  return (
    <View className={`overflow-hidden bg-border ${className}`}>
      {/* Only the thumbnail is kept for offline use, so the preview is drawn over it. */}
      <PhotoImage photo={photo} rendition="thumbnail" />
      {isLarge && <PhotoImage photo={photo} rendition="preview" />}
    </View>
  );
}
