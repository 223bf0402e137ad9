import { View } from "react-native";

import { MakeCurrentButton } from "./MakeCurrentButton";
import { useUploadState } from "../../hooks/uploads/useLocalVersion";
import { UploadBadge } from "../photo/UploadBadge";
import { Chip } from "../ui/Chip";
import { Text } from "../ui/Text";

/** The top of Photo Detail's details: a chip for each version, and the upload state. */
export function VersionSwitcher({ versionView }) {
  const { versions, currentPhoto, viewedVersion, viewVersion } = versionView;
  const uploadState = useUploadState(currentPhoto);
  const isViewingOther = viewedVersion && viewedVersion.id !== currentPhoto.currentVersionId;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {versions.length > 1 && (
          <View role="radiogroup" aria-label="Version" className="-my-1 shrink flex-row flex-wrap gap-x-2">
            {versions.map((version) => (
              <Chip
                key={version.id}
                role="radio"
                aria-checked={version === viewedVersion}
                label={version.label}
                isSelected={version === viewedVersion}
                onPress={() => viewVersion(version.id)}
              />
            ))}
          </View>
        )}
        <UploadBadge state={uploadState} />
      </View>
      {isViewingOther && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="secondary" color="muted" className="shrink py-1.5">
            Not the current version
          </Text>
          <MakeCurrentButton version={viewedVersion} versionView={versionView} variant="link" isCompact />
        </View>
      )}
    </View>
  );
}
