import { useState } from "react";

import { PrerequisiteCard } from "./PrerequisiteCard";
import { useDeleteSharedProject } from "../../hooks/account/useAccountDeletion";
import { useUnconfirmedProjects } from "../../hooks/members/useUnconfirmedProjects";
import { formatCount, joinDetails } from "../../utils/text";
import { TransferOwnershipSheet } from "../projectSettings/TransferOwnershipSheet";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";
import { UnconfirmedProjectCard } from "../unconfirmedProjects/UnconfirmedProjectCard";

export function SharedProjectCard({ project }) {
  const deleteProject = useDeleteSharedProject(project);
  const unconfirmedProject = useUnconfirmedProjects().find(({ id }) => id === project.id);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const photoCountText = formatCount(project.photoCount, "photo");

  if (unconfirmedProject) return <UnconfirmedProjectCard project={unconfirmedProject} />;
  return (
    <>
      <PrerequisiteCard
        icon="people"
        label={project.name}
        description={joinDetails(`Shared with ${formatCount(project.teammates.length, "member")}`, photoCountText)}
        actions={[
          { label: "Transfer", "aria-label": `Transfer ${project.name}`, onPress: () => setOpenSheetName("transfer") },
          {
            label: "Delete",
            "aria-label": `Delete ${project.name}`,
            variant: "outline",
            onPress: () => setOpenSheetName("delete"),
          },
        ]}
      />
      <TransferOwnershipSheet project={project} isOpen={openSheetName === "transfer"} onClose={closeSheet} />
      <ConfirmRequestSheet
        isOpen={openSheetName === "delete"}
        title={`Delete ${project.name}?`}
        message={`The whole team loses ${photoCountText} and every report. Once your account is deleted, nobody can restore the project.`}
        confirmLabel="Yes, delete it"
        isDestructive
        onConfirm={deleteProject.mutateAsync}
        onClose={closeSheet}
      />
    </>
  );
}
