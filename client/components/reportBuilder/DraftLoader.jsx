import { useLocalSearchParams } from "expo-router";

import { useReportDraft } from "../../hooks/reports/useReportDrafts";
import { useLastPresentValue } from "../../hooks/useLastPresentValue";
import { ScreenHeader } from "../app/ScreenHeader";
import { EmptyState } from "../ui/EmptyState";

/** Renders `children(draft)` for the route's `draftId`. A deleted draft stays visible while its screen animates out. */
export function DraftLoader({ children }) {
  const draft = useLastPresentValue(useReportDraft(useLocalSearchParams().draftId));

  if (draft) return children(draft);
  return (
    <>
      <ScreenHeader title="Report" />
      <EmptyState icon="document-outline" title="This draft is gone" message="It was generated or discarded." />
    </>
  );
}
