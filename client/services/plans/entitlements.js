import { getEntitlements } from "../../api/plans";
import { getProjectKey } from "../../api/queryKeys";

const KEY_SEGMENT = "entitlements";

export const getEntitlementsQueryOptions = (http, projectId) => ({
  queryKey: getProjectKey(projectId, KEY_SEGMENT),
  queryFn: () => getEntitlements(http, projectId),
});

/** Discards the entitlements of every project, so that no feature stays locked while those of a new plan load. */
export const resetEntitlements = (queryClient) =>
  queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey.at(-1) === KEY_SEGMENT });
