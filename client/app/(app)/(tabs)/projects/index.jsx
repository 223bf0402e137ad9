import { useRouter } from "expo-router";
import { ScrollView } from "react-native";

import { OfflineBanner } from "../../../../components/app/OfflineBanner";
import { Screen } from "../../../../components/app/Screen";
import { JoinWithCodeButton } from "../../../../components/invitations/JoinWithCodeButton";
import { OwnInvitations } from "../../../../components/invitations/OwnInvitations";
import { ProjectList } from "../../../../components/projects/ProjectList";
import { Button } from "../../../../components/ui/Button";
import { EmptyState } from "../../../../components/ui/EmptyState";
import { IconButton } from "../../../../components/ui/IconButton";
import { ListSkeleton } from "../../../../components/ui/ListSkeleton";
import { PageHeader } from "../../../../components/ui/PageHeader";
import { QueryFallback } from "../../../../components/ui/QueryFallback";
import { UnconfirmedProjects } from "../../../../components/unconfirmedProjects/UnconfirmedProjects";
import { useUnconfirmedProjects } from "../../../../hooks/members/useUnconfirmedProjects";
import { useProjects } from "../../../../hooks/projects/useProjects";
import { useIsLargeText } from "../../../../hooks/useIsLargeText";
import { usePullToRefresh } from "../../../../hooks/usePullToRefresh";

export default function ProjectsScreen() {
  const router = useRouter();
  const query = useProjects();
  const refreshProps = usePullToRefresh(query.refetch);
  const projects = query.data;
  const isEmpty = projects?.length === 0;
  const hasUnconfirmedProjects = useUnconfirmedProjects().length > 0;
  const newProjectAction = { label: "New project", icon: "add", onPress: () => router.navigate("/new-project") };
  const newProjectButton = useIsLargeText() ? (
    <IconButton color="on-accent" size={28} className="bg-accent" {...newProjectAction} />
  ) : (
    <Button isCompact {...newProjectAction} />
  );

  return (
    <Screen hasTabBar>
      {projects && <OfflineBanner />}
      <PageHeader title="Projects">{!isEmpty && newProjectButton}</PageHeader>
      {!projects && (
        <QueryFallback query={query} subject="your projects" skeleton={<ListSkeleton label="Loading projects" />} />
      )}
      {isEmpty && (
        <ScrollView contentContainerClassName="grow">
          <UnconfirmedProjects />
          <OwnInvitations />
          <EmptyState
            icon="business-outline"
            title={hasUnconfirmedProjects ? "Or start a new project" : "Create your first project"}
            message="A project holds the photos of one job, for the whole crew."
            action={newProjectAction}
          >
            <JoinWithCodeButton />
          </EmptyState>
        </ScrollView>
      )}
      {projects?.length > 0 && <ProjectList projects={projects} {...refreshProps} />}
    </Screen>
  );
}
