import { useLocalSearchParams } from "expo-router";

import { Screen } from "../../../components/app/Screen";
import { DestinationPicker } from "../../../components/drives/DestinationPicker";
import { DriveExportStatus } from "../../../components/drives/DriveExportStatus";
import { useDriveExport } from "../../../hooks/drives/useDriveExport";

export default function DriveExportScreen() {
  const { mutation, driveExport, clearExport } = useDriveExport(useLocalSearchParams().reportId);
  const destination = mutation.variables;
  return (
    <Screen>
      {driveExport ? (
        <DriveExportStatus
          driveExport={driveExport}
          driveId={destination.driveId}
          onRetry={() => mutation.mutate(destination)}
          onChooseFolder={clearExport}
        />
      ) : (
        <DestinationPicker
          title="Export to drive"
          action={{ label: "Export to this folder", icon: "cloud-upload-outline", mutation }}
        />
      )}
    </Screen>
  );
}
