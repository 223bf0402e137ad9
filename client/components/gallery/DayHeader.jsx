import { Pressable, View } from "react-native";

import { formatDayLabel } from "../../utils/dates";
import { SelectionMark } from "../selection/SelectionMark";
import { Icon } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function DayMark({ localDate, isSelected, selection }) {
  if (selection.loadingDate === localDate) return <Spinner />;
  if (!selection.isActive) return <Icon name="checkmark-circle-outline" size={24} color="input-border" />;
  return <SelectionMark isSelected={isSelected} />;
}

/** The checkbox and a long press both toggle the day in `selection`. */
export function DayHeader({ localDate, detail, selection }) {
  const label = formatDayLabel(localDate);
  const isSelected = selection.isActive && selection.isDaySelected(localDate);
  const toggleDay = () => selection.toggleDay(localDate);

  return (
    <View className="min-h-12 flex-row bg-background px-4">
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="flex-1 flex-row items-center gap-3"
        onLongPress={toggleDay}
      >
        <Text role="heading" variant="cardTitle" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Text
          variant="secondary"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-right"
        >
          {detail}
        </Text>
      </Pressable>
      <Touchable
        role="checkbox"
        aria-label={`All photos from ${label}`}
        aria-checked={isSelected}
        className="-mr-3 w-12 items-center justify-center"
        onPress={toggleDay}
      >
        <DayMark localDate={localDate} isSelected={isSelected} selection={selection} />
      </Touchable>
    </View>
  );
}
