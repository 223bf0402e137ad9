import { Pressable, View } from "react-native";

import { formatDayLabel } from "../../utils/dates";
import { SelectionMark } from "../selection/SelectionMark";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** With a `selection`, a long press selects the day, and so does the checkbox that selection mode shows. */
export function DayHeader({ localDate, detail, selection }) {
  const label = formatDayLabel(localDate);
  const isSelected = selection?.isActive && selection.isDaySelected(localDate);
  const toggleDay = () => selection?.toggleDay(localDate);

  return (
    <View className="min-h-12 flex-row bg-background px-4">
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="flex-1 flex-row items-center justify-between gap-3"
        onLongPress={toggleDay}
      >
        <Text role="heading" variant="cardTitle">
          {label}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1} className="shrink">
          {detail}
        </Text>
      </Pressable>
      {selection?.isActive && (
        <Touchable
          role="checkbox"
          aria-label={`All photos from ${label}`}
          aria-checked={isSelected}
          className="-mr-1.5 w-12 items-end justify-center pr-3"
          onPress={toggleDay}
        >
          {selection.loadingDate === localDate ? <Spinner /> : <SelectionMark isSelected={isSelected} />}
        </Touchable>
      )}
    </View>
  );
}
