import { useDraftActions } from "../../hooks/reports/useReportDrafts";
import { useDeleteReport } from "../../hooks/reports/useReports";
import { useGoBack } from "../../hooks/useGoBack";
import { useToast } from "../../hooks/useToast";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";

export function DeleteReportSheet({ report, isOpen, onClose }) {
  const goBack = useGoBack();
  const showToast = useToast();
  const { deleteDraft } = useDraftActions();
  const { mutateAsync: deleteReport } = useDeleteReport(report);

  async function handleConfirm() {
    await deleteReport();
    deleteDraft(report.id);
    showToast({ message: "Report deleted" });
    goBack();
  }

  return (
    <ConfirmRequestSheet
      isOpen={isOpen}
      title="Delete this report?"
      message="Its PDF is deleted for everyone, its link stops working, and copies that were sent can no longer be verified. The photos stay in the project."
      confirmLabel="Delete report"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
