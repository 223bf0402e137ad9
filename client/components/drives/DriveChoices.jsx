import { DriveRow } from "./DriveRow";
import { DrivesIntroduction } from "./DrivesIntroduction";
import { ProviderRows } from "./ProviderRows";
import { DRIVES_OFFLINE_MESSAGE } from "../../utils/drives/driveMessages";
import { OfflineBanner } from "../app/OfflineBanner";
import { Badge } from "../ui/Badge";
import { RowGroup } from "../ui/RowGroup";
import { ScrollContent } from "../ui/ScrollContent";

export function DriveChoices({ drives, providers, onChoose }) {
  return (
    <>
      <OfflineBanner message={DRIVES_OFFLINE_MESSAGE} />
      <ScrollContent>
        {drives.length === 0 ? (
          <DrivesIntroduction />
        ) : (
          <RowGroup title="Your drives">
            {drives.map((drive) => (
              <DriveRow key={drive.id} drive={drive} onPress={() => onChoose(drive)}>
                {drive.needsReconnect && <Badge label="No access" icon="alert-circle" tone="danger" isLabelHidden />}
              </DriveRow>
            ))}
          </RowGroup>
        )}
        <ProviderRows providers={providers} onConnected={onChoose} />
      </ScrollContent>
    </>
  );
}
