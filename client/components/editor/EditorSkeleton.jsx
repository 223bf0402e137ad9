import { View } from "react-native";

import { ProgressBar } from "../ui/ProgressBar";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";
import { Text } from "../ui/Text";

export function EditorSkeleton({ isDownloading, progress }) {
  return (
    <View className="w-full max-w-content flex-1 justify-center gap-5 self-center px-4">
      <Skeleton label="Opening the photo">
        <SkeletonBlock className="h-64" />
      </Skeleton>
      <View className="min-h-24 gap-2 px-8">
        {isDownloading && (
          <>
            <ProgressBar label="Download" progress={progress} />
            <Text variant="secondary" color="muted" className="text-center">
              Downloading the full-size photo
            </Text>
          </>
        )}
      </View>
    </View>
  );
}
