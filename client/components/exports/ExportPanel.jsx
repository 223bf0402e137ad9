import { View } from "react-native";

import { ExportDownloadBar } from "./ExportDownloadBar";
import { ExportStatus } from "./ExportStatus";
import { useDataExport, useStartExport } from "../../hooks/account/useDataExport";
import { usePendingUploadCount } from "../../hooks/uploads/useUploadRecords";
import { getErrorMessage } from "../../utils/errorMessages";
import { formatCount } from "../../utils/text";
import { OfflineBanner } from "../app/OfflineBanner";
import { Banner } from "../ui/Banner";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CardsSkeleton } from "../ui/CardsSkeleton";
import { IconList } from "../ui/IconList";
import { QueryFallback } from "../ui/QueryFallback";
import { ScrollContent } from "../ui/ScrollContent";
import { SectionTitle } from "../ui/SectionTitle";

const PROJECT_CONTENTS = [
  "Every stamped photo and version, in folders by day",
  "Captions, tags, positions and history",
  "Reports and their PDFs",
  "Checksums, to check the files later",
];
const ACCOUNT_CONTENTS = [
  "Your profile and every project that you own",
  "Your own photos from other people’s projects",
  ...PROJECT_CONTENTS,
];

function StartExportButton({ projectId, ...buttonProps }) {
  const { mutate: startExport, error, isPending } = useStartExport(projectId);
  return (
    <>
      {error && <Banner message={getErrorMessage(error)} />}
      <Button {...buttonProps} isLoading={isPending} onPress={() => startExport()} />
    </>
  );
}

/** Starts, follows and downloads the export of a project, or of the account when `projectId` is null. */
export function ExportPanel({ projectId }) {
  const query = useDataExport(projectId);
  const pendingUploadCount = usePendingUploadCount(projectId);
  const dataExport = query.data;

  if (dataExport === undefined) {
    return <QueryFallback query={query} subject="your export" skeleton={<CardsSkeleton label="Loading export" />} />;
  }

  const isReady = dataExport?.status === "ready";
  return (
    <>
      <OfflineBanner message="You’re offline. Exporting needs a connection." />
      <ScrollContent>
        <ExportStatus dataExport={dataExport} />
        {isReady && (
          <StartExportButton projectId={projectId} label="Make a new export" icon="refresh" variant="outline" />
        )}
        {pendingUploadCount > 0 && (
          <Banner
            tone="warning"
            icon="time"
            message={`An export leaves out the ${formatCount(pendingUploadCount, "photo")} that this phone hasn’t uploaded yet.`}
          />
        )}
        <View className="gap-2">
          <SectionTitle>What’s inside</SectionTitle>
          <Card className="p-3.5">
            <IconList lines={projectId ? PROJECT_CONTENTS : ACCOUNT_CONTENTS} />
          </Card>
        </View>
      </ScrollContent>
      {isReady && <ExportDownloadBar key={dataExport.id} dataExport={dataExport} />}
      {(dataExport === null || dataExport.status === "failed") && (
        <BottomBar>
          <StartExportButton projectId={projectId} label="Start export" />
        </BottomBar>
      )}
    </>
  );
}
