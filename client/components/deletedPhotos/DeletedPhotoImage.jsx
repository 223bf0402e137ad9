import { View } from "react-native";

import { getDeletedPhotoFileUrl } from "../../api/gallery";
import { useUserServices } from "../../hooks/useSession";
import { PhotoImage } from "../photo/PhotoImage";

export function DeletedPhotoImage({ photo, rendition, className, ...imageProps }) {
  const { http } = useUserServices();
  return (
    <View className={`overflow-hidden rounded-lg ${className}`}>
      <PhotoImage
        photo={photo}
        rendition={rendition}
        fileUrl={getDeletedPhotoFileUrl(http, photo, rendition)}
        {...imageProps}
      />
    </View>
  );
}
