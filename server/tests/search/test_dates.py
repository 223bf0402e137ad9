from datetime import date

import pytest

from snapline.services.search.dates.extraction import find_date
from snapline.services.search.dates.locales import is_month_first_locale
from snapline.services.search.dates.ranges import DateContext, DateRange, format_date_range
from snapline.services.search.words import split_words

# A Wednesday.
TODAY = date(2024, 6, 12)


def find_match(query, locale="en-US", today=TODAY):
    return find_date(split_words(query), DateContext(today, is_month_first_locale(locale)))


def build_range(text):
    """`text` is one ISO date, or two that a space separates."""
    days = [date.fromisoformat(day) for day in text.split()]
    return DateRange(days[0], days[-1])


RELATIVE_EXPRESSIONS = {
    "today": "2024-06-12",
    "this morning": "2024-06-12",
    "Yesterday’s": "2024-06-11",
    "yesterday afternoon": "2024-06-11",
    "the day before yesterday": "2024-06-10",
    "three days ago": "2024-06-09",
    "a couple of days ago": "2024-06-10",
    "1 week and 3 days ago": "2024-06-02",
    "this week": "2024-06-10 2024-06-16",
    "last week": "2024-06-03 2024-06-09",
    "last weeks": "2024-06-03 2024-06-09",
    "a week ago": "2024-06-03 2024-06-09",
    "2 weeks ago": "2024-05-27 2024-06-02",
    "the week before last": "2024-05-27 2024-06-02",
    "last weekend": "2024-06-08 2024-06-09",
    "over the weekend": "2024-06-08 2024-06-09",
    "last month": "2024-05-01 2024-05-31",
    "four months ago": "2024-02-01 2024-02-29",
    "previous quarter": "2024-01-01 2024-03-31",
    "last year": "2023-01-01 2023-12-31",
    "last 3 days": "2024-06-10 2024-06-12",
    "last 7d": "2024-06-06 2024-06-12",
    "past week": "2024-06-06 2024-06-12",
    "in the last two weeks": "2024-05-30 2024-06-12",
    "last 24 hours": "2024-06-11 2024-06-12",
    "2-3 weeks ago": "2024-05-20 2024-06-02",
    "2 or 3 days ago": "2024-06-09 2024-06-10",
    "more than 2 weeks ago": "0001-01-01 2024-05-29",
    "over a month ago": "0001-01-01 2024-05-12",
    "older than 10 days": "0001-01-01 2024-06-02",
    "less than a week ago": "2024-06-06 2024-06-12",
    "an hour ago": "2024-06-12",
    "yesterday at 3pm": "2024-06-11",
    "yesturday": "2024-06-11",
    "sometime lastweek": "2024-06-03 2024-06-09",
    "year to date": "2024-01-01 2024-06-12",
}
WEEKDAY_EXPRESSIONS = {
    "Wednesday": "2024-06-12",
    "two Fridays ago": "2024-05-31",
    "two Wednesdays ago": "2024-05-29",
    "last wensday": "2024-06-05",
    "the Friday before last": "2024-05-31",
    "tues am": "2024-06-11",
    "thurs": "2024-06-06",
    "last Wednesday": "2024-06-05",
    "this Monday": "2024-06-10",
    "Monday last week": "2024-06-03",
    "Friday 3 weeks ago": "2024-05-24",
    "Friday the 10th": "2024-05-10",
    "Mon, June 3": "2024-06-03",
    "second Tuesday of May": "2024-05-14",
    "last Friday in March 2023": "2023-03-31",
}
NAMED_EXPRESSIONS = {
    "June 12": "2024-06-12",
    "June 13": "2023-06-13",
    "Sept. 3rd, 2022": "2022-09-03",
    "the twenty-first of May": "2024-05-21",
    "3jun": "2024-06-03",
    "3-Jun-22": "2022-06-03",
    "the 31st": "2024-05-31",
    "the 15th of last month": "2024-05-15",
    "March": "2024-03-01 2024-03-31",
    "back in March": "2024-03-01 2024-03-31",
    "around febuary 5": "2024-02-05",
    "June 5 pm": "2024-06-05",
    "in July": "2023-07-01 2023-07-31",
    "last June": "2023-06-01 2023-06-30",
    "May last year": "2023-05-01 2023-05-31",
    "Q4": "2023-10-01 2023-12-31",
    "first quarter of 2023": "2023-01-01 2023-03-31",
    "second half of last year": "2023-07-01 2023-12-31",
    "last week of May": "2024-05-27 2024-06-02",
    "last day of February": "2024-02-29",
    "first 3 days of May": "2024-05-01 2024-05-03",
    "mid-May": "2024-05-11 2024-05-21",
    "the end of last month": "2024-05-21 2024-05-31",
    "June '23": "2023-06-01 2023-06-30",
    "week of May 15": "2024-05-13 2024-05-19",
    "week 2": "2024-01-08 2024-01-14",
}
NUMERIC_EXPRESSIONS = {
    "8/10": "2023-08-10",
    "on 3/4": "2024-03-04",
    "2/4": "2024-02-04",
    "03/04": "2024-03-04",
    "3/4/24": "2024-03-04",
    "25.12.2023": "2023-12-25",
    "2024-03-04": "2024-03-04",
    "3/2023": "2023-03-01 2023-03-31",
    "2015": "2015-01-01 2015-12-31",
}
RANGE_EXPRESSIONS = {
    "3–9 Jun": "2024-06-03 2024-06-09",
    "June 3-9, 2022": "2022-06-03 2022-06-09",
    "June 10 to 20": "2024-06-10 2024-06-20",
    "28 Dec – 3 Jan": "2023-12-28 2024-01-03",
    "between March and May": "2024-03-01 2024-05-31",
    "Nov-Feb 2023": "2022-11-01 2023-02-28",
    "Monday thru Friday": "2024-06-10 2024-06-14",
    "5/1 - 5/15": "2024-05-01 2024-05-15",
    "2024-03-04 to 2024-03-08": "2024-03-04 2024-03-08",
    "from last week until yesterday": "2024-06-03 2024-06-11",
    "today and yesterday": "2024-06-11 2024-06-12",
    "Monday or Tuesday": "2024-06-10 2024-06-11",
    "April/May": "2024-04-01 2024-05-31",
    "2021-2022": "2021-01-01 2022-12-31",
    "4-23 last month": "2024-05-04 2024-05-23",
    "since the start of the year": "2024-01-01 2024-06-12",
    "since Monday": "2024-06-10 2024-06-12",
    "since 3/4": "2024-03-04 2024-06-12",
    "after May": "2024-06-01 2024-06-12",
    "on or after May 5": "2024-05-05 2024-06-12",
    "before June 3": "0001-01-01 2024-06-02",
    "prior to 2024": "0001-01-01 2023-12-31",
    "as of June 3": "0001-01-01 2024-06-03",
    "until June 3": "0001-01-01 2024-06-03",
    "after May 1 and before May 9": "2024-05-02 2024-05-08",
}
EXPRESSIONS = RELATIVE_EXPRESSIONS | WEEKDAY_EXPRESSIONS | NAMED_EXPRESSIONS | NUMERIC_EXPRESSIONS | RANGE_EXPRESSIONS


@pytest.mark.parametrize(("expression", "expected_range"), EXPRESSIONS.items())
def test_whole_expression_is_read_as_its_range(expression, expected_range):
    query = f"foundation {expression}"

    match = find_match(query)

    assert (match.date_range, match.words) == (build_range(expected_range), split_words(query)[1:])


@pytest.mark.parametrize(
    "query",
    [
        *("unit 12 drywall", "3/4 pipe", "2x4", "room 2015", "sun room", "march street", "unit 4B", "before pour"),
        *("3/4", "5/8 drywall", "tile on 3/4 plywood", "1-1/2 conduit", "3/4 to 1/2 reducer", "6/12 pitch", "3.5"),
        *("2000 psi", "3000", "units 4-6", "10-12 ft", "on the 2nd floor", "the first coat", "second", "H1 ties"),
        *("quarter round", "half wall", "28 day break", "in the sun", "2015 Alder Street", "by June", "now"),
        *("4/12 roof", "14-2 cable", "door 2-14", "may need repair", "before 28 day break", "sturdy", "midday"),
    ],
)
def test_jobsite_term_is_not_a_date(query):
    assert find_match(query) is None


@pytest.mark.parametrize(
    ("query", "expected_text"),
    [
        ("unit 12 March", "March"),
        ("pier 3 in May", "in May"),
        ("level 2 June 5", "June 5"),
        ("May 12 inch pipe", "May"),
        ("Monday 2nd floor", "Monday"),
        ("3/4 pipe last week", "last week"),
        ("on 3/4 drywall", "on 3/4"),
        ("north end last week", "last week"),
        ("deck out back in May", "in May"),
        ("on 4/12 roof", "on 4/12"),
        ("room 2015 yesterday", "yesterday"),
        ("march street in May", "in May"),
    ],
)
def test_date_leaves_out_an_adjacent_jobsite_term(query, expected_text):
    assert " ".join(word.text for word in find_match(query).words) == expected_text


@pytest.mark.parametrize("query", ["2/30/2024", "2023-02-29", "13/13", "week 60"])
def test_impossible_date_is_not_a_date(query):
    assert find_match(query) is None


@pytest.mark.parametrize(
    ("locale", "query", "expected_range"),
    [
        ("en-US", "5/6", "2024-05-06"),
        ("en", "5/6", "2024-05-06"),
        ("zh-Hans-CN", "5/6", "2024-05-06"),
        ("en-GB", "5/6", "2024-06-05"),
        ("en_AU", "5/6/2023", "2023-06-05"),
        ("de", "5.6.2023", "2023-06-05"),
        ("en-GB", "5/23", "2024-05-23"),
        ("en-GB", "2023-05-06", "2023-05-06"),
    ],
)
def test_locale_decides_the_order_of_day_and_month(locale, query, expected_range):
    assert find_match(query, locale).date_range == build_range(expected_range)


def test_leap_day_is_that_of_the_last_leap_year():
    assert find_match("29 Feb", today=date(2027, 6, 1)).date_range == build_range("2024-02-29")


@pytest.mark.parametrize("today", [date(2024, 6, 10), date(2024, 6, 16)])
def test_last_week_is_the_same_from_monday_to_sunday(today):
    assert find_match("last week", today=today).date_range == build_range("2024-06-03 2024-06-09")


@pytest.mark.parametrize(
    ("date_range", "expected_label"),
    [
        ("2024-06-03", "3 Jun"),
        ("2023-06-03", "3 Jun 2023"),
        ("2024-06-03 2024-06-09", "3–9 Jun"),
        ("2023-12-28 2024-01-03", "28 Dec – 3 Jan"),
        ("2022-12-28 2024-01-03", "28 Dec 2022 – 3 Jan 2024"),
        ("2024-05-01 2024-05-31", "May 2024"),
        ("2015-01-01 2015-12-31", "2015"),
        ("0001-01-01 2024-06-02", "before 3 Jun"),
    ],
)
def test_range_label(date_range, expected_label):
    assert format_date_range(build_range(date_range), TODAY) == expected_label
