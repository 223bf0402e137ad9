import { addMonths, format, isFuture, isToday, parseISO } from "date-fns";
import { useState } from "react";
import { View } from "react-native";

import { addDateToRange, formatIsoDate, listCalendarWeeks } from "../../utils/gallery/dateRanges";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const WEEKDAY_LABELS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

function DayButton({ day, range: { startDate, endDate }, onPress }) {
  const date = formatIsoDate(day);
  const isEdge = date === startDate || date === endDate;
  const isInRange = date >= startDate && date <= endDate;
  const plainColor = isFuture(day) && !isInRange ? "muted" : "text";

  return (
    <Touchable
      role="checkbox"
      aria-label={format(day, "EEEE d MMMM yyyy")}
      aria-checked={isEdge || isInRange}
      className="h-12 flex-1 items-center justify-center"
      onPress={() => onPress(date)}
    >
      {isInRange && (
        <View
          className={`absolute inset-y-1 bg-accent-tint ${date === startDate ? "left-1/2" : "left-0"} ${date === endDate ? "right-1/2" : "right-0"}`}
        />
      )}
      <View
        className={`h-10 w-10 items-center justify-center rounded-full border ${isEdge ? "bg-accent" : "bg-transparent"} ${isToday(day) ? "border-accent-strong" : "border-transparent"}`}
      >
        <Text weight={isEdge ? "bold" : "medium"} color={isEdge ? "on-accent" : plainColor} maxFontSizeMultiplier={1.4}>
          {day.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

/** One month at a time. `range` has no `endDate` between the first tap and the second. */
export function RangeCalendar({ range, onChange }) {
  const [monthDate, setMonthDate] = useState(() => (range.endDate ? parseISO(range.endDate) : new Date()));
  const moveMonth = (monthCount) => setMonthDate(addMonths(monthDate, monthCount));

  return (
    <>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon="play-back-outline"
          label="Previous year"
          size={18}
          color="muted"
          onPress={() => moveMonth(-12)}
        />
        <IconButton icon="chevron-back" label="Previous month" size={20} onPress={() => moveMonth(-1)} />
        <Text
          role="heading"
          aria-live="polite"
          variant="cardTitle"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {format(monthDate, "MMM yyyy")}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" size={20} onPress={() => moveMonth(1)} />
        <IconButton
          icon="play-forward-outline"
          label="Next year"
          size={18}
          color="muted"
          onPress={() => moveMonth(12)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="badge" color="muted" maxFontSizeMultiplier={1.2} className="flex-1 text-center">
            {label}
          </Text>
        ))}
      </View>
      {/* The height of six weeks, so that the buttons above do not move from month to month. */}
      <View className="h-72">
        {listCalendarWeeks(monthDate).map((days, weekIndex) => (
          <View key={weekIndex} className="grow flex-row items-center">
            {days.map((day, dayIndex) =>
              day ? (
                <DayButton
                  key={dayIndex}
                  day={day}
                  range={range}
                  onPress={(date) => onChange(addDateToRange(range, date))}
                />
              ) : (
                <View key={dayIndex} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
    </>
  );
}
