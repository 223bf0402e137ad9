import { useState } from "react";

import { Screen } from "../../../components/app/Screen";
import { PhotoSearch } from "../../../components/search/PhotoSearch";
import { SearchScopePicker } from "../../../components/search/SearchScopePicker";
import { PageHeader } from "../../../components/ui/PageHeader";
import { useProjects } from "../../../hooks/projects/useProjects";

export default function SearchScreen() {
  const projects = useProjects().data ?? [];
  const [selectedProjectId, setSelectedProjectId] = useState(null);
  // The user can lose access to the selected project.
  const projectId = projects.some(({ id }) => id === selectedProjectId) ? selectedProjectId : null;

  return (
    <Screen hasTabBar>
      <PageHeader title="Search">
        {projects.length > 1 && (
          <SearchScopePicker projects={projects} projectId={projectId} onChange={setSelectedProjectId} />
        )}
      </PageHeader>
      <PhotoSearch projectId={projectId} />
    </Screen>
  );
}
