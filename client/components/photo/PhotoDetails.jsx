import { View } from "react-native";

import { PhotoCaption } from "./PhotoCaption";
import { PhotoHashCard } from "./PhotoHashCard";
import { PhotoMetadata } from "./PhotoMetadata";
import { UploadBadge } from "./UploadBadge";
import { useUserServices } from "../../hooks/useSession";
import { getErrorMessage } from "../../utils/errorMessages";
import { PhotoTags } from "../tags/PhotoTags";
import { Banner } from "../ui/Banner";
import { ScrollContent } from "../ui/ScrollContent";

/** The part of Photo Detail below the image. */
export function PhotoDetails({ photo }) {
  const { uploadWorker } = useUserServices();
  return (
    <ScrollContent>
      <View className="gap-3 pt-1">
        <View className="flex-row items-center justify-end gap-3">
          <UploadBadge state={photo.state} />
        </View>
        {photo.state === "failed" && (
          <Banner
            message={`This photo is safe on your phone, but didn’t upload. ${getErrorMessage({ code: photo.errorCode })}`}
            action={{ label: "Retry", onPress: () => uploadWorker.retryUpload(photo.id) }}
          />
        )}
        <PhotoCaption photo={photo} />
        <PhotoTags photo={photo} />
        <PhotoMetadata photo={photo} />
        <PhotoHashCard photo={photo} />
      </View>
    </ScrollContent>
  );
}
