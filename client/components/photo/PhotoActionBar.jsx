import { useState } from "react";

import { usePhotoPermissions } from "../../hooks/photos/usePhotoPermissions";
import { useProject } from "../../hooks/projects/useProjects";
import { hasPermission } from "../../utils/permissions";
import { DeletePhotosSheet } from "../photoActions/DeletePhotosSheet";
import { ActionBar, ActionBarItem } from "../ui/ActionBar";

/** The bottom bar of Photo Detail. `children` are the ActionBarItems of an Editor. A Viewer has no bar. */
export function PhotoActionBar({ photo, onDeleted, children }) {
  const project = useProject(photo.projectId).data;
  const canEdit = Boolean(project) && hasPermission(project, "editPhotos");
  const canDelete = usePhotoPermissions().canDelete(photo);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (!canEdit && !canDelete) return null;
  return (
    <>
      <ActionBar>
        {canEdit && children}
        {canDelete && <ActionBarItem icon="trash-outline" label="Delete" onPress={() => setIsConfirmingDelete(true)} />}
      </ActionBar>
      <DeletePhotosSheet
        isOpen={isConfirmingDelete}
        photos={[photo]}
        onDeleted={onDeleted}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
