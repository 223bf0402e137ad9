import { useStore } from "zustand";

import { isVisibleEdit } from "../../utils/uploads/pendingEdits";
import { useUserServices } from "../useSession";

/** @returns {import("../../store/editQueueStore").Edit[]} */
export const usePendingEdits = () => useStore(useUserServices().editQueueStore, (state) => state.edits);

/** The number of edits that the Uploads tab lists. */
export const usePendingEditCount = () => usePendingEdits().filter(isVisibleEdit).length;
