import { useQueries } from "@tanstack/react-query";

import { getEntitlementsQueryOptions } from "../../services/plans/entitlements";
import { useUserServices } from "../useSession";

/** Whether it is known that no plan includes search for any of `projects`. */
export function useIsSearchLocked(projects) {
  const { http } = useUserServices();
  // The projects of one owner have the same entitlements, so one of them answers for all.
  const projectIdsByOwner = new Map(projects.map((project) => [project.ownerId, project.id]));

  return useQueries({
    queries: [...projectIdsByOwner.values()].map((projectId) => getEntitlementsQueryOptions(http, projectId)),
    combine: (results) => results.length > 0 && results.every(({ data }) => data?.hasSearch === false),
  });
}
