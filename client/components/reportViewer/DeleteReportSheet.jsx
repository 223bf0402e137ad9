import { useGoBack } from "../../hooks/useGoBack";
import { useDraftActions } from "../../hooks/useReportDrafts";
import { useDeleteReport } from "../../hooks/useReports";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { ConfirmSheet } from "../ui/ConfirmSheet";

export function DeleteReportSheet({ report, isOpen, onClose }) {
  const goBack = useGoBack();
  const showToast = useToast();
  const { deleteDraft } = useDraftActions();
  const { mutate: deleteReport, error, isPending } = useDeleteReport(report);

  function handleDeleted() {
    onClose();
    deleteDraft(report.id);
    showToast({ message: "Report deleted" });
    goBack();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Delete this report?"
      message="Its PDF is deleted for everyone, its link stops working, and copies that were sent can no longer be verified. The photos stay in the project."
      errorMessage={error && getErrorMessage(error)}
      confirmLabel="Delete report"
      isDestructive
      isLoading={isPending}
      onConfirm={() => deleteReport(null, { onSuccess: handleDeleted })}
      onClose={onClose}
    />
  );
}
