import { BlocksSkeleton } from "../../components/account/BlocksSkeleton";
import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { DeletedProjectCard } from "../../components/deletion/DeletedProjectCard";
import { EmptyState } from "../../components/ui/EmptyState";
import { QueryFallback } from "../../components/ui/QueryFallback";
import { ScrollContent } from "../../components/ui/ScrollContent";
import { Text } from "../../components/ui/Text";
import { useDeletedProjects } from "../../hooks/projects/useDeletedProjects";

const RETENTION_MESSAGE = "You can restore a project for 30 days after you delete it. Then it’s erased for good.";

export default function DeletedProjectsScreen() {
  const query = useDeletedProjects();
  const projects = query.data;
  return (
    <Screen>
      <ScreenHeader title="Deleted projects" />
      {projects && <OfflineBanner message="You’re offline. Restoring needs a connection." />}
      {!projects && (
        <QueryFallback
          query={query}
          subject="deleted projects"
          skeleton={<BlocksSkeleton label="Loading deleted projects" blockClassNames={["h-11", "h-20", "h-20"]} />}
        />
      )}
      {projects?.length === 0 && (
        <EmptyState icon="trash-outline" title="No deleted projects" message={RETENTION_MESSAGE} />
      )}
      {projects?.length > 0 && (
        <ScrollContent>
          <Text color="text-secondary">{RETENTION_MESSAGE}</Text>
          {projects.map((project) => (
            <DeletedProjectCard key={project.id} project={project} />
          ))}
        </ScrollContent>
      )}
    </Screen>
  );
}
