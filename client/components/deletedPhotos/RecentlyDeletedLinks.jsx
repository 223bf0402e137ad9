import { useRouter } from "expo-router";

import { useDeletedPhotos } from "../../hooks/photos/useDeletedPhotos";
import { hasPermission } from "../../utils/permissions";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";

const canOpenRecentlyDeleted = (project) => hasPermission(project, "deleteAnyPhoto") && !project.isPending;

function useOpenRecentlyDeleted(project) {
  const router = useRouter();
  return () => router.navigate(`/recently-deleted/${project.id}`);
}

function DeletedPhotosButton({ project }) {
  const openRecentlyDeleted = useOpenRecentlyDeleted(project);
  if (useDeletedPhotos(project.id).photos.length === 0) return null;
  return (
    <Button
      label="Recently Deleted"
      icon="trash-outline"
      variant="link"
      isCompact
      className="my-2"
      onPress={openRecentlyDeleted}
    />
  );
}

/** The end of the gallery. It is absent when there is nothing to restore. */
export function RecentlyDeletedButton({ project }) {
  return canOpenRecentlyDeleted(project) && <DeletedPhotosButton project={project} />;
}

/** A section of Project Settings. */
export function RecentlyDeletedSection({ project }) {
  const openRecentlyDeleted = useOpenRecentlyDeleted(project);
  if (!canOpenRecentlyDeleted(project)) return null;
  return (
    <RowGroup title="Photos">
      <SettingsRow
        icon="arrow-undo-outline"
        label="Recently Deleted"
        description="Restore a photo within 30 days"
        onPress={openRecentlyDeleted}
      />
    </RowGroup>
  );
}
