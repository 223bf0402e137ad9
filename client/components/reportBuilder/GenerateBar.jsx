import { useRouter } from "expo-router";

import { useDraftActions, useItemUploadCounts, useReportDraftState } from "../../hooks/reports/useReportDrafts";
import { getErrorMessage } from "../../utils/errorMessages";
import { canUpgradeResolve } from "../../utils/plans/planLimits";
import { formatCount } from "../../utils/text";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormBottomBar } from "../ui/FormBottomBar";

function UploadBanner({ pendingCount, failedCount }) {
  const router = useRouter();
  if (failedCount > 0) {
    const action = { label: "Uploads", onPress: () => router.dismissTo("/uploads") };
    return <Banner message={`${formatCount(failedCount, "photo")} in this report didn’t upload.`} action={action} />;
  }
  return <Banner tone="warning" icon="time" message={`Waiting for ${formatCount(pendingCount, "photo")} to upload.`} />;
}

function SubmissionBanner({ draft, submission: { error, unavailablePhotoIds, clearError } }) {
  const { removePhotos } = useDraftActions();

  function handleRemove() {
    removePhotos(draft.id, unavailablePhotoIds);
    clearError();
  }

  if (unavailablePhotoIds.length > 0) {
    const message = `This report has ${formatCount(unavailablePhotoIds.length, "deleted or moved photo")}.`;
    return <Banner message={message} action={{ label: "Remove", onPress: handleRemove }} />;
  }
  // The Paywall explains a limit that an upgrade resolves.
  return error && !canUpgradeResolve(error.code) && <Banner message={getErrorMessage(error)} />;
}

/** The Generate PDF button, and a banner for each blocking error. `submission` is a result of useSubmitDraft. */
export function GenerateBar({ draft, submission, onGenerate }) {
  const uploadCounts = useItemUploadCounts(draft.items);
  const hasSaveError = useReportDraftState((state) => state.hasSaveError);
  const isUploading = uploadCounts.pendingCount > 0;

  return (
    <FormBottomBar>
      {hasSaveError && <Banner message="This draft couldn’t be saved. Free some space on your phone." />}
      {isUploading && <UploadBanner {...uploadCounts} />}
      <SubmissionBanner draft={draft} submission={submission} />
      <Button
        label="Generate PDF"
        icon="document-text"
        isDisabled={isUploading || draft.items.length === 0}
        isLoading={submission.isSubmitting}
        onPress={onGenerate}
      />
    </FormBottomBar>
  );
}
