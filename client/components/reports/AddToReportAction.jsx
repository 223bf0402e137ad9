import { useRouter } from "expo-router";
import { useState } from "react";

import { DraftCard } from "./DraftCard";
import { useProject } from "../../hooks/projects/useProjects";
import { useDraftActions, useReportDrafts } from "../../hooks/reports/useReportDrafts";
import { useStartReport } from "../../hooks/reports/useStartReport";
import { useToast } from "../../hooks/useToast";
import { hasPermission } from "../../utils/permissions";
import { LockedFeatureSheet } from "../plans/LockedFeatureSheet";
import { ActionBarItem } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";

/** An ActionBarItem that puts `photos` in a new report, or in a draft of the user's choice when there are drafts. */
export function AddToReportAction({ photos, label = "Add to report", onAdded }) {
  const router = useRouter();
  const showToast = useToast();
  const projectId = photos[0]?.projectId;
  const project = useProject(projectId).data;
  const drafts = useReportDrafts(projectId);
  const { isLocked, startReport } = useStartReport(projectId);
  const { addPhotos } = useDraftActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isUpgradeOffered, setIsUpgradeOffered] = useState(false);

  function handleNewReport() {
    setIsSheetOpen(false);
    startReport(photos);
    onAdded?.();
  }

  function handleDraftPress(draft) {
    setIsSheetOpen(false);
    if (addPhotos(draft.id, photos)) {
      const action = { label: "Open", onPress: () => router.navigate(`/report-drafts/${draft.id}`) };
      showToast({ message: "Added to the draft", action });
    }
    onAdded?.();
  }

  function handlePress() {
    if (photos.some((photo) => photo.projectId !== projectId)) {
      showToast({ message: "A report covers one project. Select photos from just one.", isError: true });
    } else if (isLocked) {
      setIsUpgradeOffered(true);
    } else if (drafts.length > 0) {
      setIsSheetOpen(true);
    } else {
      handleNewReport();
    }
  }

  if (project && !hasPermission(project, "buildReports")) return null;
  return (
    <>
      <ActionBarItem icon="document-attach-outline" label={label} isDisabled={!project} onPress={handlePress} />
      <Sheet isOpen={isSheetOpen} title="Add to a report" onClose={() => setIsSheetOpen(false)}>
        {drafts.map((draft) => (
          <DraftCard key={draft.id} draft={draft} onPress={() => handleDraftPress(draft)} />
        ))}
        <Button label="Start a new report" icon="add" onPress={handleNewReport} />
      </Sheet>
      <LockedFeatureSheet
        reason="reports_not_included"
        isOpen={isUpgradeOffered}
        onClose={() => setIsUpgradeOffered(false)}
      />
    </>
  );
}
