import { useState } from "react";
import { View } from "react-native";

import { DRIVE_PROVIDERS } from "../../config/drives";
import { useDisconnectDrive, useReconnectAction } from "../../hooks/drives/useDrives";
import { formatCount } from "../../utils/text";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { Text } from "../ui/Text";

export function DriveCard({ drive }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const reconnectAction = useReconnectAction({ provider: drive.provider, driveId: drive.id });
  const disconnect = useDisconnectDrive(drive);
  const projects = formatCount(drive.projectCount, "project");
  const consequence = drive.projectCount > 0 ? `${projects} will stop syncing to` : "Snapline will lose access to";

  return (
    <>
      <RowGroup>
        <SettingsRow
          icon={DRIVE_PROVIDERS[drive.provider].icon}
          label={drive.providerName}
          description={drive.accountEmail}
        >
          {drive.needsReconnect ? (
            <Badge label="No access" icon="alert-circle" tone="danger" isLabelHidden />
          ) : (
            <Badge label="Connected" icon="checkmark" tone="success" isLabelHidden />
          )}
        </SettingsRow>
        {drive.needsReconnect && (
          <View className="gap-3 p-3">
            <Banner message="Snapline lost access to this drive. Reconnect it, and sync catches up on every photo it missed." />
            <Button {...reconnectAction} />
          </View>
        )}
        <View className="flex-row items-center gap-3 px-3">
          <Text variant="secondary" color="muted" className="flex-1 py-2">
            {drive.projectCount > 0 ? `Sync is on for ${projects}` : "No project syncs here"}
          </Text>
          <Button
            label="Disconnect"
            aria-label={`Disconnect ${drive.providerName}`}
            variant="link"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </RowGroup>
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title={`Disconnect ${drive.providerName}?`}
        message={`${consequence} ${drive.accountEmail}. Files that are already in the drive stay there.`}
        confirmLabel="Yes, disconnect"
        isDestructive
        onConfirm={disconnect.mutateAsync}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
