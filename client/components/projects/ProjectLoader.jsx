import { useLocalSearchParams } from "expo-router";

import { useProject } from "../../hooks/projects/useProjects";
import { getErrorMessage } from "../../utils/errorMessages";
import { ScreenHeader } from "../app/ScreenHeader";
import { EmptyState } from "../ui/EmptyState";
import { QueryFallback } from "../ui/QueryFallback";

/** Renders `children(project)` for the route's `projectId`, or a header with `title` over the reason that it cannot. */
export function ProjectLoader({ title, skeleton, children }) {
  const query = useProject(useLocalSearchParams().projectId);
  if (query.data) return children(query.data);
  return (
    <>
      <ScreenHeader title={title} />
      {query.data === null && !query.isFetching ? (
        <EmptyState
          icon="eye-off-outline"
          title="No longer available"
          message={getErrorMessage({ code: "project_not_found" })}
        />
      ) : (
        <QueryFallback query={query} subject="this project" skeleton={skeleton} />
      )}
    </>
  );
}
