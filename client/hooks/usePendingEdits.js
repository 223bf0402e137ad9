import { useStore } from "zustand";

import { useUserServices } from "./useSession";
import { isVisibleEdit } from "../utils/pendingEdits";

/** @returns {import("../store/editQueueStore").Edit[]} */
export const usePendingEdits = () => useStore(useUserServices().editQueueStore, (state) => state.edits);

/** The number of edits that the Uploads tab lists. */
export const usePendingEditCount = () => usePendingEdits().filter(isVisibleEdit).length;
