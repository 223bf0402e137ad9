import { useWindowDimensions } from "react-native";

import { IconButton } from "../ui/IconButton";
import { SegmentedControl } from "../ui/SegmentedControl";

const LAYOUT_OPTIONS = [
  { value: "grid", label: "Grid", icon: "grid-outline" },
  { value: "map", label: "Map", icon: "map-outline" },
];
// In a narrower window, two segments would push the last filter chip out of view.
const MIN_SEGMENTED_WIDTH = 380;

export function LayoutSwitch({ layout, onChange }) {
  const { width } = useWindowDimensions();

  if (width >= MIN_SEGMENTED_WIDTH) {
    return <SegmentedControl label="Show photos as" options={LAYOUT_OPTIONS} value={layout} onChange={onChange} />;
  }
  const { value, label, icon } = LAYOUT_OPTIONS.find((option) => option.value !== layout);
  return <IconButton icon={icon} label={`${label} view`} size={22} className="-mx-2" onPress={() => onChange(value)} />;
}
