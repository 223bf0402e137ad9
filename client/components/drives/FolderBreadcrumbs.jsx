import { useRef } from "react";
import { ScrollView, View } from "react-native";

import { DRIVE_PROVIDERS } from "../../config/drives";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** The opened folder, after links to its ancestors. It keeps the opened folder in view. */
export function FolderBreadcrumbs({ drive, path, onPathChange }) {
  const scrollRef = useRef(null);
  const names = [drive.providerName, ...path.map((folder) => folder.name)];
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <View className="w-full max-w-content self-center px-4 py-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        className="rounded-lg bg-control"
        contentContainerClassName="gap-1.5 px-3"
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
      >
        {names.map((name, depth) => (
          <Touchable
            key={depth}
            aria-label={name}
            className="min-h-12 max-w-64 flex-row items-center gap-1.5"
            onPress={() => onPathChange(path.slice(0, depth))}
          >
            <Icon
              name={depth === 0 ? DRIVE_PROVIDERS[drive.provider].icon : "chevron-forward"}
              size={16}
              color="muted"
            />
            <Text
              variant="label"
              weight="semibold"
              color={depth === path.length ? "text" : "accent-text"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              className="shrink"
            >
              {name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
