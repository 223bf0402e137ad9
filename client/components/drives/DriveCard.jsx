import { useState } from "react";
import { View } from "react-native";

import { DriveRow } from "./DriveRow";
import { useDisconnectDrive, useReconnectAction } from "../../hooks/drives/useDrives";
import { formatCount } from "../../utils/text";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";
import { RowGroup } from "../ui/RowGroup";

function getDriveBadge({ needsReconnect, projectCount }) {
  if (needsReconnect) return { label: "No access", icon: "alert-circle", tone: "danger" };
  const label = projectCount > 0 ? `Linked to ${formatCount(projectCount, "project")}` : "Connected";
  return { label, icon: "checkmark-circle", tone: "success" };
}

export function DriveCard({ drive }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const reconnectAction = useReconnectAction({ provider: drive.provider, driveId: drive.id });
  const disconnect = useDisconnectDrive(drive);
  const projects = formatCount(drive.projectCount, "project");
  const consequence = drive.projectCount > 0 ? `${projects} will stop syncing to` : "Snapline will lose access to";

  return (
    <>
      <RowGroup>
        <DriveRow drive={drive} />
        {drive.needsReconnect && (
          <View className="gap-3 p-3">
            <Banner message="Snapline lost access to this drive. Reconnect it, and sync catches up on every photo it missed." />
            <Button {...reconnectAction} />
          </View>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3">
          <View className="py-3">
            <Badge {...getDriveBadge(drive)} />
          </View>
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
