import { useState } from "react";

import { TagBadges } from "./TagBadges";
import { TagEditorSheet } from "./TagEditorSheet";
import { useUpdatePhoto } from "../../hooks/photos/usePhoto";
import { Badge } from "../ui/Badge";
import { Touchable } from "../ui/Touchable";

export function PhotoTags({ photo }) {
  const [isEditing, setIsEditing] = useState(false);
  const updatePhoto = useUpdatePhoto(photo.id);
  const hasTags = photo.tags.length > 0;
  const badges = (
    <TagBadges tags={photo.tags} tone="accent">
      {photo.canEdit && <Badge label="Tag" icon="add" />}
    </TagBadges>
  );

  if (!photo.canEdit) return hasTags && badges;
  return (
    <>
      <Touchable
        aria-label={hasTags ? `Edit tags: ${photo.tags.join(", ")}` : "Add tags"}
        className="-my-2 min-h-12 justify-center py-2"
        onPress={() => setIsEditing(true)}
      >
        {badges}
      </Touchable>
      <TagEditorSheet
        isOpen={isEditing}
        title="Tag this photo"
        projectId={photo.projectId}
        tags={photo.tags}
        onSubmit={(tags) => updatePhoto.mutateAsync({ tags })}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
