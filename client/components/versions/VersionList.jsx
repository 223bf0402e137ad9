import { useState } from "react";
import { View } from "react-native";

import { VersionSheet } from "./VersionSheet";
import { formatTimestamp } from "../../utils/dates";
import { abbreviateSha256, joinDetails } from "../../utils/text";
import { isPending } from "../../utils/uploads/uploadRecords";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { UploadBadge } from "../photo/UploadBadge";
import { Badge } from "../ui/Badge";
import { InlineQueryFallback } from "../ui/InlineQueryFallback";
import { RowGroup } from "../ui/RowGroup";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function VersionRow({ photo, version, onPress }) {
  return (
    <Touchable className="flex-row items-center gap-3 p-2.5" onPress={onPress}>
      <PhotoThumbnail photo={photo} versionId={version.id} className="h-16 w-16 rounded-lg" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold">{version.label}</Text>
          {version.id === photo.currentVersionId && <Badge label="Current" tone="accent" />}
          {isPending(version) && <UploadBadge state={version.state} isLabelHidden />}
        </View>
        <Text variant="secondary" color="text-secondary">
          {joinDetails(version.authorName, formatTimestamp(version.createdAt))}
        </Text>
        <Text variant="badge" weight="regular" color="muted" maxFontSizeMultiplier={1.15}>
          SHA-256 {abbreviateSha256(version.sha256)}
        </Text>
      </View>
    </Touchable>
  );
}

/** Absent while the original is the only version. */
export function VersionList({ versionView }) {
  const { query, versions, currentPhoto } = versionView;
  // The id outlasts `isOpen`, because the sheet still shows the version while closing.
  const [sheet, setSheet] = useState({ isOpen: false, versionId: null });
  const sheetVersion = versions.find(({ id }) => id === sheet.versionId);

  if (versions.length < 2) {
    return (
      currentPhoto.currentVersionId !== currentPhoto.id && (
        <InlineQueryFallback query={query} subject="this photo’s versions" />
      )
    );
  }
  return (
    <View className="pt-2">
      <RowGroup title="Versions">
        {[...versions].reverse().map((version) => (
          <VersionRow
            key={version.id}
            photo={currentPhoto}
            version={version}
            onPress={() => setSheet({ isOpen: true, versionId: version.id })}
          />
        ))}
      </RowGroup>
      {sheetVersion && (
        <VersionSheet
          isOpen={sheet.isOpen}
          version={sheetVersion}
          versionView={versionView}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </View>
  );
}
