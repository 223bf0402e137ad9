import { useState } from "react";
import { View } from "react-native";

import { DeletedPhotoRow } from "./DeletedPhotoRow";
import { DeletedPhotoSheet } from "./DeletedPhotoSheet";
import { usePhotoSelection } from "../../hooks/gallery/usePhotoSelection";
import { useDeletedPhotos, useRestorePhotos } from "../../hooks/photos/useDeletedPhotos";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { formatCount } from "../../utils/text";
import { OfflineBanner } from "../app/OfflineBanner";
import { ScreenHeader } from "../app/ScreenHeader";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ListSkeleton } from "../ui/ListSkeleton";
import { PagedListFooter } from "../ui/PagedListFooter";
import { QueryFallback } from "../ui/QueryFallback";
import { Text } from "../ui/Text";
import { VirtualList } from "../ui/VirtualList";

const RETENTION_TEXT = "Deleted photos stay here for 30 days. After that they’re gone for good.";

export const DELETED_PHOTOS_SKELETON = <ListSkeleton label="Loading deleted photos" />;

function ListHeader({ selection: { isAllSelected, isSelectingAll, selectAll, clear } }) {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`w-full max-w-content self-center px-4 py-2 ${isLargeText ? "items-start" : "flex-row items-center gap-4"}`}
    >
      <Text variant="secondary" color="muted" className={isLargeText ? "" : "flex-1"}>
        {RETENTION_TEXT}
      </Text>
      <Button
        label={isAllSelected ? "Select none" : "Select all"}
        variant="link"
        isCompact
        isLoading={isSelectingAll}
        onPress={isAllSelected ? clear : selectAll}
      />
    </View>
  );
}

export function RecentlyDeleted({ project }) {
  const { query, photos, loadNextPage } = useDeletedPhotos(project.id);
  const selection = usePhotoSelection({ photos, query, isAlwaysActive: true });
  const restoration = useRestorePhotos();
  const refreshProps = usePullToRefresh(query.refetch);
  const [previewedPhoto, setPreviewedPhoto] = useState(null);
  const selectedCount = selection.photos.length;

  function handlePreviewRestore(photo) {
    setPreviewedPhoto(null);
    restoration.mutate([photo]);
  }

  const renderRow = ({ item: photo }) => (
    <DeletedPhotoRow
      photo={photo}
      isSelected={selection.isSelected(photo)}
      onToggle={() => selection.togglePhoto(photo)}
      onPreview={() => setPreviewedPhoto(photo)}
    />
  );

  function renderBody() {
    if (!query.data)
      return <QueryFallback query={query} subject="the deleted photos" skeleton={DELETED_PHOTOS_SKELETON} />;
    if (photos.length === 0)
      return <EmptyState icon="trash-outline" title="Nothing to restore" message={RETENTION_TEXT} />;
    return (
      <>
        <VirtualList
          data={photos}
          renderItem={renderRow}
          keyExtractor={(photo) => photo.id}
          ListHeaderComponent={<ListHeader selection={selection} />}
          ListFooterComponent={<PagedListFooter query={query} errorMessage="Some photos couldn’t be loaded." />}
          onEndReached={loadNextPage}
          {...refreshProps}
        />
        <BottomBar>
          <Button
            label={selectedCount > 0 ? `Restore ${formatCount(selectedCount, "photo")}` : "Select photos"}
            icon="arrow-undo-outline"
            isDisabled={selectedCount === 0}
            isLoading={restoration.isPending}
            onPress={() => restoration.mutate(selection.photos, { onSuccess: selection.clear })}
          />
        </BottomBar>
      </>
    );
  }

  return (
    <>
      <ScreenHeader title="Recently Deleted" subtitle={project.name} />
      <OfflineBanner message="You’re offline. Restoring needs a connection." />
      {renderBody()}
      <DeletedPhotoSheet
        photo={previewedPhoto}
        onRestore={handlePreviewRestore}
        onClose={() => setPreviewedPhoto(null)}
      />
    </>
  );
}
