import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { appendPhotos, insertItem, MAX_ITEM_COUNT, removeItem } from "../../utils/reports/reportItems";
import { formatCount } from "../../utils/text";
import { selectLocalVersion } from "../uploads/useLocalVersion";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

export const useReportDraftState = (selector) => useStore(useUserServices().reportDraftStore, selector);

export const useReportDraft = (draftId) => useReportDraftState(({ drafts }) => drafts[draftId]);

/** The stored drafts of a project, most recently changed first. */
export function useReportDrafts(projectId) {
  return useReportDraftState(
    useShallow(({ drafts }) =>
      Object.values(drafts)
        .filter((draft) => draft.projectId === projectId && draft.updatedAt)
        .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
    ),
  );
}

/** Adds a `versionId` to each of `photos` that has none: that of the version which its thumbnail shows. */
export function pinVersions(uploadQueueStore, photos) {
  return photos.map((photo) => ({
    versionId: selectLocalVersion(uploadQueueStore.getState(), photo)?.id ?? photo.currentVersionId,
    ...photo,
  }));
}

/** The changes that can be made to a draft. Each takes the draft's id first, and is saved at once. */
export function useDraftActions() {
  const { reportDraftStore, uploadQueueStore } = useUserServices();
  const showToast = useToast();

  return useMemo(() => {
    const { updateDraft, deleteDraft } = reportDraftStore.getState();
    const updateItems = (draftId, getItems) => updateDraft(draftId, ({ items }) => ({ items: getItems(items) }));

    return {
      deleteDraft,
      setFields: (draftId, fields) => updateDraft(draftId, () => fields),
      moveItem: (draftId, item, index) =>
        updateItems(draftId, (items) => insertItem(removeItem(items, item), item, index)),
      replaceItem: (draftId, newItem) =>
        updateItems(draftId, (items) => items.map((item) => (item.key === newItem.key ? newItem : item))),
      removePhotos: (draftId, photoIds) =>
        updateItems(draftId, (items) => items.filter((item) => !photoIds.includes(item.photoId))),
      removeItem: (draftId, item) => updateItems(draftId, (items) => removeItem(items, item)),

      /** Returns whether all of `photos` are now in the draft, and tells the user when they are not. */
      addPhotos(draftId, photos) {
        const draft = reportDraftStore.getState().drafts[draftId];
        const { items, overflowCount } = appendPhotos(draft.items, pinVersions(uploadQueueStore, photos));
        updateItems(draftId, () => items);
        if (overflowCount > 0) {
          const message = `A report holds ${MAX_ITEM_COUNT} photos, so ${formatCount(overflowCount, "photo")} didn’t fit.`;
          showToast({ message, isError: true });
        }
        return overflowCount === 0;
      },
    };
  }, [reportDraftStore, showToast, uploadQueueStore]);
}

/** The numbers of `items` whose image is still only on this phone, and of those whose upload failed. */
export function useItemUploadCounts(items) {
  return useStore(
    useUserServices().uploadQueueStore,
    useShallow(({ records }) => {
      const states = items.map((item) => records[item.versionId]?.state ?? "uploaded");
      return {
        pendingCount: states.filter((state) => state !== "uploaded").length,
        failedCount: states.filter((state) => state === "failed").length,
      };
    }),
  );
}
