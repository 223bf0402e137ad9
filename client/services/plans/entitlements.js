import { getEntitlements } from "../../api/plans";
import { getProjectKey } from "../../api/queryKeys";

export const getEntitlementsQueryOptions = (http, projectId) => ({
  queryKey: getProjectKey(projectId, "entitlements"),
  queryFn: () => getEntitlements(http, projectId),
});
