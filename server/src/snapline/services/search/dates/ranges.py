"""Inclusive date ranges and calendar periods."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import MO, SA, relativedelta

ONE_DAY = timedelta(days=1)
# The distance between the starts of two consecutive periods of a unit.
UNIT_STEPS = {
    "day": relativedelta(days=1),
    "week": relativedelta(weeks=1),
    "weekend": relativedelta(weeks=1),
    "month": relativedelta(months=1),
    "quarter": relativedelta(months=3),
    "half": relativedelta(months=6),
    "year": relativedelta(years=1),
}


@dataclass(frozen=True)
class DateContext:
    today: date
    # Whether "8/10" is 10 August.
    is_month_first: bool = True


@dataclass(frozen=True)
class DateRange:
    # `date.min` when the range has no lower bound.
    start: date
    end: date

    @property
    def has_start(self) -> bool:
        return self.start != date.min


def get_period(unit: str, day: date, offset: int = 0) -> DateRange:
    """Returns the last period of `unit` that starts on or before `day`, moved by `offset` periods."""
    step = UNIT_STEPS[unit]
    start = _get_period_start(unit, day) + step * offset
    return DateRange(start, start + ONE_DAY if unit == "weekend" else start + step - ONE_DAY)


def iterate_days(first_day: date, last_day: date) -> Iterator[date]:
    """Includes both days, and goes backward when `last_day` is the earlier one."""
    step = ONE_DAY if first_day <= last_day else -ONE_DAY
    return (first_day + step * index for index in range(abs(last_day - first_day).days + 1))


def format_date_range(date_range: DateRange, today: date) -> str:
    """Omits the year of a range that ends in the year of `today` and is shorter than a year."""
    start, end = date_range.start, date_range.end
    if not date_range.has_start:
        return f"before {_format_day(end + ONE_DAY, has_year=(end + ONE_DAY).year != today.year)}"
    if date_range == get_period("year", start):
        return str(start.year)
    if date_range == get_period("month", start):
        return f"{start:%b} {start.year}"

    has_year = end.year != today.year or start <= end - UNIT_STEPS["year"]
    end_text = _format_day(end, has_year=has_year)
    if start == end:
        return end_text
    if (start.year, start.month) == (end.year, end.month):
        return f"{start.day}–{end_text}"
    return f"{_format_day(start, has_year=has_year and start.year != end.year)} – {end_text}"


def _format_day(day: date, *, has_year: bool) -> str:
    return f"{day.day} {day:%b} {day.year}" if has_year else f"{day.day} {day:%b}"


def _get_period_start(unit: str, day: date) -> date:
    if unit == "day":
        return day
    if unit in {"week", "weekend"}:
        return day + relativedelta(weekday=MO(-1) if unit == "week" else SA(-1))
    month_count = UNIT_STEPS[unit].years * 12 + UNIT_STEPS[unit].months
    return date(day.year, day.month - (day.month - 1) % month_count, 1)
