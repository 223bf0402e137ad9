import { DrivesIntroduction } from "./DrivesIntroduction";
import { ProviderRows } from "./ProviderRows";
import { DRIVE_PROVIDERS } from "../../config/drives";
import { OfflineBanner } from "../app/OfflineBanner";
import { Badge } from "../ui/Badge";
import { RowGroup } from "../ui/RowGroup";
import { ScrollContent } from "../ui/ScrollContent";
import { SettingsRow } from "../ui/SettingsRow";

export function DriveChoices({ drives, providers, onChoose }) {
  return (
    <>
      <OfflineBanner />
      <ScrollContent>
        {drives.length === 0 ? (
          <DrivesIntroduction />
        ) : (
          <RowGroup title="Your drives">
            {drives.map((drive) => (
              <SettingsRow
                key={drive.id}
                icon={DRIVE_PROVIDERS[drive.provider].icon}
                label={drive.providerName}
                description={drive.accountEmail}
                onPress={() => onChoose(drive)}
              >
                {drive.needsReconnect && <Badge label="No access" icon="alert-circle" tone="danger" isLabelHidden />}
              </SettingsRow>
            ))}
          </RowGroup>
        )}
        <ProviderRows providers={providers} onConnected={onChoose} />
      </ScrollContent>
    </>
  );
}
