import { useQueries } from "@tanstack/react-query";

import { getEntitlementsQueryOptions } from "../../services/plans/entitlements";
import { usePlan } from "../plans/usePlan";
import { useProjects } from "../projects/useProjects";
import { useUserServices } from "../useSession";

/** Whether it is known that no plan includes search for the project, or for any project when `projectId` is null. */
export function useIsSearchLocked(projectId) {
  const { http } = useUserServices();
  const ownPlan = usePlan().data;
  const projects = useProjects().data?.filter(({ id, isPending }) => !isPending && (!projectId || id === projectId));
  // The projects of one owner have the same entitlements, so one request for each owner is enough.
  const projectIdsByOwner = new Map(projects?.map((project) => [project.ownerId, project.id]));
  const entitlementQueries = useQueries({
    queries: [...projectIdsByOwner.values()].map((id) => getEntitlementsQueryOptions(http, id)),
  });

  if (!projects) return false;
  if (projects.length === 0) return ownPlan?.limits.hasSearch === false;
  return entitlementQueries.every(({ data }) => data?.hasSearch === false);
}
