import { useExportDownload } from "../../hooks/account/useDataExport";
import { formatBytes } from "../../utils/byteSizes";
import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "../ui/Banner";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

/** Downloads a ready export, and opens the share sheet for it. */
export function ExportDownloadBar({ dataExport }) {
  const { saveFile, cancelDownload, error, progress, isDownloaded, isDownloading } = useExportDownload(dataExport);
  const size = formatBytes(dataExport.sizeBytes);
  const errorMessages = {
    file_not_found: "This export is no longer available. Make a new one.",
    insufficient_space: `This phone needs ${size} of free space for the file.`,
  };

  if (isDownloading) {
    return (
      <BottomBar>
        <Text variant="secondary" color="text-secondary">
          {formatBytes(progress * dataExport.sizeBytes)} of {size}. Keep this screen open.
        </Text>
        <ProgressBar label="Download" progress={progress} />
        <Button label="Cancel download" variant="secondary" className="mt-1" onPress={cancelDownload} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {error && <Banner message={getErrorMessage(error, errorMessages)} />}
      <Button
        label={isDownloaded ? "Save or share" : "Download"}
        icon={isDownloaded ? "share-outline" : "download-outline"}
        onPress={saveFile}
      />
    </BottomBar>
  );
}
