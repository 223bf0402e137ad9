import { useRouter } from "expo-router";
import { View } from "react-native";

import { DriveLinkStatus } from "./DriveLinkStatus";
import { DriveRow } from "./DriveRow";
import { RemoveLinkButton } from "./RemoveLinkButton";
import { useSetDriveLinkEnabled } from "../../hooks/drives/useDriveLinks";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { RowGroup } from "../ui/RowGroup";
import { Switch } from "../ui/Switch";
import { Text } from "../ui/Text";

export function DriveLinkCard({ link }) {
  const router = useRouter();
  const setEnabled = useSetDriveLinkEnabled(link);
  const handleChooseFolder = () => router.navigate(`/drive-sync/${link.projectId}?driveId=${link.driveId}`);

  return (
    <RowGroup>
      <DriveRow drive={link}>
        <Switch
          label={`Sync to ${link.providerName}`}
          value={setEnabled.isPending ? setEnabled.variables : link.enabled}
          isDisabled={setEnabled.isPending}
          onChange={setEnabled.mutate}
        />
      </DriveRow>
      <View className="gap-3 p-3">
        <View className="flex-row items-center gap-2 rounded-lg bg-control px-3 py-2">
          <Icon name="folder" size={18} color="accent-text" />
          <Text variant="label" className="flex-1">
            {link.folderName} / {link.projectFolderName}
          </Text>
        </View>
        <DriveLinkStatus link={link} onChooseFolder={handleChooseFolder} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3">
        {link.isOwnDrive ? (
          <Button label="Change folder" variant="link" isCompact onPress={handleChooseFolder} />
        ) : (
          <Text variant="secondary" color="muted" numberOfLines={2} className="my-2 flex-1">
            Linked by {link.userName}
          </Text>
        )}
        <RemoveLinkButton link={link} />
      </View>
    </RowGroup>
  );
}
