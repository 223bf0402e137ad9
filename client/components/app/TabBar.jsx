import { useGlobalSearchParams, useRouter } from "expo-router";
import { View } from "react-native";

import { TabBarItem, TabIcon } from "./TabBarItem";
import { Icon } from "../ui/Icon";

function CameraTab() {
  const router = useRouter();
  const { projectId } = useGlobalSearchParams();
  return (
    <TabBarItem
      label="Camera"
      onPress={() => router.navigate({ pathname: "/camera", params: { viewedProjectId: projectId } })}
    >
      <View className="h-9 w-[54px] items-center justify-center rounded-xl bg-inverse">
        <Icon name="camera" size={22} color="on-inverse" />
      </View>
    </TabBarItem>
  );
}

/** The tabs of the navigator, with the camera in the middle. The camera opens over the tabs. */
export function TabBar({ state, descriptors, navigation, insets }) {
  function handleTabPress(route, isSelected) {
    // A nested stack returns to its first screen on this event.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  // A screen's own bar has replaced the tabs. The bottom inset still belongs to the tab bar.
  if (descriptors[state.routes[state.index].key].options.tabBarStyle?.display === "none") {
    return <View className="bg-background" style={{ height: insets.bottom }} />;
  }

  const tabs = state.routes.map((route, index) => {
    const { title, tabBarIcon, tabBarBadge } = descriptors[route.key].options;
    const isSelected = index === state.index;
    return (
      <TabBarItem
        key={route.key}
        label={title}
        badgeCount={tabBarBadge}
        isSelected={isSelected}
        onPress={() => handleTabPress(route, isSelected)}
      >
        <TabIcon isSelected={isSelected} badgeCount={tabBarBadge}>
          {tabBarIcon({ focused: isSelected })}
        </TabIcon>
      </TabBarItem>
    );
  });
  const middleIndex = Math.floor(tabs.length / 2);

  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: Math.max(insets.bottom, 4) }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {tabs.slice(0, middleIndex)}
        <CameraTab />
        {tabs.slice(middleIndex)}
      </View>
    </View>
  );
}
