import { useMutation } from "@tanstack/react-query";
import { format, parseISO } from "date-fns";
import { useRouter } from "expo-router";

import { useDraftActions } from "./useReportDrafts";
import { listPhotos } from "../../api/photos";
import { getErrorMessage } from "../../utils/errorMessages";
import { mergeGalleryPhotos, toLocalPhoto } from "../../utils/gallery/galleryItems";
import { getDefaultPageSize } from "../../utils/reports/reportForms";
import { MAX_ITEM_COUNT } from "../../utils/reports/reportItems";
import { formatCount } from "../../utils/text";
import { useEntitlements } from "../plans/useEntitlements";
import { useOpenPaywall } from "../plans/usePaywall";
import { useUploadRecords } from "../uploads/useUploadRecords";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

const toDraftFields = ({ title, pageSize, items }) => ({
  title,
  pageSize,
  items: items.map(({ order, ...item }) => ({ ...item, key: String(order) })),
});

/** The ways to open the Report Builder. Without reports in the plan, each opens the Paywall instead. */
export function useStartReport(projectId) {
  const router = useRouter();
  const { crypto, localization } = useAdapters();
  const { preferencesStore, reportDraftStore } = useUserServices();
  const { addPhotos } = useDraftActions();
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
    // An unfinished edit of the same report is resumed.
    if (!drafts[draft.id]?.updatedAt) addDraft(draft);
    if (photos) addPhotos(draft.id, photos);
    router.push(`/report-drafts/${draft.id}`);
  }

  return {
    isLocked,
    startReport: ({ title = "", photos } = {}) => openBuilder({ title }, photos),
    editReport: (report) => openBuilder({ ...toDraftFields(report), id: report.id, isEdit: true }),
    duplicateReport: (report) => openBuilder({ ...toDraftFields(report), title: `${report.title} (copy)` }),
  };
}

/** A mutation that takes a local date, and starts a report of that day's photos, including the pending ones. */
export function useStartDayReport(projectId) {
  const { http, user } = useUserServices();
  const { startReport } = useStartReport(projectId);
  const records = useUploadRecords(projectId);
  const showToast = useToast();

  return useMutation({
    async mutationFn(date) {
      const localPhotos = records
        .map((record) => toLocalPhoto(record, user))
        .filter((photo) => photo.localDate === date);
      const requestedAtMs = Date.now();
      const page = await listPhotos(http, projectId, { startDate: date, endDate: date, limit: MAX_ITEM_COUNT });
      return mergeGalleryPhotos([{ ...page, requestedAtMs }], localPhotos);
    },
    onSuccess({ photos, dayCounts }, date) {
      if (photos.length === 0) {
        showToast({ message: "There are no photos from that day yet.", isError: true });
        return;
      }
      const title = `Daily report, ${format(parseISO(date), "d MMMM yyyy")}`;
      startReport({ title, photos: photos.slice(0, MAX_ITEM_COUNT) });
      if (dayCounts[date] > MAX_ITEM_COUNT) {
        const message = `That day has ${formatCount(dayCounts[date], "photo")}. A report holds only the last ${MAX_ITEM_COUNT}.`;
        showToast({ message, isError: true });
      }
    },
    onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
  });
}
