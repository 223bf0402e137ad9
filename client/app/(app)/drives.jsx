import { View } from "react-native";

import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { DriveCard } from "../../components/drives/DriveCard";
import { DriveRowsSkeleton } from "../../components/drives/DriveRowsSkeleton";
import { DrivesIntroduction } from "../../components/drives/DrivesIntroduction";
import { ProviderRows } from "../../components/drives/ProviderRows";
import { QueryFallback } from "../../components/ui/QueryFallback";
import { ScrollContent } from "../../components/ui/ScrollContent";
import { SectionTitle } from "../../components/ui/SectionTitle";
import { Text } from "../../components/ui/Text";
import { useDriveReturnLink, useDrives } from "../../hooks/drives/useDrives";
import { DRIVES_OFFLINE_MESSAGE } from "../../utils/drives/driveMessages";

export default function DrivesScreen() {
  const query = useDrives();
  useDriveReturnLink();

  return (
    <Screen>
      <ScreenHeader title="Drives" />
      {query.data && <OfflineBanner message={DRIVES_OFFLINE_MESSAGE} />}
      {query.data ? (
        <ScrollContent>
          {query.data.items.length === 0 ? (
            <DrivesIntroduction />
          ) : (
            <View className="gap-2">
              <SectionTitle>Your drives</SectionTitle>
              {query.data.items.map((drive) => (
                <DriveCard key={drive.id} drive={drive} />
              ))}
            </View>
          )}
          <ProviderRows providers={query.data.providers} />
          <Text variant="secondary" color="muted">
            Switch sync on in each project’s settings. Snapline only adds files to your drive; it never changes or
            deletes any.
          </Text>
        </ScrollContent>
      ) : (
        <QueryFallback query={query} subject="your drives" skeleton={<DriveRowsSkeleton label="Loading drives" />} />
      )}
    </Screen>
  );
}
