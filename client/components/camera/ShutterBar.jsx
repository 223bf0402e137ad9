import { useRouter } from "expo-router";
import { View } from "react-native";

import { useLastCapture, usePendingUploadCount } from "../../hooks/uploads/useUploadRecords";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { CountBadge } from "../ui/CountBadge";
import { IconButton } from "../ui/IconButton";
import { Touchable } from "../ui/Touchable";

function LastPhotoButton({ projectId }) {
  const router = useRouter();
  const record = useLastCapture(projectId);
  const pendingCount = usePendingUploadCount(projectId);
  if (!record) return null;
  return (
    <Touchable
      aria-label={pendingCount > 0 ? `Last photo, ${pendingCount} pending` : "Last photo"}
      onPress={() =>
        record.state === "failed" ? router.dismissTo("/uploads") : router.navigate(`/photos/${record.id}`)
      }
    >
      <PhotoThumbnail
        photo={record}
        versionId={record.id}
        className="h-[52px] w-[52px] rounded-xl border-2 border-on-media"
      />
      <CountBadge count={pendingCount} className="-right-2 -top-2" />
    </Touchable>
  );
}

export function ShutterBar({ projectId, facing, isReady, isCapturing, onCapture, onSwitchFacing }) {
  return (
    <View className="w-full max-w-content flex-row items-center self-center pb-4 pt-2">
      <View className="flex-1 items-center">
        <LastPhotoButton projectId={projectId} />
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={!isReady}
        className="h-20 w-20 rounded-full border-4 border-accent p-1"
        onPress={onCapture}
      >
        <View className={`flex-1 rounded-full bg-on-media ${isReady ? "" : "opacity-50"}`} />
      </Touchable>
      <View className="flex-1 items-center">
        <IconButton
          icon="camera-reverse-outline"
          label={facing === "back" ? "Use the front camera" : "Use the back camera"}
          isDisabled={isCapturing}
          className="bg-control"
          onPress={onSwitchFacing}
        />
      </View>
    </View>
  );
}
