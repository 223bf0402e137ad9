import { useState } from "react";

import { usePhotoPermissions } from "../../hooks/photos/usePhotoPermissions";
import { useProject } from "../../hooks/projects/useProjects";
import { MovePhotosSheet } from "../photoActions/MovePhotosSheet";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { RowText } from "../ui/RowText";

/** The project that holds `photo`. After a move it differs from the one in the stamp. */
export function PhotoProjectCard({ photo }) {
  const project = useProject(photo.projectId).data;
  const canMove = usePhotoPermissions().canDelete(photo);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!project) return null;
  return (
    <>
      <Card className="flex-row items-center gap-3 p-3">
        <Icon name="business-outline" size={28} color="accent-text" />
        <RowText
          label={project.name}
          description={`Taken by ${photo.uploaderName}`}
          accessory={
            canMove && <Button label="Move" variant="outline" isCompact onPress={() => setIsSheetOpen(true)} />
          }
        />
      </Card>
      <MovePhotosSheet isOpen={isSheetOpen} photos={[photo]} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
