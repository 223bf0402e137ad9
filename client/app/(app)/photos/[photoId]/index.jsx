import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { Screen } from "../../../../components/app/Screen";
import { ScreenHeader } from "../../../../components/app/ScreenHeader";
import { PhotoViewer } from "../../../../components/photo/PhotoViewer";
import { QueryFallback } from "../../../../components/ui/QueryFallback";
import { Skeleton, SkeletonBlock } from "../../../../components/ui/Skeleton";
import { usePhoto } from "../../../../hooks/photos/usePhoto";

const PHOTO_SKELETON = (
  <Skeleton label="Loading the photo" className="w-full max-w-content gap-3 self-center px-4">
    <SkeletonBlock className="aspect-[4/3]" />
    <SkeletonBlock className="h-5 w-2/3" />
    <SkeletonBlock className="h-28" />
    <SkeletonBlock className="h-16" />
  </Skeleton>
);

export default function PhotoDetailScreen() {
  const [photoId, setPhotoId] = useState(useLocalSearchParams().photoId);
  const { query, photo } = usePhoto(photoId);

  return (
    <Screen>
      {photo ? (
        <PhotoViewer photo={photo} onPhotoChange={setPhotoId} />
      ) : (
        <>
          <ScreenHeader title="Photo" />
          <QueryFallback query={query} subject="this photo" skeleton={PHOTO_SKELETON} />
        </>
      )}
    </Screen>
  );
}
