import { MARKUP_SIZES } from "../../config/markup";
import { SegmentedControl } from "../ui/SegmentedControl";

const ICON_SIZES = { small: 7, medium: 12, large: 19 };
const OPTIONS = Object.entries(MARKUP_SIZES).map(([value, { label }]) => ({
  value,
  label,
  icon: "ellipse",
  iconSize: ICON_SIZES[value],
}));

export function SizePicker({ value, onChange }) {
  return <SegmentedControl label="Line width and text size" options={OPTIONS} value={value} onChange={onChange} />;
}
