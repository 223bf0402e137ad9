import { FlatList, View } from "react-native";

import { EditRow } from "./EditRow";
import { QueueRowDetail } from "./QueueRow";
import { UploadRow } from "./UploadRow";
import { UploadSummary } from "./UploadSummary";
import { useProjects } from "../../hooks/projects/useProjects";
import { useRetryUploads } from "../../hooks/uploads/useUploadActions";
import { useIsOnline } from "../../hooks/useDeviceState";
import { buildUploadListItems } from "../../utils/uploads/uploadListItems";
import { Button } from "../ui/Button";
import { SectionTitle } from "../ui/SectionTitle";

const CenteredItem = ({ children }) => <View className="w-full max-w-content self-center px-4">{children}</View>;

function SectionHeader({ item: { title, note, retryLabel } }) {
  const retryUploads = useRetryUploads();
  const isOnline = useIsOnline();
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 pb-1 pt-2.5">
      <SectionTitle>{title}</SectionTitle>
      {note && <QueueRowDetail>{note}</QueueRowDetail>}
      {retryLabel && isOnline && (
        <Button label={retryLabel} variant="link" isCompact className="-my-1" onPress={() => retryUploads()} />
      )}
    </View>
  );
}

/** `rowGroups` is the result of groupUploadRows. `onRowSelect(row)` is called for a row that has a sheet. */
export function UploadList({ rowGroups, onRowSelect }) {
  const projects = useProjects().data;

  const renderItem = ({ item }) => (
    <CenteredItem>
      {item.type === "header" && <SectionHeader item={item} />}
      {item.type === "record" && <UploadRow item={item} projects={projects} onResolve={() => onRowSelect(item)} />}
      {item.type === "edit" && <EditRow item={item} onPress={() => onRowSelect(item)} />}
    </CenteredItem>
  );

  return (
    <FlatList
      data={buildUploadListItems(rowGroups)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      windowSize={5}
      ListHeaderComponent={
        <CenteredItem>
          <UploadSummary rowGroups={rowGroups} />
        </CenteredItem>
      }
      contentContainerStyle={{ paddingTop: 4, paddingBottom: 24 }}
    />
  );
}
