import { useState } from "react";

import { useDraftActions, useReportDraftState } from "../../hooks/reports/useReportDrafts";
import { useGoBack } from "../../hooks/useGoBack";
import { useToast } from "../../hooks/useToast";
import { ScreenHeader } from "../app/ScreenHeader";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconButton } from "../ui/IconButton";

export function BuilderHeader({ draft }) {
  const goBack = useGoBack();
  const showToast = useToast();
  const { deleteDraft } = useDraftActions();
  const hasSaveError = useReportDraftState((state) => state.hasSaveError);
  const [isConfirming, setIsConfirming] = useState(false);
  const saveStatus = hasSaveError ? "Draft not saved" : "Draft saved";

  function handleDiscard() {
    setIsConfirming(false);
    deleteDraft(draft.id);
    showToast({ message: "Draft discarded" });
    goBack();
  }

  return (
    <ScreenHeader title={draft.isEdit ? "Edit report" : "New report"} subtitle={draft.updatedAt && saveStatus}>
      {draft.updatedAt && (
        <IconButton icon="trash-outline" label="Discard draft" onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Discard this draft?"
        message={
          draft.isEdit
            ? "Your changes will be lost. The report stays as it was."
            : "Its titles and descriptions will be lost. The photos stay in the project."
        }
        confirmLabel="Discard"
        isDestructive
        onConfirm={handleDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenHeader>
  );
}
