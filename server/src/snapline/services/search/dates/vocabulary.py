"""Rewrites a phrase in the one spelling that the date rules match.

"the Twenty-Second of Sept." becomes "22th sep": months and weekdays have three letters, units are singular, numbers
are digits, every ordinal ends in "th", and filler words are removed.
"""

import re

from dateutil.parser import parserinfo

from snapline.services.search.dates.ranges import UNIT_STEPS

MONTHS = [names[0].lower() for names in parserinfo.MONTHS]
WEEKDAYS = [names[0].lower() for names in parserinfo.WEEKDAYS]
FILLER_WORDS = {"the", "of", "in", "on", "from", "between", "during", "within", "over", "earlier", "calendar"}

# Regular expression fragments. Each is one capture group.
MONTH = f"({'|'.join(MONTHS)})"
WEEKDAY = f"({'|'.join(WEEKDAYS)})"
UNIT = f"({'|'.join(UNIT_STEPS)})"
YEAR = r"(19[7-9]\d|20\d\d)"
MONTH_NUMBER = r"(0?[1-9]|1[0-2])"
DAY_NUMBER = r"(0?[1-9]|[12]\d|3[01])"
COUNT = r"([1-9]\d{0,2})"

_NUMBERS = [*range(1, 21), 30]
_CARDINALS = (
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen "
    "eighteen nineteen twenty thirty"
)
_ORDINALS = (
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth "
    "sixteenth seventeenth eighteenth nineteenth twentieth thirtieth"
)
_SPELLINGS = {
    **{name.lower(): names[0].lower() for names in [*parserinfo.MONTHS, *parserinfo.WEEKDAYS] for name in names},
    **{word: str(number) for word, number in zip(_CARDINALS.split(), _NUMBERS, strict=True)},
    **{word: f"{number}th" for word, number in zip(_ORDINALS.split(), _NUMBERS, strict=True)},
    **{f"{word}s": word for word in [*UNIT_STEPS, "hour", "today", "yesterday"]},
    **{"forty": "40", "fifty": "50", "sixty": "60", "seventy": "70", "eighty": "80", "ninety": "90"},
    **{"tues": "tue", "weds": "wed", "thur": "thu", "thurs": "thu"},
    **{"wk": "week", "wks": "week", "mo": "month", "mos": "month", "qtr": "quarter", "yr": "year", "yrs": "year"},
    **{"previous": "last", "prev": "last", "prior": "last", "current": "this", "back": "ago", "tonight": "today"},
    **{"ytd": "year to date", "qtd": "quarter to date", "mtd": "month to date"},
    **{"through": "until", "thru": "until", "till": "until", "til": "until"},
    **dict.fromkeys(FILLER_WORDS, ""),
}
# Applied in order, after _SPELLINGS.
_REWRITES = [
    (r"(?<=\d)(st|nd|rd)\b", "th"),
    (r"(?<=[a-z])\.", " "),
    (r"(?<=[a-z])(?=\d)|(?<=\d)(?!th\b)(?=[a-z])", " "),
    (r"\s+", " "),
    (r" ?[-–—~] ?", "-"),
    (r" ?/ ?", "/"),
    (r"(?<=\d{4})[- ]w\b", " week"),
    (r"^(\d\d?)(-| [a-z]+ )(\d\d?)(?= (?:this|last) month)", r"\1th\2\3th"),
    (r"\b(?:a )?couple\b", "2"),
    (r"\b(?:a )?few\b", "3"),
    (r"\b(?:a |1 )?fortnight\b", "2 week"),
    (rf"\ba {UNIT}\b", r"1 \1"),
    (r"\bthis (?:morning|afternoon|evening)\b", "today"),
    (r"\blast night\b", "yesterday"),
    (rf"\b(today|yesterday|{WEEKDAY}) (?:morning|afternoon|evening|night)\b", r"\1"),
    (r"\bthis (past|last)\b", r"\1"),
    (r"^(?:starting|or after) ", "since "),
    (r"\bup (?:to|until)\b|^or before\b", "until"),
    # Two-digit years: "aug '26", "8/10/26" and "10-aug-95".
    (r"(?<=.) ?['’](\d\d)\b", r" 20\1"),
    (rf"(?<![\d/.])(?<!\d{{4}}-)(\d\d?([-/.])(?:\d\d?|{MONTH})\2)([0-6]\d)(?![\d/.])", r"\g<1>20\4"),
    (rf"(?<![\d/.])(?<!\d{{4}}-)(\d\d?([-/.])(?:\d\d?|{MONTH})\2)([7-9]\d)(?![\d/.])", r"\g<1>19\4"),
]


def normalize_phrase(phrase: str) -> str:
    text = re.sub(r"['’]s\b", "", phrase.lower())
    text = re.sub(r"\b(?:prior to|earlier than|older than)\b", "before", text)
    text = re.sub(r"\b(?:later|newer) than\b", "after", text)
    text = re.sub(r"\b(twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)[ -]([a-z]+)", _join_compound_number, text)
    text = re.sub("[a-z]+", lambda match: _SPELLINGS.get(match[0], match[0]), text)
    for pattern, replacement in _REWRITES:
        text = re.sub(pattern, replacement, text).strip()
    return text


def _join_compound_number(match: re.Match[str]) -> str:
    tens, ones = _SPELLINGS[match[1]], _SPELLINGS.get(match[2], "")
    return tens[0] + ones if re.fullmatch(r"\d(th)?", ones) else match[0]
