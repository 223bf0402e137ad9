import { View } from "react-native";

import { formatBytes } from "../../utils/byteSizes";
import { formatShortDate, formatTimestamp } from "../../utils/dates";
import { formatUsage } from "../../utils/plans/planText";
import { formatCount, joinDetails } from "../../utils/text";
import { Card } from "../ui/Card";
import { IconCircle } from "../ui/IconCircle";
import { ProgressBar } from "../ui/ProgressBar";
import { RowText } from "../ui/RowText";
import { ScreenIntro } from "../ui/ScreenIntro";
import { Spinner } from "../ui/Spinner";

function PendingExport({ dataExport: { exportedPhotoCount, photoCount } }) {
  const hasStarted = photoCount > 0;
  return (
    <>
      <ScreenIntro
        icon="archive"
        title="Packing your files"
        message="You can leave this screen. We’ll email you when it’s ready."
      />
      <Card className="gap-3 p-3.5">
        <View className="flex-row items-center gap-3">
          <RowText label={hasStarted ? formatUsage(exportedPhotoCount, photoCount, "photo") : "Getting started"} />
          <Spinner />
        </View>
        <ProgressBar label="Export" progress={hasStarted ? exportedPhotoCount / photoCount : 0} />
      </Card>
    </>
  );
}

function ReadyExport({ dataExport: { createdAt, expiresAt, photoCount, sizeBytes } }) {
  return (
    <>
      <ScreenIntro
        icon="checkmark"
        title="Your export is ready"
        message={`Download it by ${formatShortDate(expiresAt)}.`}
      />
      <Card className="flex-row items-center gap-3 p-3.5">
        <IconCircle icon="archive" size={44} />
        <RowText
          label={joinDetails(formatCount(photoCount, "photo"), formatBytes(sizeBytes))}
          description={`Everything up to ${formatTimestamp(createdAt)}`}
        />
      </Card>
    </>
  );
}

/** The top of the export screen. `dataExport` is null when there is none. */
export function ExportStatus({ dataExport }) {
  switch (dataExport?.status) {
    case "pending":
      return <PendingExport dataExport={dataExport} />;
    case "ready":
      return <ReadyExport dataExport={dataExport} />;
    case "failed":
      return (
        <ScreenIntro
          icon="alert-circle-outline"
          title="The export didn’t finish"
          message="Nothing was changed. Start it again."
        />
      );
    default:
      return <ScreenIntro icon="archive" title="Your records, in one ZIP" message="Included with every plan." />;
  }
}
