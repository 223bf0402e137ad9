"""Names of periods that repeat, such as "tue", "22th", "jun", "jun 3" and "q 2". Input is normalized text."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date

from dateutil.relativedelta import relativedelta

from snapline.services.search.dates.ranges import DateContext, DateRange, get_period, iterate_days
from snapline.services.search.dates.vocabulary import DAY_NUMBER, MONTH, MONTHS, WEEKDAY, WEEKDAYS

# The interval of the rarest recurrence, 29 February.
_MAX_INTERVAL = relativedelta(years=4)
_POSSIBLE_MONTHS_AND_DAYS = {(day.month, day.day) for day in iterate_days(date(2000, 1, 1), date(2000, 12, 31))}


@dataclass(frozen=True)
class Recurrence:
    """Every period of `unit` that has a day for which `matches_day` is true."""

    unit: str
    matches_day: Callable[[date], bool]

    def find_first(self, first_day: date, last_day: date) -> DateRange | None:
        day = next(filter(self.matches_day, iterate_days(first_day, last_day)), None)
        return get_period(self.unit, day) if day else None

    def find_on_or_before(self, day: date) -> DateRange | None:
        return self.find_first(day, day - _MAX_INTERVAL)

    def find_on_or_after(self, day: date) -> DateRange | None:
        return self.find_first(day, day + _MAX_INTERVAL)


def parse_recurrence(text: str, context: DateContext) -> Recurrence | None:
    if text in WEEKDAYS:
        return Recurrence("day", lambda day: WEEKDAYS[day.weekday()] == text)
    if text in MONTHS:
        return Recurrence("month", lambda day: MONTHS[day.month - 1] == text)
    if text == "weekend":
        return Recurrence("weekend", lambda day: WEEKDAYS[day.weekday()] == "sat")
    if month_and_day := _parse_month_and_day(text, context):
        is_possible = month_and_day in _POSSIBLE_MONTHS_AND_DAYS
        return Recurrence("day", lambda day: (day.month, day.day) == month_and_day) if is_possible else None
    if match := re.fullmatch(rf"(?:{WEEKDAY} )?{DAY_NUMBER}th", text):
        weekday, number = match[1], int(match[2])
        return Recurrence("day", lambda day: day.day == number and weekday in {None, WEEKDAYS[day.weekday()]})
    if match := re.fullmatch(r"q ([1-4])|([1-4])(?:th quarter| q)", text):
        number = int(match[1] or match[2])
        return Recurrence("quarter", lambda day: (day.month + 2) // 3 == number)
    if match := re.fullmatch(r"week (\d\d?)", text):
        number = int(match[1])
        return Recurrence("week", lambda day: day.isocalendar()[:2] == (day.year, number))
    return None


def _parse_month_and_day(text: str, context: DateContext) -> tuple[int, int] | None:
    """Ignores a weekday beside the date. A number over 12 is the day in every locale."""
    text = re.sub(rf"^{WEEKDAY} | {WEEKDAY}$", "", text)
    if match := re.fullmatch(rf"{MONTH}[-/ ]{DAY_NUMBER}(?:th)?", text):
        return MONTHS.index(match[1]) + 1, int(match[2])
    if match := re.fullmatch(rf"{DAY_NUMBER}(?:th)?[-/. ]{MONTH}", text):
        return MONTHS.index(match[2]) + 1, int(match[1])
    if match := re.fullmatch(rf"{DAY_NUMBER}[-/.]{DAY_NUMBER}", text):
        first, second = int(match[1]), int(match[2])
        month, day = (first, second) if context.is_month_first else (second, first)
        return (month, day) if month <= 12 else (day, month)
    return None
