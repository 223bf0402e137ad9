import { invalidateProject } from "./queryCache";
import { createKeyedTimers } from "../utils/scheduling";

const MIN_INTERVAL_MS = 3_000;

/** Refetches a project at once after a single change, and at most every MIN_INTERVAL_MS during a burst of them. */
export function createProjectRefresher(queryClient) {
  const changedProjectIds = new Set();
  const intervalTimers = createKeyedTimers((projectId) => {
    if (changedProjectIds.delete(projectId)) refreshProject(projectId);
  });

  function refreshProject(projectId) {
    if (intervalTimers.hasTimer(projectId)) {
      changedProjectIds.add(projectId);
      return;
    }
    intervalTimers.startTimer(projectId, MIN_INTERVAL_MS);
    invalidateProject(queryClient, projectId);
  }

  return { refreshProject, stop: intervalTimers.cancelAllTimers };
}
