import { format, parseISO } from "date-fns";
import { useRouter } from "expo-router";

import { pinVersions, useDraftActions } from "./useReportDrafts";
import { getDefaultPageSize } from "../../utils/reports/reportForms";
import { appendPhotos } from "../../utils/reports/reportItems";
import { useEntitlements } from "../plans/useEntitlements";
import { useOpenPaywall } from "../plans/usePaywall";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

const toDraftFields = ({ title, pageSize, items }) => ({
  title,
  pageSize,
  items: items.map(({ order, ...item }) => ({ ...item, key: String(order) })),
});

/** The ways to open the Report Builder. Without reports in the plan, each opens the Paywall instead. */
export function useStartReport(projectId) {
  const router = useRouter();
  const { crypto, localization } = useAdapters();
  const { preferencesStore, reportDraftStore, uploadQueueStore } = useUserServices();
  const { addPhotos, setFields } = useDraftActions();
  const openPaywall = useOpenPaywall();
  const isLocked = useEntitlements(projectId).data?.hasReports === false;

  function openBuilder(fields, photos) {
    if (isLocked) {
      openPaywall("reports_not_included");
      return;
    }
    const { drafts, addDraft } = reportDraftStore.getState();
    const pageSize = preferencesStore.getState().reportPageSize ?? getDefaultPageSize(localization.getLocale().locale);
    const draft = { id: crypto.generateUuid(), projectId, isEdit: false, title: "", pageSize, items: [], ...fields };
    // A stored draft with the same id is resumed.
    if (!drafts[draft.id]?.updatedAt) addDraft(draft);
    if (photos) addPhotos(draft.id, photos);
    router.push(`/report-drafts/${draft.id}`);
  }

  /** Resumes the stored draft of `date` with the photos that are new to it. A new draft is stored at its first change. */
  function startDayReport(date, photos) {
    const day = { date, photoIds: photos.map(({ id }) => id) };
    const storedDraft = Object.values(reportDraftStore.getState().drafts).find(
      (draft) => draft.updatedAt && draft.projectId === projectId && draft.day?.date === date,
    );
    if (storedDraft) {
      const newPhotos = photos.filter(({ id }) => !storedDraft.day.photoIds.includes(id));
      addPhotos(storedDraft.id, newPhotos);
      setFields(storedDraft.id, { day });
      openBuilder(storedDraft);
    } else {
      const title = `Daily report, ${format(parseISO(date), "d MMMM yyyy")}`;
      openBuilder({ title, day, items: appendPhotos([], pinVersions(uploadQueueStore, photos)).items });
    }
  }

  return {
    isLocked,
    startReport: (photos) => openBuilder({}, photos),
    startDayReport,
    editReport: (report) => openBuilder({ ...toDraftFields(report), id: report.id, isEdit: true }),
    duplicateReport: (report) => openBuilder({ ...toDraftFields(report), title: `${report.title} (copy)` }),
  };
}
