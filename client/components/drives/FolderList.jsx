import { View } from "react-native";

import { DriveRowsSkeleton } from "./DriveRowsSkeleton";
import { Banner } from "../ui/Banner";
import { Icon } from "../ui/Icon";
import { PagedListFooter } from "../ui/PagedListFooter";
import { QueryFallback } from "../ui/QueryFallback";
import { RowText } from "../ui/RowText";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { VirtualList } from "../ui/VirtualList";

const ICONS_BY_KIND = { folder: "folder", site: "people", library: "library" };
const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 border-b border-border py-2";
const ICON_CLASS_NAME = "h-9 w-9 items-center justify-center rounded-lg";

function FolderRow({ folder, onOpen }) {
  return (
    <Touchable className={ROW_CLASS_NAME} onPress={() => onOpen(folder)}>
      <View className={`${ICON_CLASS_NAME} bg-accent-tint`}>
        <Icon name={ICONS_BY_KIND[folder.kind]} color="accent-text" />
      </View>
      <RowText label={folder.name} />
      <Icon name="chevron-forward" color="muted" />
    </Touchable>
  );
}

function NewFolderRow({ onPress }) {
  return (
    <Touchable className={ROW_CLASS_NAME} onPress={onPress}>
      <View className={`${ICON_CLASS_NAME} border border-dashed border-accent-text`}>
        <Icon name="add" color="accent-text" />
      </View>
      <Text weight="semibold" color="accent-text">
        New folder
      </Text>
    </Touchable>
  );
}

export function FolderList({ query, folders, loadNextPage, subject, emptyMessage, hint, onOpen, onCreate }) {
  return (
    <View className="w-full max-w-content flex-1 self-center">
      {query.data ? (
        <VirtualList
          data={folders}
          keyExtractor={(folder) => folder.ref}
          renderItem={({ item }) => <FolderRow folder={item} onOpen={onOpen} />}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListHeaderComponent={
            <View className="gap-2 pt-1">
              {hint && <Banner tone="info" icon="information-circle" message={hint} />}
              {onCreate && <NewFolderRow onPress={onCreate} />}
            </View>
          }
          ListEmptyComponent={
            query.hasNextPage ? null : (
              <Text color="muted" className="py-10 text-center">
                {emptyMessage}
              </Text>
            )
          }
          ListFooterComponent={<PagedListFooter query={query} errorMessage={`Couldn’t load all of ${subject}.`} />}
          onEndReached={loadNextPage}
        />
      ) : (
        <QueryFallback query={query} subject={subject} skeleton={<DriveRowsSkeleton label={`Loading ${subject}`} />} />
      )}
    </View>
  );
}
