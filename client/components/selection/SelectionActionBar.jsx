import { useState } from "react";

import { usePhotoPermissions } from "../../hooks/photos/usePhotoPermissions";
import { useHiddenTabBar } from "../../hooks/useHiddenTabBar";
import { DeletePhotosSheet } from "../photoActions/DeletePhotosSheet";
import { MovePhotosSheet } from "../photoActions/MovePhotosSheet";
import { SharePhotosSheet } from "../photoActions/SharePhotosSheet";
import { TagPhotosSheet } from "../photoActions/TagPhotosSheet";
import { AddToReportAction } from "../reports/AddToReportAction";
import { ActionBar, ActionBarItem } from "../ui/ActionBar";
import { Text } from "../ui/Text";

/** Replaces the tab bar with the actions that the user may apply to every selected photo, from any projects. */
export function SelectionActionBar({ selection: { photos, clear } }) {
  const permissions = usePhotoPermissions();
  // A sheet keeps its own list of photos, because its action can empty the selection while it is still visible.
  const [sheet, setSheet] = useState({ name: null, photos: [] });
  const canEdit = photos.every((photo) => photo.canEdit);
  const canDelete = photos.every(permissions.canDelete);

  useHiddenTabBar(photos.length > 0);

  const openSheet = (name) => setSheet({ name, photos });
  const getSheetProps = (name) => ({
    isOpen: sheet.name === name,
    photos: sheet.photos,
    onClose: () => setSheet((current) => (current.name === name ? { ...current, name: null } : current)),
  });

  return (
    <>
      {canEdit && !canDelete && (
        <Text
          variant="secondary"
          color="text-secondary"
          maxFontSizeMultiplier={1.3}
          className="bg-control px-4 py-1.5 text-center"
        >
          You can move or delete only your own photos.
        </Text>
      )}
      {photos.length > 0 && (
        <ActionBar>
          {canEdit && <ActionBarItem icon="pricetag-outline" label="Tag" onPress={() => openSheet("tag")} />}
          {canDelete && <ActionBarItem icon="folder-open-outline" label="Move" onPress={() => openSheet("move")} />}
          <ActionBarItem icon="share-outline" label="Share" onPress={() => openSheet("share")} />
          <AddToReportAction photos={photos} label="Report" onAdded={clear} />
          {canDelete && <ActionBarItem icon="trash-outline" label="Delete" onPress={() => openSheet("delete")} />}
        </ActionBar>
      )}
      <TagPhotosSheet {...getSheetProps("tag")} onTagged={clear} />
      <MovePhotosSheet {...getSheetProps("move")} onMoved={clear} />
      <SharePhotosSheet {...getSheetProps("share")} />
      <DeletePhotosSheet {...getSheetProps("delete")} onDeleted={clear} />
    </>
  );
}
