import { useQuery } from "@tanstack/react-query";

import { getEntitlementsQueryOptions } from "../../services/plans/entitlements";
import { useUserServices } from "../useSession";

/** What the owner's plan and the user's own allow in a project. */
export function useEntitlements(projectId) {
  const { http } = useUserServices();
  return useQuery({ ...getEntitlementsQueryOptions(http, projectId), enabled: Boolean(projectId) });
}
