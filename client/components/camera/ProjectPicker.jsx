import { useState } from "react";

import { OVERLAY_MAX_FONT_SCALE } from "./overlayText";
import { findMatchingProjects, MIN_SEARCHABLE_PROJECT_COUNT } from "../../utils/projects/projectSearch";
import { isOnSite } from "../../utils/projects/projectSites";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { RadioGroup } from "../ui/RadioGroup";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { Touchable } from "../ui/Touchable";

const ON_SITE_BADGE = <Badge tone="success" icon="location" label="On site" />;

function ProjectChoices({ projects, selectedId, initialPosition, onChange }) {
  // A later fix would reorder the rows while the user chooses.
  const [position] = useState(initialPosition);
  const [searchText, setSearchText] = useState("");
  const options = findMatchingProjects(projects, searchText)
    .sort((a, b) => isOnSite(b, position) - isOnSite(a, position))
    .map((project) => ({
      value: project.id,
      label: project.name,
      description: project.address,
      accessory: isOnSite(project, position) && ON_SITE_BADGE,
    }));

  return (
    <>
      {projects.length >= MIN_SEARCHABLE_PROJECT_COUNT && (
        <TextField
          label="Find by name or address"
          icon="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {options.length > 0 ? (
        <RadioGroup label="Project" options={options} value={selectedId} onChange={onChange} />
      ) : (
        <Text color="muted">No project matches.</Text>
      )}
    </>
  );
}

/** Shows `project`, and opens a list of `projects` with the sites that contain `position` first. */
export function ProjectPicker({ projects, project, position, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  const iconProps = isOnSite(project, position)
    ? { name: "location", color: "on-media-success" }
    : { name: "business-outline", color: "muted" };

  function handleChange(projectId) {
    onSelect(projectId);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`Project: ${project.name}`}
        className="my-1 min-h-12 max-w-full flex-row items-center gap-1.5 rounded-3xl bg-control px-3.5 py-1"
        onPress={() => setIsOpen(true)}
      >
        <Icon size={16} {...iconProps} />
        <Text
          variant="label"
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
          className="shrink"
        >
          {project.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <Sheet isOpen={isOpen} title="Save photos to" onClose={() => setIsOpen(false)}>
        <ProjectChoices
          projects={projects}
          selectedId={project.id}
          initialPosition={position}
          onChange={handleChange}
        />
      </Sheet>
    </>
  );
}
