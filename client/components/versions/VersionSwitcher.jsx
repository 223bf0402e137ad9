import { useRef } from "react";
import { ScrollView, View } from "react-native";

import { MakeCurrentButton } from "./MakeCurrentButton";
import { useUploadState } from "../../hooks/uploads/useLocalVersion";
import { UploadBadge } from "../photo/UploadBadge";
import { Chip } from "../ui/Chip";
import { Text } from "../ui/Text";

// Leaves part of the previous chip in view.
const SCROLL_MARGIN = 96;

/** The top of Photo Detail's details: a chip for each version, and the upload state. */
export function VersionSwitcher({ versionView }) {
  const { versions, currentPhoto, viewedVersion, viewVersion } = versionView;
  const uploadState = useUploadState(currentPhoto);
  const scrollRef = useRef(null);
  const isViewingOther = viewedVersion && viewedVersion.id !== currentPhoto.currentVersionId;

  function handleChipLayout(version, { x }) {
    if (version === viewedVersion) scrollRef.current.scrollTo({ x: Math.max(0, x - SCROLL_MARGIN), animated: false });
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-end gap-3">
        {versions.length > 1 && (
          <View role="radiogroup" aria-label="Version" className="-my-1 flex-1">
            <ScrollView
              ref={scrollRef}
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerClassName="gap-2"
            >
              {versions.map((version) => (
                <Chip
                  key={version.id}
                  role="radio"
                  aria-checked={version === viewedVersion}
                  label={version.label}
                  isSelected={version === viewedVersion}
                  onLayout={({ nativeEvent }) => handleChipLayout(version, nativeEvent.layout)}
                  onPress={() => viewVersion(version.id)}
                />
              ))}
            </ScrollView>
          </View>
        )}
        <UploadBadge state={uploadState} />
      </View>
      {isViewingOther && (
        <View className="min-h-8 flex-row items-center gap-3">
          <Text variant="secondary" color="muted" className="flex-1">
            The gallery shows a different version.
          </Text>
          <MakeCurrentButton version={viewedVersion} versionView={versionView} variant="link" isCompact />
        </View>
      )}
    </View>
  );
}
