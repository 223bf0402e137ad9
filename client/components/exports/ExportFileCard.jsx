import { View } from "react-native";

import { useExportDownload } from "../../hooks/account/useDataExport";
import { formatBytes } from "../../utils/byteSizes";
import { formatShortDate } from "../../utils/dates";
import { getErrorMessage } from "../../utils/errorMessages";
import { formatCount, joinDetails } from "../../utils/text";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconCircle } from "../ui/IconCircle";
import { ProgressBar } from "../ui/ProgressBar";
import { RowText } from "../ui/RowText";
import { Text } from "../ui/Text";

/** A ready export, with its download. */
export function ExportFileCard({ dataExport }) {
  const { saveFile, cancelDownload, error, progress, isDownloaded, isDownloading } = useExportDownload(dataExport);
  const size = formatBytes(dataExport.sizeBytes);
  const expiry = `Available until ${formatShortDate(dataExport.expiresAt)}`;

  function getDownloadErrorMessage() {
    if (error.status === 404) return "This export is no longer available. Make a new one.";
    return getErrorMessage(error, { insufficient_space: `This phone needs ${size} of free space for the file.` });
  }

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="archive" size={44} />
        <RowText
          label={dataExport.fileName}
          description={joinDetails(formatCount(dataExport.photoCount, "photo"), size, expiry)}
        />
      </View>
      {error && <Banner message={getDownloadErrorMessage()} />}
      {isDownloading ? (
        <>
          <ProgressBar label="Download" progress={progress} />
          <Text variant="secondary" color="text-secondary">
            {formatBytes(progress * dataExport.sizeBytes)} of {size}. Keep this screen open.
          </Text>
          <Button label="Cancel download" variant="outline" onPress={cancelDownload} />
        </>
      ) : (
        <Button
          label={isDownloaded ? "Save or share" : "Download"}
          icon={isDownloaded ? "share-outline" : "download-outline"}
          onPress={saveFile}
        />
      )}
    </Card>
  );
}
