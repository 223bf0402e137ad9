import { FlatList, View } from "react-native";

import { CurrentSiteCard } from "./CurrentSiteCard";
import { ProjectCard } from "./ProjectCard";
import { useSiteProject } from "../../hooks/useSiteProject";
import { JoinWithCodeButton } from "../invitations/JoinWithCodeButton";
import { OwnInvitations } from "../invitations/OwnInvitations";
import { SectionTitle } from "../ui/SectionTitle";

const ITEM_CLASS_NAME = "w-full max-w-content gap-4 self-center px-4 pb-3";

const renderProject = ({ item }) => (
  <View className={ITEM_CLASS_NAME}>
    <ProjectCard project={item} />
  </View>
);

/** The user's projects, with the site that they are on first. Other props go to the list. */
export function ProjectList({ projects, ...listProps }) {
  const siteProject = useSiteProject(projects);
  const otherProjects = projects.filter((project) => project !== siteProject);
  const siteCard = siteProject && (
    <View className={ITEM_CLASS_NAME}>
      <CurrentSiteCard project={siteProject} />
      {otherProjects.length > 0 && <SectionTitle>Other projects</SectionTitle>}
    </View>
  );

  return (
    <FlatList
      data={otherProjects}
      renderItem={renderProject}
      keyExtractor={(project) => project.id}
      ListHeaderComponent={
        <>
          <OwnInvitations />
          {siteCard}
        </>
      }
      ListFooterComponent={JoinWithCodeButton}
      contentContainerStyle={{ paddingVertical: 8 }}
      {...listProps}
    />
  );
}
