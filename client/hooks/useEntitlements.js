import { useQuery } from "@tanstack/react-query";

import { useUserServices } from "./useSession";
import { getEntitlementsQueryOptions } from "../services/entitlements";

/** What the owner's plan and the user's own allow in a project. */
export function useEntitlements(projectId) {
  const { http } = useUserServices();
  return useQuery({ ...getEntitlementsQueryOptions(http, projectId), enabled: Boolean(projectId) });
}
