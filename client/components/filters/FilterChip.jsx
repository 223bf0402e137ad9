import { useState } from "react";

import { Chip } from "../ui/Chip";
import { Sheet } from "../ui/Sheet";

/** A chip that names the chosen `valueLabels`, and opens a sheet with `children(closeSheet)`. */
export function FilterChip({ title, emptyLabel, valueLabels, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const [firstLabel = emptyLabel, ...otherLabels] = valueLabels;
  const label = otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel;
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${[firstLabel, ...otherLabels].join(", ")}`}
        isSelected={valueLabels.length > 0}
        maxFontSizeMultiplier={1.3}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={closeSheet}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
}
