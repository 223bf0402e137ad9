import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { usePhotoSource } from "../../hooks/photos/usePhotoSource";
import { useLocalVersion } from "../../hooks/uploads/useLocalVersion";
import { useIsOnline } from "../../hooks/useDeviceState";

const FADE_DURATION_MS = 150;

/** Fills its parent with a version of `photo`. Without a `rendition`, it shows the full image. */
export function PhotoImage({ photo, versionId: requestedVersionId, rendition, fileUrl, ...imageProps }) {
  const localVersion = useLocalVersion(photo);
  const versionId = requestedVersionId ?? localVersion?.id ?? photo.currentVersionId;
  const source = usePhotoSource({ photoId: photo.id, versionId, rendition, fileUrl });
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Image
      // expo-image does not repeat a failed download. A new key does, once there is a connection.
      key={hasFailed && isOnline}
      source={source}
      recyclingKey={versionId}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onError={() => setHasFailed(true)}
      {...imageProps}
    />
  );
}
