import { View } from "react-native";

import { CaptureWarnings } from "./CaptureWarnings";
import { PhotoCaption } from "./PhotoCaption";
import { PhotoHashCard } from "./PhotoHashCard";
import { PhotoMetadata } from "./PhotoMetadata";
import { UploadBadge } from "./UploadBadge";
import { PhotoTags } from "../tags/PhotoTags";
import { ScrollContent } from "../ui/ScrollContent";
import { UploadFailureBanner } from "../uploads/UploadFailureBanner";

/** The part of Photo Detail below the image. */
export function PhotoDetails({ photo }) {
  return (
    <ScrollContent>
      <View className="gap-3 pt-1">
        <View className="flex-row items-center justify-end gap-3">
          <UploadBadge state={photo.state} />
        </View>
        <UploadFailureBanner photoId={photo.id} />
        <CaptureWarnings photo={photo} />
        <PhotoCaption photo={photo} />
        <PhotoTags photo={photo} />
        <PhotoMetadata photo={photo} />
        <PhotoHashCard photo={photo} />
      </View>
    </ScrollContent>
  );
}
