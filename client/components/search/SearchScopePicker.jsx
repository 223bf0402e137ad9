import { useState } from "react";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import { Chip } from "../ui/Chip";
import { RadioGroup } from "../ui/RadioGroup";
import { Sheet } from "../ui/Sheet";

/** Chooses one of `projects`, or all of them when the value is null. */
export function SearchScopePicker({ projects, projectId, onChange }) {
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: "All projects" },
    ...projects.map(({ id, name, address }) => ({ value: id, label: name, description: address })),
  ];
  const { label } = options.find((option) => option.value === projectId);

  function handleChange(value) {
    onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`Search in: ${label}`}
        icon="business-outline"
        trailingIcon="chevron-down"
        isSelected={projectId !== null}
        // It stays beside the page's title, or takes a line of its own with large text.
        style={{ maxWidth: isLargeText ? "100%" : "62%" }}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Search in" onClose={() => setIsOpen(false)}>
        <RadioGroup label="Projects to search" options={options} value={projectId} onChange={handleChange} />
      </Sheet>
    </>
  );
}
