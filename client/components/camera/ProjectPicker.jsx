import { useState } from "react";

import { getSiteStatus } from "../../utils/projects/projectSites";
import { Badge } from "../ui/Badge";
import { Chip } from "../ui/Chip";
import { RadioGroup } from "../ui/RadioGroup";
import { Sheet } from "../ui/Sheet";

export function ProjectPicker({ projects, project, position, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  const isOnSite = getSiteStatus(project, position) === "inside";
  const options = projects.map((option) => ({
    value: option.id,
    label: option.name,
    description: option.address,
    accessory: getSiteStatus(option, position) === "inside" && <Badge tone="success" icon="location" label="On site" />,
  }));

  function handleChange(projectId) {
    onSelect(projectId);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={project.name}
        aria-label={`Project: ${project.name}`}
        icon={isOnSite ? "location" : "business-outline"}
        iconColor={isOnSite ? "on-media-success" : "muted"}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Save photos to" onClose={() => setIsOpen(false)}>
        <RadioGroup label="Project" options={options} value={project.id} onChange={handleChange} />
      </Sheet>
    </>
  );
}
