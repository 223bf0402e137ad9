"""Property tests: no query fails, whatever its text."""

from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st

from snapline.services.search.dates.extraction import find_date
from snapline.services.search.dates.ranges import DateContext
from snapline.services.search.words import split_words
from tests.support.search import request_search, upload_captions

GRAMMAR_TEXT = (
    "last this next past ago since before after until between from to and of the on in a by me my facing north "
    "today yesterday now day days week weeks weekend month quarter half year years hours mon sun feb may dec "
    "first twenty thirty ninth 1st 29th 31st q1 h2 0 1 2 12 13 29 31 53 99 999 1970 2024 2099 9999 3/4 2/29 "
    "Maria's photos unit foudnation 2x4 ¾ ² ٣ ß İ % _ \\ ' \" { } & | : * ("
)
TOKENS = st.sampled_from(GRAMMAR_TEXT.split())
SEPARATORS = st.sampled_from([" ", " ", " ", " ", "-", "/", ".", ", ", ""])
GRAMMAR_QUERIES = st.lists(st.tuples(TOKENS, SEPARATORS).map("".join), max_size=10).map("".join)
REFERENCE_DATES = st.dates(date(1969, 1, 1), date(2200, 12, 31))


def test_no_query_causes_a_server_error(owner, project):
    upload_captions(owner, project, "Unit 12 foundation, ¾ pipe", tags=["2×4s"])

    @settings(max_examples=300)
    @given(
        text=GRAMMAR_QUERIES | st.text(max_size=220),
        reference_date=REFERENCE_DATES,
        time_zone=st.sampled_from(["UTC", "Pacific/Kiritimati", "America/Sao_Paulo", "Africa/Monrovia"]),
        locale=st.text(max_size=8),
    )
    def check_query(text, reference_date, time_zone, locale):
        response = request_search(owner, project, text, referenceDate=reference_date, timeZone=time_zone, locale=locale)

        assert response.status_code in {200, 422}

    check_query()


@settings(max_examples=1000)
@given(text=GRAMMAR_QUERIES, today=REFERENCE_DATES, is_month_first=st.booleans())
def test_no_date_range_ends_before_it_starts(text, today, is_month_first):
    match = find_date(split_words(text), DateContext(today, is_month_first))

    assert match is None or match.date_range.start <= match.date_range.end
