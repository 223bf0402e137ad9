import { Fragment, useRef } from "react";
import { ScrollView, View } from "react-native";

import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";

export function FolderBreadcrumbs({ rootName, path, onPathChange }) {
  const scrollRef = useRef(null);
  const names = [rootName, ...path.map((folder) => folder.name)];
  return (
    <View className="w-full max-w-content self-center">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-1 px-4"
        onContentSizeChange={() => scrollRef.current.scrollToEnd({ animated: false })}
      >
        {names.map((name, depth) => (
          <Fragment key={depth}>
            {depth > 0 && <Icon name="chevron-forward" size={16} color="muted" />}
            <Chip label={name} isSelected={depth === path.length} onPress={() => onPathChange(path.slice(0, depth))} />
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}
