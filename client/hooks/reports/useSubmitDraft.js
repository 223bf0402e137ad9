import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";

import { useDraftActions } from "./useReportDrafts";
import { useCacheReport } from "./useReports";
import { findUnavailablePhotoIds, submitDraft } from "../../services/reportSubmission";
import { usePlanLimitHandler } from "../plans/usePaywall";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

/** `generatePdf` submits `draft` and opens the Report Viewer. `unavailablePhotoIds` are the photos that prevented it. */
export function useSubmitDraft(draft) {
  const router = useRouter();
  const { crypto } = useAdapters();
  const { http } = useUserServices();
  const { deleteDraft } = useDraftActions();
  const cacheReport = useCacheReport();
  const handlePlanLimit = usePlanLimitHandler();
  const photoCheck = useMutation({ mutationFn: () => findUnavailablePhotoIds(http, draft) });
  const submission = useMutation({
    mutationFn: () => submitDraft({ http, crypto }, draft),
    onSuccess(report) {
      cacheReport(report);
      deleteDraft(draft.id);
    },
    onError(error) {
      handlePlanLimit(error);
      if (error.code === "photo_unavailable") photoCheck.mutate();
    },
  });

  const openViewer = (report) => router.dismissTo(`/reports/${report.projectId}/${report.id}`);

  return {
    generatePdf: () => submission.mutate(undefined, { onSuccess: openViewer }),
    isSubmitting: submission.isPending || submission.isSuccess,
    error: submission.error,
    unavailablePhotoIds: (photoCheck.data ?? []).filter((id) => draft.items.some((item) => item.photoId === id)),
    clearError: submission.reset,
  };
}
