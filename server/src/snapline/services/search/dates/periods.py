"""Expressions that name one day, week, month, quarter or year. Input is normalized text."""

import re
from collections.abc import Iterator
from datetime import date
from math import ceil

from snapline.services.search.dates.ranges import ONE_DAY, UNIT_STEPS, DateContext, DateRange, get_period, iterate_days
from snapline.services.search.dates.recurrences import parse_recurrence
from snapline.services.search.dates.vocabulary import (
    COUNT,
    DAY_NUMBER,
    MONTH,
    MONTH_NUMBER,
    UNIT,
    WEEKDAY,
    WEEKDAYS,
    YEAR,
)

_DAY_OFFSETS = {"yesterday": -1, "today": 0, "now": 0, "tomorrow": 1}
_PERIOD_OFFSETS = {"last": -1, "this": 0, "next": 1}
_THIRD_INDEXES = {"early": 0, "start": 0, "beginning": 0, "mid": 1, "middle": 1, "late": 2, "end": 2}


def parse_period(text: str, context: DateContext) -> DateRange | None:
    """A recurring name, such as a date without a year, is its most recent occurrence."""
    if recurrence := parse_recurrence(text, context):
        return recurrence.find_on_or_before(context.today)
    return (
        _parse_base_period(text, context)
        or _parse_ordinal_period(text, context)
        or _parse_third(text, context)
        or _parse_enclosing_period(text, context)
        or _parse_qualified_recurrence(text, context)
    )


def split_at(separator_pattern: str, text: str) -> Iterator[tuple[str, str]]:
    """Yields the text before and after each match of `separator_pattern`."""
    return ((text[: match.start()], text[match.end() :]) for match in re.finditer(separator_pattern, text))


def _parse_base_period(text: str, context: DateContext) -> DateRange | None:
    return (
        _parse_relative_recurrence(text, context)
        or _parse_relative_period(text, context.today)
        or _parse_numeric_period(text)
    )


def _parse_relative_recurrence(text: str, context: DateContext) -> DateRange | None:
    """For example "last tue", the latest one that has ended, and "this sep", the one in this week or year."""
    modifier, _, name = text.partition(" ")
    if modifier not in {"last", "past", "this"} or not re.fullmatch(rf"{WEEKDAY}|{MONTH}.*|weekend|q \d", name):
        return None
    recurrence = parse_recurrence(name, context)
    if recurrence is None:
        return None
    if modifier == "this":
        container = get_period("week" if name in {*WEEKDAYS, "weekend"} else "year", context.today)
        return recurrence.find_first(container.start, container.end)
    latest = recurrence.find_on_or_before(context.today)
    return recurrence.find_on_or_before(latest.start - ONE_DAY) if latest and latest.end >= context.today else latest


def _parse_relative_period(text: str, today: date) -> DateRange | None:
    if text in _DAY_OFFSETS:
        return get_period("day", today, _DAY_OFFSETS[text])
    if match := re.fullmatch(rf"(last|this|next) {UNIT}", text):
        return get_period(match[2], today, _PERIOD_OFFSETS[match[1]])
    if match := re.fullmatch(rf"{UNIT} before last", text):
        return get_period(match[1], today, -2)
    if match := re.fullmatch(rf"(?:last|past) (?:{COUNT} )?{UNIT}", text):
        return DateRange(today - UNIT_STEPS[match[2]] * int(match[1] or 1) + ONE_DAY, today)
    if match := re.fullmatch(rf"(?:last|past) {COUNT} hour", text):
        return DateRange(today - ONE_DAY * ceil(int(match[1]) / 24), today)
    if match := re.fullmatch(rf"(?:(\d\d?) {UNIT} (?:and )?)?{COUNT} {UNIT} ago", text):
        day = today - UNIT_STEPS[match[2]] * int(match[1]) if match[1] else today
        return get_period(match[4], day, -int(match[3]))
    if match := re.fullmatch(rf"{COUNT} {WEEKDAY} ago", text):
        day_count = (today.weekday() - WEEKDAYS.index(match[2]) - 1) % 7 + 1
        return get_period("day", today - UNIT_STEPS["week"] * (int(match[1]) - 1), -day_count)
    if match := re.fullmatch(rf"(?:this )?{UNIT}[- ]to[- ]date", text):
        return DateRange(get_period(match[1], today).start, today)
    return None


def _parse_numeric_period(text: str) -> DateRange | None:
    """For example "2015", "2015/3", "3/2015" and "2015-03-12"."""
    if re.fullmatch(YEAR, text):
        return get_period("year", date(int(text), 1, 1))
    if match := re.fullmatch(rf"{YEAR}[-/.]{MONTH_NUMBER}", text):
        return get_period("month", date(int(match[1]), int(match[2]), 1))
    if match := re.fullmatch(rf"{MONTH_NUMBER}[-/.]{YEAR}", text):
        return get_period("month", date(int(match[2]), int(match[1]), 1))
    if match := re.fullmatch(rf"(?=.{{8}}){YEAR}([-/. ]?){MONTH_NUMBER}\2{DAY_NUMBER}", text):
        month_start = date(int(match[1]), int(match[3]), 1)
        period = get_period("day", month_start, int(match[4]) - 1)
        return period if period.start.month == month_start.month else None
    return None


def _parse_ordinal_period(text: str, context: DateContext) -> DateRange | None:
    """For example "3th wed last month", "last week jun", "1th 3 day jun" and "h 1 2016"."""
    text = re.sub(rf"^(?:{YEAR}[- ])?h ([12])\b[- ]?", r"\2th half \1", text)
    match = re.fullmatch(rf"(?:{COUNT}th|last) (?:{COUNT} )?({WEEKDAY}|{UNIT}) (?P<container>.+)", text)
    container = _parse_container(match["container"], context) if match else None
    if match is None or container is None:
        return None
    periods = _list_periods(match[3], container)
    period_count = int(match[2] or 1)
    first_index = int(match[1]) - 1 if match[1] else len(periods) - period_count
    if period_count >= len(periods) or first_index + period_count > len(periods):
        return None
    return DateRange(periods[first_index].start, periods[first_index + period_count - 1].end)


def _parse_third(text: str, context: DateContext) -> DateRange | None:
    """A third of a period: "early may", "mid-may", "end last month"."""
    match = re.fullmatch(rf"({'|'.join(_THIRD_INDEXES)})[- ](.+)", text)
    container = _parse_container(match[2], context) if match else None
    if match is None or container is None:
        return None
    index, day_span = _THIRD_INDEXES[match[1]], (container.end - container.start).days
    return DateRange(*(container.start + ONE_DAY * (day_span * boundary // 3) for boundary in (index, index + 1)))


def _parse_container(text: str, context: DateContext) -> DateRange | None:
    """A period of several days. A bare unit, as in "end of the month", is the current one."""
    period = parse_period(f"this {text}" if text in UNIT_STEPS else text, context)
    return period if period and period.start < period.end else None


def _list_periods(name: str, container: DateRange) -> list[DateRange]:
    """`name` is a weekday or a unit. As in ISO 8601, a week belongs to the month or year that has its Thursday."""
    if container.start + UNIT_STEPS["year"] <= container.end:
        return []
    weekday = name if name in WEEKDAYS else {"week": "thu", "weekend": "sat"}.get(name)
    unit = "day" if name in WEEKDAYS else name
    days = [day for day in iterate_days(container.start, container.end) if weekday in {None, WEEKDAYS[day.weekday()]}]
    return list(dict.fromkeys(get_period(unit, day) for day in days))


def _parse_enclosing_period(text: str, context: DateContext) -> DateRange | None:
    """For example "week 18th", "week commencing feb 4", "month jun" and "year 2015"."""
    match = re.fullmatch(r"(week|weekend|month|year) (?:(?:commencing|beginning|starting|ending) )?(.+)", text)
    inner = parse_period(match[2], context) if match else None
    if match is None or inner is None:
        return None
    period = get_period(match[1], inner.start)
    return period if inner.end <= period.end else None


def _parse_qualified_recurrence(text: str, context: DateContext) -> DateRange | None:
    """A recurring name and the period that contains it, in either order: "jun 3 2016", "last week tue"."""
    for left, right in split_at("[-/. ]", text):
        for name, container_text in [(left, right), (right, left)]:
            recurrence = parse_recurrence(name, context)
            container = _parse_base_period(container_text, context) if recurrence else None
            if recurrence is None or container is None:
                continue
            period = recurrence.find_first(container.start, container.end)
            if period and period.end - period.start <= container.end - container.start:
                return period
    return None
