import { useWindowDimensions } from "react-native";

import { IconButton } from "../ui/IconButton";
import { SegmentedControl } from "../ui/SegmentedControl";

const LAYOUT_OPTIONS = [
  { value: "grid", label: "Grid", icon: "grid-outline" },
  { value: "map", label: "Map", icon: "map-outline" },
];
// In a narrower window, two segments would push the last filter chip to a second line. An active chip is wider.
const MIN_SEGMENTED_WIDTH = 388;
const MIN_FILTERED_SEGMENTED_WIDTH = 520;

export function LayoutSwitch({ layout, isFiltered, onChange }) {
  const { width, fontScale } = useWindowDimensions();

  if (width / fontScale >= (isFiltered ? MIN_FILTERED_SEGMENTED_WIDTH : MIN_SEGMENTED_WIDTH)) {
    return <SegmentedControl label="Show photos as" options={LAYOUT_OPTIONS} value={layout} onChange={onChange} />;
  }
  const { value, label, icon } = LAYOUT_OPTIONS.find((option) => option.value !== layout);
  return <IconButton icon={icon} label={`${label} view`} size={22} className="-mx-2" onPress={() => onChange(value)} />;
}
