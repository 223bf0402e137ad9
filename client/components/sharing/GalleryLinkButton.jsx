import { useState } from "react";

import { GalleryLinkSheet } from "./GalleryLinkSheet";
import { useProject } from "../../hooks/projects/useProjects";
import { hasPermission } from "../../utils/permissions";
import { Button } from "../ui/Button";

/** Offers an Admin a link to `photos`, when they are all from one project. */
export function GalleryLinkButton({ photos }) {
  const project = useProject(photos[0]?.projectId).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!project || !hasPermission(project, "manageSharing")) return null;
  if (photos.some((photo) => photo.projectId !== project.id)) return null;
  return (
    <>
      <Button label="Share a gallery link" icon="link" variant="secondary" onPress={() => setIsSheetOpen(true)} />
      <GalleryLinkSheet project={project} photos={photos} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
