import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useReportDraft } from "../../hooks/useReportDrafts";
import { ScreenHeader } from "../app/ScreenHeader";
import { EmptyState } from "../ui/EmptyState";

/** Renders `children(draft)` for the route's `draftId`. A deleted draft stays visible while its screen animates out. */
export function DraftLoader({ children }) {
  const storedDraft = useReportDraft(useLocalSearchParams().draftId);
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);

  if (draft) return children(draft);
  return (
    <>
      <ScreenHeader title="Report" />
      <EmptyState icon="document-outline" title="This draft is gone" message="It was generated or discarded." />
    </>
  );
}
