"""The order of day and month in a numeric date."""

import re

_MONTH_FIRST_REGIONS = {"US", "CA", "PH", "PR", "GU", "PA", "CN", "TW", "JP", "KR", "HU", "LT", "MN"}
_MONTH_FIRST_LANGUAGES = {"EN", "FIL", "ZH", "JA", "KO", "HU", "LT", "MN"}


def is_month_first_locale(locale: str) -> bool:
    """`locale` is a BCP 47 tag. Its region decides, or its language when it has no region."""
    language, *subtags = re.split("[-_]", locale.upper().split("-U-")[0])
    region = next((subtag for subtag in subtags if len(subtag) == 2 or subtag.isdigit()), None)
    return region in _MONTH_FIRST_REGIONS if region else language in _MONTH_FIRST_LANGUAGES
