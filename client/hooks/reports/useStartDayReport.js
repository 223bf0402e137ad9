import { useMutation } from "@tanstack/react-query";
import { isToday, parseISO } from "date-fns";

import { useStartReport } from "./useStartReport";
import { listPhotos } from "../../api/photos";
import { sendTimedRequest } from "../../services/photos/galleryQueries";
import { getErrorMessage } from "../../utils/errorMessages";
import { mergeGalleryPhotos, toLocalPhoto } from "../../utils/gallery/galleryItems";
import { MAX_ITEM_COUNT } from "../../utils/reports/reportItems";
import { formatCount } from "../../utils/text";
import { isOriginal } from "../../utils/uploads/uploadRecords";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

const ERROR_MESSAGES = { network_error: "A day’s report needs a connection. New report works without one." };

/** A mutation that takes a local date, and starts a report of that day's photos, including the pending ones. */
export function useStartDayReport(projectId) {
  const { http, uploadQueueStore, user } = useUserServices();
  const { startDayReport } = useStartReport(projectId);
  const showToast = useToast();

  return useMutation({
    async mutationFn(date) {
      const localPhotos = Object.values(uploadQueueStore.getState().records)
        .filter((record) => record.projectId === projectId && isOriginal(record))
        .map((record) => toLocalPhoto(record, user))
        .filter((photo) => photo.localDate === date);
      const params = { startDate: date, endDate: date, limit: MAX_ITEM_COUNT };
      const page = await sendTimedRequest(() => listPhotos(http, projectId, params));
      return mergeGalleryPhotos([page], localPhotos);
    },
    onSuccess({ photos, dayCounts }, date) {
      if (photos.length === 0) {
        const message = isToday(parseISO(date)) ? "There are no photos from today yet." : "That day has no photos.";
        showToast({ message, isError: true });
        return;
      }
      startDayReport(date, photos.slice(0, MAX_ITEM_COUNT));
      if (dayCounts[date] > MAX_ITEM_COUNT) {
        const message = `That day has ${formatCount(dayCounts[date], "photo")}. A report holds only the last ${MAX_ITEM_COUNT}.`;
        showToast({ message, isError: true });
      }
    },
    onError: (error) => showToast({ message: getErrorMessage(error, ERROR_MESSAGES), isError: true }),
  });
}
