import { Tabs } from "expo-router/js-tabs";

import { TabBar } from "../../../components/app/TabBar";
import { Avatar } from "../../../components/ui/Avatar";
import { Icon } from "../../../components/ui/Icon";
import { usePendingEditCount } from "../../../hooks/uploads/usePendingEdits";
import { usePendingUploadCount } from "../../../hooks/uploads/useUploadRecords";
import { useCurrentUser } from "../../../hooks/useCurrentUser";

function createTabOptions(title, icon) {
  return { title, tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? "on-accent" : "muted"} /> };
}

export default function TabsLayout() {
  const { displayName } = useCurrentUser();
  const pendingCount = usePendingUploadCount() + usePendingEditCount();
  const renderAvatar = ({ focused }) => <Avatar name={displayName} size={30} tone={focused ? "solid" : undefined} />;
  return (
    <Tabs tabBar={(tabBarProps) => <TabBar {...tabBarProps} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="projects" options={createTabOptions("Projects", "business-outline")} />
      <Tabs.Screen name="search" options={createTabOptions("Search", "search-outline")} />
      <Tabs.Screen
        name="uploads"
        options={{ ...createTabOptions("Uploads", "cloud-upload-outline"), tabBarBadge: pendingCount }}
      />
      <Tabs.Screen name="account" options={{ title: "Account", tabBarIcon: renderAvatar }} />
    </Tabs>
  );
}
