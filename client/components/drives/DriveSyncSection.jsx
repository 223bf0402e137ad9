import { useRouter } from "expo-router";
import { View } from "react-native";

import { DriveLinkCard } from "./DriveLinkCard";
import { useDriveLinks } from "../../hooks/drives/useDriveLinks";
import { useAreDrivesAvailable } from "../../hooks/drives/useDrives";
import { hasPermission } from "../../utils/permissions";
import { InlineQueryFallback } from "../ui/InlineQueryFallback";
import { RowGroup } from "../ui/RowGroup";
import { SectionTitle } from "../ui/SectionTitle";
import { SettingsRow } from "../ui/SettingsRow";

const PROGRESS_INTERVAL_MS = 2000;

/** The drive sync part of Project Settings. */
export function DriveSyncSection({ project }) {
  const router = useRouter();
  const query = useDriveLinks(project, { pollIntervalMs: PROGRESS_INTERVAL_MS });
  const hasLinks = query.data?.length > 0;
  const areDrivesAvailable = useAreDrivesAvailable();
  if (!hasPermission(project, "manageSync") || project.isPending || !(areDrivesAvailable || hasLinks)) return null;

  return (
    <View className="gap-2">
      <SectionTitle>Drive sync</SectionTitle>
      {query.data?.map((link) => (
        <DriveLinkCard key={link.id} link={link} />
      ))}
      {query.data ? (
        <RowGroup>
          <SettingsRow
            icon={hasLinks ? "add" : "cloud-upload-outline"}
            label={hasLinks ? "Add another drive" : "Sync to a drive"}
            description={hasLinks ? undefined : "Copy every photo to your office’s drive, filed by day"}
            onPress={() => router.navigate(`/drive-sync/${project.id}`)}
          />
        </RowGroup>
      ) : (
        <InlineQueryFallback query={query} subject="drive sync" />
      )}
    </View>
  );
}
