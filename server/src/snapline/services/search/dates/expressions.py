"""Parses a whole date expression: a period, a span between two periods, or a bound such as "since June"."""

import re
from datetime import date

from snapline.services.search.dates.periods import parse_period, split_at
from snapline.services.search.dates.ranges import ONE_DAY, UNIT_STEPS, DateContext, DateRange, get_period
from snapline.services.search.dates.recurrences import parse_recurrence
from snapline.services.search.dates.vocabulary import COUNT, DAY_NUMBER, MONTH, YEAR, normalize_phrase


def parse_date_range(phrase: str, context: DateContext) -> DateRange | None:
    """Returns None unless all of `phrase` is a date expression."""
    text = normalize_phrase(phrase)
    return (
        parse_period(text, context)
        or _parse_offset(text, context)
        or _parse_bounds(text, context)
        or _parse_span(text, context)
    )


def _parse_offset(text: str, context: DateContext) -> DateRange | None:
    """For example "day before yesterday" and "2 week after jun 3", which are days, and "week before jun 3"."""
    match = re.fullmatch(rf"(?:{COUNT} )?(day|week|month) (before|after|ago) (.+)", text)
    origin = parse_period(match[4], context) if match else None
    if match is None or origin is None:
        return None
    count, unit, direction = match.group(1, 2, 3)
    distance = UNIT_STEPS[unit] * int(count or 1)
    day = origin.end + distance if direction == "after" else origin.start - distance
    return get_period("day" if count else unit, day)


def _parse_bounds(text: str, context: DateContext) -> DateRange | None:
    """One bound, or the intersection of several: "after jun 3 and before jun 9"."""
    bound_texts = re.split(r"(?: and| but)? (?=(?:since|after|before|until) )", text)
    bounds = [bound for bound_text in bound_texts if (bound := _parse_bound(bound_text, context))]
    if len(bounds) < len(bound_texts):
        return None
    start, end = max(bound.start for bound in bounds), min(bound.end for bound in bounds)
    return DateRange(start, end) if start <= end else None


def _parse_bound(text: str, context: DateContext) -> DateRange | None:
    text = re.sub(r"^(.+) (?:to date|to present|so far|onwards?|(?:or|and) (?:later|after))$", r"since \1", text)
    keyword, _, period_text = text.partition(" ")
    if keyword not in {"since", "after", "before", "until"}:
        return None
    period = parse_period(period_text, context) or _parse_offset(period_text, context)
    if period is None:
        return None
    if keyword in {"before", "until"}:
        return DateRange(date.min, period.start - ONE_DAY if keyword == "before" else period.end)
    start = period.end + ONE_DAY if keyword == "after" else period.start
    return DateRange(start, max(start, context.today))


def _parse_span(text: str, context: DateContext) -> DateRange | None:
    # The hyphens of "2023-02-29" do not separate two dates.
    for left, right in split_at(r"(?<!^\d{4})-|-(?=\d{4})| (?:to|until|and|or|&) ", text.removeprefix("since ")):
        if span := _resolve_span(_inherit_month(left, right), _inherit_month(right, left), context):
            return span
    return None


def _inherit_month(text: str, other_text: str) -> str:
    """Gives a bare day the month of the span's other date, as in "3-9 jun" and "jun 3-9 2026"."""
    month = re.search(rf"\b{MONTH}\b", other_text)
    has_day = re.search(rf"\b{DAY_NUMBER}(th)?\b", other_text)
    is_bare_day = re.fullmatch(rf"{DAY_NUMBER}(th)?( {YEAR})?", text)
    return f"{month[0]} {text}" if month and has_day and is_bare_day else text


def _resolve_span(first_text: str, last_text: str, context: DateContext) -> DateRange | None:
    """An end that recurs takes the occurrence nearest to the other end."""
    first_recurrence, last_recurrence = parse_recurrence(first_text, context), parse_recurrence(last_text, context)
    if last_recurrence:
        first = parse_period(first_text, context)
        last = last_recurrence.find_on_or_after(first.start) if first else None
    elif (last := parse_period(last_text, context)) and first_recurrence:
        first = first_recurrence.find_on_or_before(last.end)
    else:
        first = parse_period(first_text, context)
        # For example "today and yesterday".
        if first and last and last.end + ONE_DAY == first.start:
            first, last = last, first
    return DateRange(first.start, last.end) if first and last and first.start <= last.end else None
