import { useState } from "react";
import { FlatList, View } from "react-native";

import { CurrentSiteCard } from "./CurrentSiteCard";
import { ProjectCard } from "./ProjectCard";
import { useSiteProject } from "../../hooks/projects/useSiteProject";
import { findMatchingProjects, MIN_SEARCHABLE_PROJECT_COUNT } from "../../utils/projects/projectSearch";
import { JoinWithCodeButton } from "../invitations/JoinWithCodeButton";
import { OwnInvitations } from "../invitations/OwnInvitations";
import { TrialNotice } from "../plans/TrialNotice";
import { SearchBox } from "../search/SearchBox";
import { EmptyState } from "../ui/EmptyState";
import { SectionTitle } from "../ui/SectionTitle";
import { UnconfirmedProjects } from "../unconfirmedProjects/UnconfirmedProjects";

const ITEM_CLASS_NAME = "w-full max-w-content gap-4 self-center px-4 pb-3";

const renderProject = ({ item }) => (
  <View className={ITEM_CLASS_NAME}>
    <ProjectCard project={item} />
  </View>
);

const NO_MATCHES_STATE = (
  <EmptyState icon="search-outline" title="No project matches" message="Try part of its name or address." />
);

/** The user's projects, with the site that they are on first. Other props go to the list. */
export function ProjectList({ projects, ...listProps }) {
  const [searchText, setSearchText] = useState("");
  const isSearching = searchText.trim() !== "";
  const siteProject = useSiteProject(projects);
  const otherProjects = projects.filter((project) => project !== siteProject);
  const header = (
    <>
      <TrialNotice className={ITEM_CLASS_NAME} />
      <UnconfirmedProjects />
      <OwnInvitations />
      {siteProject && (
        <View className={ITEM_CLASS_NAME}>
          <CurrentSiteCard project={siteProject} />
          {otherProjects.length > 0 && <SectionTitle>Other projects</SectionTitle>}
        </View>
      )}
    </>
  );
  const contentProps = isSearching
    ? { data: findMatchingProjects(projects, searchText), ListEmptyComponent: NO_MATCHES_STATE }
    : { data: otherProjects, ListHeaderComponent: header, ListFooterComponent: JoinWithCodeButton };

  return (
    <>
      {(isSearching || projects.length >= MIN_SEARCHABLE_PROJECT_COUNT) && (
        <SearchBox
          label="Find a project"
          placeholder="Name or address"
          value={searchText}
          onChangeText={setSearchText}
          onClear={() => setSearchText("")}
        />
      )}
      <FlatList
        renderItem={renderProject}
        keyExtractor={(project) => project.id}
        contentContainerStyle={{ paddingVertical: 8 }}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...contentProps}
        {...listProps}
      />
    </>
  );
}
