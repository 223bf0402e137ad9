import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { FilterButtons } from "./FilterButtons";
import { FilterChip } from "./FilterChip";
import { RangeCalendar } from "./RangeCalendar";
import { formatShortDate } from "../../utils/dates";
import { findDatePreset, formatDateRange, listDatePresets } from "../../utils/gallery/dateRanges";
import { Chip } from "../ui/Chip";
import { Text } from "../ui/Text";

const ANY_DATE = { startDate: undefined, endDate: undefined };
// In a shorter window, wrapped presets push the buttons out of view.
const MIN_WRAPPING_WINDOW_HEIGHT = 700;

function formatCalendarHint({ startDate, endDate }) {
  if (!startDate) return "Tap the first day, then the last.";
  if (!endDate) return `${formatShortDate(startDate)}. Tap another day for a range.`;
  return formatDateRange({ startDate, endDate });
}

function PresetRow({ children }) {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale >= MIN_WRAPPING_WINDOW_HEIGHT) {
    return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  }
  return (
    <View className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-5">{children}</View>
      </ScrollView>
    </View>
  );
}

function DateFilterForm({ range, onChange, onClose }) {
  const [draftRange, setDraftRange] = useState(range);
  const selectedPreset = findDatePreset(draftRange);

  function handlePresetPress(preset) {
    onChange(preset.range);
    onClose();
  }

  return (
    <>
      <PresetRow>
        {listDatePresets().map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.label === selectedPreset?.label}
            onPress={() => handlePresetPress(preset)}
          />
        ))}
      </PresetRow>
      <View className="-mt-2">
        <RangeCalendar range={draftRange} onChange={setDraftRange} />
        <Text aria-live="polite" variant="label" color="text-secondary" className="text-center">
          {formatCalendarHint(draftRange)}
        </Text>
      </View>
      <FilterButtons
        clearLabel="Any date"
        onClear={() => onChange(ANY_DATE)}
        onApply={() =>
          onChange({ startDate: draftRange.startDate, endDate: draftRange.endDate ?? draftRange.startDate })
        }
        onClose={onClose}
      />
    </>
  );
}

export function DateFilter({ range, onChange }) {
  const valueLabels = range.startDate ? [findDatePreset(range)?.label ?? formatDateRange(range)] : [];
  return (
    <FilterChip title="Date taken" emptyLabel="Any date" valueLabels={valueLabels}>
      {(closeSheet) => <DateFilterForm range={range} onChange={onChange} onClose={closeSheet} />}
    </FilterChip>
  );
}
