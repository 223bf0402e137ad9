import { View } from "react-native";

import { CaptureWarnings } from "./CaptureWarnings";
import { PhotoCaption } from "./PhotoCaption";
import { PhotoHashCard } from "./PhotoHashCard";
import { PhotoHistoryCard } from "./PhotoHistoryCard";
import { PhotoMetadata } from "./PhotoMetadata";
import { PhotoProjectCard } from "./PhotoProjectCard";
import { PhotoTags } from "../tags/PhotoTags";
import { ScrollContent } from "../ui/ScrollContent";
import { UploadFailureBanner } from "../uploads/UploadFailureBanner";
import { VersionList } from "../versions/VersionList";
import { VersionSwitcher } from "../versions/VersionSwitcher";

/** The part of Photo Detail below the image. */
export function PhotoDetails({ photo, versionView }) {
  return (
    <ScrollContent>
      <View className="gap-3 pt-1">
        <VersionSwitcher versionView={versionView} />
        <UploadFailureBanner photoId={photo.id} />
        <CaptureWarnings photo={photo} />
        <PhotoCaption photo={photo} />
        <PhotoTags photo={photo} />
        <PhotoMetadata photo={photo} />
        <PhotoHashCard photo={photo} />
        <PhotoProjectCard photo={photo} />
        <PhotoHistoryCard photo={photo} />
        <VersionList versionView={versionView} />
      </View>
    </ScrollContent>
  );
}
